import { FormScreen } from "@/components/admin/FormScreen";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { ENDPOINTS } from "@/config/endpoints";
import { useStaffOptions } from "@/hooks/admin/useAdminOptions";
import { useResourceForm } from "@/hooks/admin/useResourceForm";
import { classSchema } from "@/rules/roster";

function ClassForm({ schoolClass, onCreated }) {
  const { name = "", section = "", class_teacher_id = null } = schoolClass ?? {};
  const staffOptions = useStaffOptions();
  const form = useResourceForm({
    path: ENDPOINTS.admin.classes,
    row: schoolClass,
    schema: classSchema,
    defaultValues: { name, section, class_teacher_id },
    onSaved: schoolClass ? undefined : onCreated,
  });

  return (
    <FormScreen form={form} title={schoolClass ? "Edit class" : "New class"}>
      <FormField form={form} name="name" label="Name" hint="For example 5B, or Year 5" />
      <FormField form={form} name="section" label="Section (optional)" />
      <FormField
        form={form}
        name="class_teacher_id"
        label="Class teacher"
        hint="Takes the day's attendance"
        component={SelectField}
        options={[{ value: null, label: "Nobody yet" }, ...staffOptions]}
      />
    </FormScreen>
  );
}

export function ClassFormScreen({ route, navigation }) {
  return (
    <ResourceLoader title="Edit class" path={ENDPOINTS.admin.classes} id={route.params?.id}>
      {(schoolClass) => (
        <ClassForm
          schoolClass={schoolClass}
          onCreated={({ id }) => navigation.replace("AdminClass", { classId: id })}
        />
      )}
    </ResourceLoader>
  );
}
