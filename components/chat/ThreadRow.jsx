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

export function ThreadRow({ thread, isCurrent, onPress }) {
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
      titleNote={
        <AppText
          variant="footnote"
          maxFontSizeMultiplier={1.3}
          color={queuedItem?.state === "failed" ? "danger" : "muted"}
          style={styles.time}
        >
          {timeText}
        </AppText>
      }
      trailing={false}
      isCurrent={isCurrent}
      onPress={onPress}
    >
      <ContactWarning guardian={thread} />
      <View style={styles.previewLine}>
        <AppText variant="caption" color={unreadCount > 0 ? "ink" : "muted"} numberOfLines={1}>
          {preview}
        </AppText>
        <CountBadge count={unreadCount} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0 },
  previewLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
});
