import { TotalsRow } from "@/components/attendance/TotalsRow";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { HeldNotices } from "@/components/office/HeldNotices";
import { SegmentedControl } from "@/components/SegmentedControl";
import { joinDetails } from "@/utils/formatText";

export function TodayHeader({ today, viewProps }) {
  return (
    <>
      <HeldNotices heldNotices={today.held_notices} />
      {!today.is_school_day && (
        <Notice
          tone="info"
          title="No school today"
          message={joinDetails(today.closure_name, "No registers are due")}
        />
      )}
      {Object.values(today.totals).some((count) => count > 0) && (
        <Card title="Day registers so far">
          <TotalsRow totals={today.totals} />
        </Card>
      )}
      <SegmentedControl label="List" {...viewProps} />
    </>
  );
}
