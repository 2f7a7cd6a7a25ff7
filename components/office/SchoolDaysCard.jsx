import { Card } from "@/components/Card";
import { ChipsField } from "@/components/form/ChipsField";
import { FormField } from "@/components/form/FormField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { WEEKDAY_OPTIONS } from "@/constants/weekdays";
import { useSchoolForm } from "@/hooks/admin/useSchoolForm";

const SHORT_WEEKDAY_OPTIONS = WEEKDAY_OPTIONS.map(({ value, label }) => ({
  value,
  label: label.slice(0, 3),
}));

export function SchoolDaysCard({ schoolDays }) {
  const form = useSchoolForm({
    defaultValues: { school_days: schoolDays },
    toInput: (values) => ({ school_days: [...values.school_days].sort() }),
    successMessage: "School days saved",
  });
  return (
    <Card title="Every week">
      <FormField
        form={form}
        name="school_days"
        label="School is open on"
        hint="Nobody is asked for a register on other days or on closed days, but one can still be taken."
        component={ChipsField}
        options={SHORT_WEEKDAY_OPTIONS}
      />
      <SubmitButton form={form} label="Save school days" variant="secondary" />
    </Card>
  );
}
