import { AppText } from "@/components/AppText";
import { BarChart } from "@/components/BarChart";
import { Card } from "@/components/Card";
import { formatDate } from "@/rules/schoolTime";

export function WeeklyShareCard({ weeks }) {
  const bars = weeks.map((week) => ({
    key: week.starts_on,
    label: formatDate(week.starts_on, "D MMM"),
    percent: week.seen_percent,
  }));
  const firstShareIndex = bars.findIndex((bar) => bar.percent !== null);
  const hasShares = firstShareIndex >= 0;
  return (
    <Card title="Seen by week">
      {hasShares && <BarChart label="Share seen by week" bars={bars.slice(firstShareIndex)} />}
      <AppText variant="caption" color="muted">
        {hasShares
          ? "The share of parents who saw each week's entries."
          : "Publish homework or a note to this class's parents, and the share who saw it will show here."}
      </AppText>
    </Card>
  );
}
