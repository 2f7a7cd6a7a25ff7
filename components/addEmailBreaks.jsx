import { Platform } from "react-native";

const ZERO_WIDTH_SPACE = "\u200B";

const markBreaks = (word) =>
  word.includes("@") ? word.replace(/[@.]\w/g, `${ZERO_WIDTH_SPACE}$&`) : word;

/** Lets each e-mail address in `text` wrap before its "@" and its dots, instead of mid-word. */
export function addEmailBreaks(text, { isSelectable }) {
  if (!text.includes("@")) return text;
  const markedText = text.replace(/\S+/g, markBreaks);
  // A zero-width space would be copied with the address. A <wbr> is not.
  if (Platform.OS !== "web") return isSelectable ? text : markedText;
  return markedText.split(ZERO_WIDTH_SPACE).flatMap((part, index) => [part, <wbr key={index} />]);
}
