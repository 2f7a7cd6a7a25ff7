import { Card } from "@/components/Card";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTimeZoneOptions } from "@/hooks/admin/useAdminOptions";
import { useSchoolForm } from "@/hooks/admin/useSchoolForm";

export function SchoolDetailsCard({ school }) {
  const zoneOptions = useTimeZoneOptions(school.timezone);
  const form = useSchoolForm({
    defaultValues: { name: school.name, timezone: school.timezone },
  });
  return (
    <Card title="Details">
      <FormField form={form} name="name" label="School name" />
      <FormField
        form={form}
        name="timezone"
        label="Time zone"
        hint="All dates and times follow this"
        component={SelectField}
        options={zoneOptions}
      />
      <SubmitButton form={form} label="Save" variant="secondary" />
    </Card>
  );
}
