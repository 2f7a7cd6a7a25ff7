import { AppText } from "@/components/AppText";
import { TotalsRow } from "@/components/attendance/TotalsRow";
import { BarChart } from "@/components/BarChart";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { PercentRing } from "@/components/PercentRing";
import { formatDate } from "@/rules/schoolTime";

const BAR_LABEL_PATTERNS = { day: "D MMM", week: "D MMM", month: "MMM", year: "YYYY" };

export function ReportSummaryCard({ report: { percent, totals, interval, series } }) {
  const chartTitle = `Attendance by ${interval}`;
  const bars = series.map((point) => ({
    key: point.starts_on,
    label: formatDate(point.starts_on, BAR_LABEL_PATTERNS[interval]),
    percent: Math.floor(point.percent),
  }));
  return (
    <Card>
      <ListRow
        leading={<PercentRing percent={Math.floor(percent)} />}
        title={`${percent}% attendance`}
        titleVariant="headline"
        subtitle="Present or late, out of all marks. Excused counts as missed."
      />
      <TotalsRow totals={totals} />
      <AppText variant="label" color="muted">
        {chartTitle}
      </AppText>
      <BarChart label={chartTitle} bars={bars} />
    </Card>
  );
}
