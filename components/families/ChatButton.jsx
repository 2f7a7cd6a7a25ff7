import { IconButton } from "@/components/IconButton";

export function ChatButton({ guardian, onPress }) {
  return (
    <IconButton
      icon="chatbubble-outline"
      label={`Chat with ${guardian.name}`}
      background={null}
      disabled={guardian.do_not_contact}
      onPress={onPress}
    />
  );
}
