import { useWatch } from "react-hook-form";
import { Notice } from "@/components/Notice";
import { useTeacherPeriodList } from "@/hooks/admin/useAdminQueries";
import { doPeriodsOverlap } from "@/rules/roster";
import { getWeekdayName } from "@/rules/schoolTime";

/** A warning and not an error, because a teacher can take two classes together. */
export function PeriodOverlapNotice({ form, periodId }) {
  const values = useWatch({ control: form.control });
  const { data: periods = [] } = useTeacherPeriodList(values.teacher_id);
  const overlap = periods.find((other) => other.id !== periodId && doPeriodsOverlap(values, other));
  if (!overlap) return null;
  return (
    <Notice
      tone="warning"
      message={`${overlap.teacher_name} also teaches ${overlap.class_label} on ${getWeekdayName(overlap.weekday)}, ${overlap.starts}–${overlap.ends}`}
    />
  );
}
