import { Card } from "@/components/Card";
import { DateField } from "@/components/form/DateTimeFields";
import { FieldPair } from "@/components/form/FieldPair";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatFullDate, isCalendarDate } from "@/rules/schoolTime";

const MODE_OPTIONS = [
  { value: "day", label: "Days" },
  { value: "period", label: "Periods" },
];

/** A date that passes the other end of the range moves that end too. */
export function ReportFilterCard({ filter: { from, to, mode }, onChange }) {
  const { today } = useSchoolTime();
  const getDateProps = (value) => ({
    value,
    valueText: formatFullDate(value),
    max: today,
  });
  return (
    <Card>
      <FieldPair minWidths={[150, 150]}>
        <DateField
          label="From"
          {...getDateProps(from)}
          onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
        />
        <DateField
          label="To"
          {...getDateProps(to)}
          onChange={(date) =>
            onChange({ from: isCalendarDate(date) && date < from ? date : from, to: date })
          }
        />
      </FieldPair>
      <SegmentedControl
        label="Registers to count"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(nextMode) => onChange({ mode: nextMode })}
      />
    </Card>
  );
}
