import { LinkCard } from "@/components/LinkCard";
import { formatCount } from "@/utils/formatText";

export function UnreadChatCard({ messageCount, familyCount, onPress }) {
  return (
    <LinkCard
      icon="chatbubbles"
      title={messageCount > 0 ? formatCount(messageCount, "unread message") : "No unread messages"}
      subtitle={messageCount > 0 && `From ${formatCount(familyCount, "family", "families")}`}
      onPress={onPress}
    />
  );
}
