import { FormScreen } from "@/components/admin/FormScreen";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { DateField } from "@/components/form/DateTimeFields";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { ENDPOINTS } from "@/config/endpoints";
import { useClassOptions } from "@/hooks/admin/useAdminOptions";
import { useResourceForm } from "@/hooks/admin/useResourceForm";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { describeMembership, studentChangesSchema } from "@/rules/roster";
import { capitalize } from "@/utils/formatText";

const LEAVING_OPTION = { value: "leaving", label: "Leaving the school" };

function MembershipForm({ student }) {
  const { today } = useSchoolTime();
  const classOptions = useClassOptions();
  const hasPlannedChange =
    student.active &&
    student.ends_on !== null &&
    classOptions.some(({ value }) => value === student.class_id);
  const form = useResourceForm({
    path: ENDPOINTS.admin.students,
    row: student,
    schema: studentChangesSchema,
    defaultValues: { class_id: null, effective_on: today },
    toInput: (values) =>
      values.class_id === LEAVING_OPTION.value
        ? { active: false, effective_on: values.effective_on }
        : { ...values, active: true },
  });

  return (
    <FormScreen
      form={form}
      title={student.active ? "Move or leave" : "Join a class"}
      subtitle={student.full_name}
    >
      <FormField
        form={form}
        name="class_id"
        label="Going to"
        hint={
          hasPlannedChange &&
          `${capitalize(describeMembership(student))}. To cancel that, choose ${student.class_label}.`
        }
        component={SelectField}
        options={[LEAVING_OPTION, ...classOptions]}
      />
      <FormField
        form={form}
        name="effective_on"
        label="From"
        hint="The first day in the new class, or away from the school. Earlier attendance stays as it is."
        component={DateField}
      />
    </FormScreen>
  );
}

export function MembershipFormScreen({ route }) {
  return (
    <ResourceLoader
      title="Move or leave"
      path={ENDPOINTS.admin.students}
      id={route.params.studentId}
    >
      {(student) => <MembershipForm student={student} />}
    </ResourceLoader>
  );
}
