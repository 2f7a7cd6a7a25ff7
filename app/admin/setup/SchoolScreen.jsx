import { FamilyMailCard } from "@/components/admin/FamilyMailCard";
import { Card } from "@/components/Card";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryView } from "@/components/QueryView";
import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useSchool } from "@/hooks/admin/useSchool";
import { useApiForm } from "@/hooks/useApiForm";
import { useListQuery } from "@/hooks/useApiQuery";
import { schoolChangesSchema } from "@/rules/roster";

/** "America/Indiana/Knox" is labelled "Knox, Indiana" and described as "Americas". */
function toZoneOption(zone) {
  const [region, ...locations] = zone.replace(/_/g, " ").split("/");
  if (locations.length === 0) return { value: zone, label: region };
  return {
    value: zone,
    label: locations.reverse().join(", "),
    description: region === "America" ? "Americas" : region,
  };
}

function SchoolDetailsCard({ school, onSave }) {
  const { data: zones = [school.timezone] } = useListQuery(ENDPOINTS.admin.timeZones);
  const form = useApiForm({
    schema: schoolChangesSchema,
    defaultValues: { name: school.name, timezone: school.timezone },
    async onSubmit(changes) {
      await onSave(changes);
      showToast("Saved");
    },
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
        options={zones.map(toZoneOption)}
      />
      <SubmitButton form={form} label="Save" variant="secondary" />
    </Card>
  );
}

export function SchoolScreen() {
  const { schoolQuery, updateSchool } = useSchool();
  return (
    <Screen title="School">
      <ScrollBody onRefresh={schoolQuery.refetch}>
        <QueryView query={schoolQuery}>
          {(school) => (
            <>
              <FamilyMailCard school={school} onSave={updateSchool} />
              <SchoolDetailsCard
                key={`${school.name} ${school.timezone}`}
                school={school}
                onSave={updateSchool}
              />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
