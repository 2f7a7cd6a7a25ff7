import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { MarkBadge } from "@/components/reports/MarkBadge";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { isLowAttendance } from "@/rules/reports";
import { formatDate } from "@/rules/schoolTime";
import { formatDay } from "@/utils/formatDates";
import { capitalize, joinDetails } from "@/utils/formatText";
import { formatRegisterName, formatTotals } from "@/utils/registers";

function PercentBadge({ percent }) {
  const isLow = isLowAttendance(percent);
  return (
    <Badge
      label={`${percent}%`}
      icon={isLow && "alert-circle"}
      tone={isLow ? "danger" : "success"}
    />
  );
}

export function ClassRow({ row, onPress }) {
  return (
    <ListRow
      title={joinDetails(
        row.label,
        row.archived_on && `archived ${formatDate(row.archived_on, "MMM YYYY")}`,
      )}
      subtitle={formatTotals(row.totals)}
      badge={<PercentBadge percent={row.percent} />}
      onPress={onPress}
    />
  );
}

export function StudentRow({ row, isClassShown, onPress }) {
  return (
    <ListRow
      title={row.full_name}
      subtitle={joinDetails(
        isClassShown && row.class_labels.join(", "),
        row.has_left && "Has left",
        formatTotals(row.totals),
      )}
      badge={<PercentBadge percent={row.percent} />}
      onPress={onPress}
    />
  );
}

/** In a student's report, `row` has that student's status and note. */
export function RegisterRow({ row, isClassShown, onPress }) {
  const { today } = useSchoolTime();
  const details = row.status ? row.note : formatTotals(row.totals);
  const revisionsBadge = row.revision_count > 1 && <Badge label={`${row.revision_count} saves`} />;
  return (
    <ListRow
      title={joinDetails(
        capitalize(formatDay(row.date, today)),
        isClassShown && row.class_label,
        row.subject && formatRegisterName(row),
      )}
      subtitle={row.taken_by_name}
      badge={row.status ? <MarkBadge status={row.status} /> : revisionsBadge}
      onPress={onPress}
    >
      {Boolean(details) && <AppText variant="caption">{details}</AppText>}
    </ListRow>
  );
}
