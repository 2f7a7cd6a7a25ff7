import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { CountBadge } from "@/components/Badge";
import { ContactWarning } from "@/components/families/ContactWarning";
import { ListRow } from "@/components/ListRow";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatTimeOrDay } from "@/utils/formatDates";
import { describeContact } from "@/utils/formatPeople";
import { capitalize, joinDetails } from "@/utils/formatText";

export function ThreadRow({ thread, onPress }) {
  const schoolTime = useSchoolTime();
  const { queuedItem, last_message: lastMessage, unread_count: unreadCount = 0 } = thread;
  const isOwn = queuedItem || lastMessage.sender_role === "staff";
  const preview = `${isOwn ? "You: " : ""}${(queuedItem?.payload ?? lastMessage).text ?? "Photo"}`;
  const timeText =
    queuedItem?.state ?? capitalize(formatTimeOrDay(thread.last_message_at, schoolTime));

  return (
    <ListRow
      aria-label={joinDetails(
        thread.guardian_name,
        describeContact(thread),
        preview,
        timeText,
        unreadCount > 0 && `${unreadCount} unread`,
      )}
      leading={<Avatar name={thread.guardian_name} />}
      title={thread.guardian_name}
      titleVariant={unreadCount > 0 ? "bold" : "strong"}
      subtitle={describeContact(thread)}
      numberOfLines={2}
      trailing={
        <View style={styles.status}>
          <AppText
            variant="footnote"
            maxFontSizeMultiplier={1.3}
            color={queuedItem?.state === "failed" ? "danger" : "muted"}
          >
            {timeText}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      }
      onPress={onPress}
    >
      <ContactWarning guardian={thread} />
      <AppText variant="caption" color={unreadCount > 0 ? "ink" : "muted"} numberOfLines={1}>
        {preview}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: "flex-start",
    alignItems: "flex-end",
    maxWidth: "30%",
    gap: 6,
    paddingTop: 3,
  },
});
