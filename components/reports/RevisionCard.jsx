import { AppText } from "@/components/AppText";
import { TotalsRow } from "@/components/attendance/TotalsRow";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { MarkBadge } from "@/components/reports/MarkBadge";
import { RowGroup } from "@/components/RowGroup";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatDayAndTime } from "@/utils/formatDates";
import { capitalize, joinDetails } from "@/utils/formatText";

function describeChange({ status, previous_status: previousStatus, note }) {
  if (status === previousStatus) return note ? joinDetails("New note", note) : "Note removed";
  return joinDetails(previousStatus && `Was ${previousStatus}`, note);
}

export function RevisionCard({ revision, isFirst, isCurrent }) {
  const schoolTime = useSchoolTime();
  const hasChanges = revision.changes.length > 0;
  const laterVerb = hasChanges ? "Changed" : "Saved with no changes";
  return (
    <Card
      title={capitalize(formatDayAndTime(revision.saved_at, schoolTime))}
      action={isCurrent && !isFirst && <Badge label="Current" />}
    >
      <AppText color="muted">
        {isFirst ? "Taken" : laterVerb} by {revision.saved_by_name}
      </AppText>
      <TotalsRow totals={revision.totals} />
      {hasChanges && (
        <RowGroup>
          {revision.changes.map((change) => (
            <ListRow
              key={change.student_id}
              title={change.full_name}
              subtitle={describeChange(change)}
              badge={<MarkBadge status={change.status} />}
            />
          ))}
        </RowGroup>
      )}
    </Card>
  );
}
