import { Platform } from "react-native";

/** Calls `handler` when Escape is pressed in a browser. Returns a function that unsubscribes. */
export function onEscapeKey(handler) {
  if (Platform.OS !== "web") return () => {};
  const handleKeyDown = ({ key }) => key === "Escape" && handler();
  window.addEventListener("keydown", handleKeyDown);
  return () => window.removeEventListener("keydown", handleKeyDown);
}
