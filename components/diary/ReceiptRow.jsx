import { Badge } from "@/components/Badge";
import { ChatButton } from "@/components/families/ChatButton";
import { ContactWarning } from "@/components/families/ContactWarning";
import { RowActions } from "@/components/families/RowActions";
import { ListRow } from "@/components/ListRow";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { getReceiptStatus } from "@/rules/diary";
import { isReceiptUnreachable } from "@/rules/families";
import { formatTimestamp } from "@/utils/formatDates";

export const STATUS_BADGES = {
  not_seen: { tone: "danger", label: "Not seen" },
  seen: { tone: "info", label: "Seen" },
  acknowledged: { tone: "success", label: "Acknowledged" },
};
const UNREACHABLE_BADGE = { tone: "warning", label: "Cannot be reached" };

export function ReceiptRow({ receipt, onChat }) {
  const schoolTime = useSchoolTime();
  const { tone, label } = isReceiptUnreachable(receipt)
    ? UNREACHABLE_BADGE
    : STATUS_BADGES[getReceiptStatus(receipt)];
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
        <RowActions>
          <ChatButton guardian={receipt} onPress={onChat} />
        </RowActions>
      }
    >
      <ContactWarning guardian={receipt} />
    </ListRow>
  );
}
