import { FormScreen } from "@/components/admin/FormScreen";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { DateField } from "@/components/form/DateTimeFields";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { ENDPOINTS } from "@/config/endpoints";
import { useClassOptions } from "@/hooks/admin/useAdminOptions";
import { useResourceForm } from "@/hooks/admin/useResourceForm";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { studentChangesSchema, studentSchema } from "@/rules/roster";
import { parseNumber } from "@/utils/formatText";

function StudentForm({ classId = null, student, onCreated }) {
  const { today } = useSchoolTime();
  const classOptions = useClassOptions();
  const { full_name = "", roll_no: rollNo = "", external_id = "" } = student ?? {};
  const form = useResourceForm({
    path: ENDPOINTS.admin.students,
    row: student,
    schema: student ? studentChangesSchema : studentSchema,
    defaultValues: {
      full_name,
      roll_no: String(rollNo),
      external_id,
      ...(!student && { class_id: classId, joined_on: today }),
    },
    toInput: (values) => ({ ...values, roll_no: parseNumber(values.roll_no) }),
    onSaved: student ? undefined : onCreated,
  });

  return (
    <FormScreen form={form} title={student ? "Edit student" : "New student"}>
      <FormField
        form={form}
        name="full_name"
        label="Full name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!student && (
        <FormField
          form={form}
          name="class_id"
          label="Class"
          hint={classOptions.length === 0 && "Add a class under Classes first"}
          component={SelectField}
          options={classOptions}
        />
      )}
      {!student && (
        <FormField form={form} name="joined_on" label="First day" component={DateField} />
      )}
      <FormField
        form={form}
        name="roll_no"
        label="Roll number"
        inputMode="numeric"
        hint={!student && "Leave empty for the next free number"}
      />
      <FormField
        form={form}
        name="external_id"
        label="School's own ID (optional)"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Imports recognise the student by this"
      />
    </FormScreen>
  );
}

export function StudentFormScreen({ route: { params }, navigation }) {
  return (
    <ResourceLoader title="Edit student" path={ENDPOINTS.admin.students} id={params?.id}>
      {(student) => (
        <StudentForm
          classId={params?.classId}
          student={student}
          onCreated={({ id }) => navigation.replace("AdminStudent", { studentId: id })}
        />
      )}
    </ResourceLoader>
  );
}
