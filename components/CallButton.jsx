import { Linking } from "react-native";
import { IconButton } from "@/components/IconButton";
import { showToast } from "@/components/ToastHost";
import { toPhoneUrl } from "@/rules/families";

/** Opens the dialler. Renders nothing when `phone` holds no number. */
export function CallButton({ name, phone }) {
  const phoneUrl = toPhoneUrl(phone);
  if (!phoneUrl) return null;

  const showNumber = () =>
    showToast("This device can't make calls", { body: `${name}: ${phone}`, tone: "info" });
  return (
    <IconButton
      icon="call-outline"
      label={`Call ${name}`}
      background={null}
      onPress={() => Linking.openURL(phoneUrl).catch(showNumber)}
    />
  );
}
