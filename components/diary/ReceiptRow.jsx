import { Badge } from "@/components/Badge";
import { RECEIPT_BADGES } from "@/components/diary/receiptBadges";
import { ChatButton } from "@/components/families/ChatButton";
import { ContactWarning } from "@/components/families/ContactWarning";
import { RowActions } from "@/components/families/RowActions";
import { ListRow } from "@/components/ListRow";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { getReceiptStatus } from "@/rules/diary";
import { isReceiptUnreachable } from "@/rules/families";
import { formatTimestamp } from "@/utils/formatDates";
import { formatRelation } from "@/utils/formatPeople";

const UNREACHABLE_BADGE = { tone: "warning", label: "Cannot be reached" };

export function ReceiptRow({ receipt, onChat }) {
  const schoolTime = useSchoolTime();
  const { tone, label } = isReceiptUnreachable(receipt)
    ? UNREACHABLE_BADGE
    : RECEIPT_BADGES[getReceiptStatus(receipt)];
  const statusTime = receipt.ack_at ?? receipt.seen_at;
  return (
    <ListRow
      title={receipt.name}
      subtitle={formatRelation(receipt)}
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
