import { Badge } from "@/components/Badge";
import { STATUS_BADGES } from "@/components/diary/ReceiptRow";
import { ListRow } from "@/components/ListRow";
import { getReceiptStatus } from "@/rules/diary";
import { formatDay } from "@/utils/formatDates";
import { capitalize } from "@/utils/formatText";

export function RecentEntryRow({ entry, today, onPress }) {
  return (
    <ListRow
      title={entry.title}
      subtitle={capitalize(formatDay(entry.entry_date, today))}
      badge={<Badge {...STATUS_BADGES[getReceiptStatus(entry)]} />}
      onPress={onPress}
    />
  );
}
