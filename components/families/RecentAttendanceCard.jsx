import { AppText } from "@/components/AppText";
import { TotalsRow } from "@/components/attendance/TotalsRow";
import { Card } from "@/components/Card";
import { ATTENDANCE_TONES } from "@/constants/attendanceTones";
import { ATTENDANCE_STATUSES, countTotals } from "@/rules/attendance";
import { INVOLVEMENT_DAY_COUNT } from "@/rules/families";
import { formatDay } from "@/utils/formatDates";
import { capitalize, formatCount } from "@/utils/formatText";

export function RecentAttendanceCard({ days, today }) {
  const totals = countTotals(days);
  const listedStatuses = ATTENDANCE_STATUSES.filter(
    (status) => status !== "present" && totals[status] > 0,
  );
  const formatDates = (status) =>
    days
      .filter((day) => day.status === status)
      .map((day) => formatDay(day.date, today))
      .join(", ");

  return (
    <Card title="Attendance">
      {days.length > 0 && <TotalsRow totals={totals} />}
      {listedStatuses.map((status) => (
        <AppText key={status} variant="caption" color={ATTENDANCE_TONES[status]}>
          {capitalize(status)}: {formatDates(status)}
        </AppText>
      ))}
      <AppText variant="caption" color="muted">
        {days.length > 0 ? formatCount(days.length, "day") : "Nothing"} marked in the last{" "}
        {INVOLVEMENT_DAY_COUNT} days.
      </AppText>
    </Card>
  );
}
