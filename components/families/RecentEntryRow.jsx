import { Badge } from "@/components/Badge";
import { RECEIPT_BADGES } from "@/components/diary/receiptBadges";
import { ListRow } from "@/components/ListRow";
import { getReceiptStatus } from "@/rules/diary";
import { formatDay } from "@/utils/formatDates";
import { capitalize } from "@/utils/formatText";

export function RecentEntryRow({ entry, today, onPress }) {
  return (
    <ListRow
      title={entry.title}
      subtitle={capitalize(formatDay(entry.entry_date, today))}
      badge={<Badge {...RECEIPT_BADGES[getReceiptStatus(entry)]} />}
      onPress={onPress}
    />
  );
}
