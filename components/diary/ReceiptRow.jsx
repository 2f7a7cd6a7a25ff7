import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { getReceiptStatus } from "@/rules/diary";
import { formatTimestamp } from "@/utils/formatDates";

const STATUS_BADGES = {
  not_seen: { tone: "danger", label: "Not seen" },
  seen: { tone: "info", label: "Seen" },
  acknowledged: { tone: "success", label: "Acknowledged" },
};

export function ReceiptRow({ receipt, onChat }) {
  const schoolTime = useSchoolTime();
  const { tone, label } = STATUS_BADGES[getReceiptStatus(receipt)];
  const statusTime = receipt.ack_at ?? receipt.seen_at;
  return (
    <ListRow
      title={receipt.name}
      subtitle={`${receipt.relation} of ${receipt.student_name}`}
      badge={
        <Badge
          tone={tone}
          label={statusTime ? `${label} ${formatTimestamp(statusTime, schoolTime)}` : label}
        />
      }
      trailing={
        <IconButton
          icon="chatbubble-outline"
          label={`Chat with ${receipt.name}`}
          background={null}
          disabled={receipt.do_not_contact}
          onPress={onChat}
          style={styles.chat}
        />
      }
    >
      {receipt.do_not_contact && (
        <AppText variant="caption" color="danger">
          Do not contact
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chat: { marginHorizontal: -10 },
});
