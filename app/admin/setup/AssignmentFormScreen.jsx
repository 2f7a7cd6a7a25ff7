import { DeleteButton } from "@/components/admin/DeleteButton";
import { FormScreen } from "@/components/admin/FormScreen";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { ENDPOINTS } from "@/config/endpoints";
import { useStaffOptions } from "@/hooks/admin/useAdminOptions";
import { useResourceForm } from "@/hooks/admin/useResourceForm";
import { assignmentSchema } from "@/rules/roster";

const PATH = ENDPOINTS.admin.assignments;

const ROLE_OPTIONS = [
  { value: "class", label: "Class teacher", description: "Takes the day's attendance" },
  {
    value: "subject",
    label: "Subject teacher",
    description: "Takes attendance for their own periods",
  },
];

function AssignmentForm({ classId, assignment }) {
  const { staff_id = null, role = "subject" } = assignment ?? {};
  const staffOptions = useStaffOptions();
  const form = useResourceForm({
    path: PATH,
    row: assignment,
    schema: assignmentSchema,
    defaultValues: { staff_id, role },
    toInput: (values) => ({ ...values, class_id: classId }),
  });

  return (
    <FormScreen
      form={form}
      title={assignment?.staff_name ?? "Link a teacher"}
      isTitleUserText={Boolean(assignment)}
      after={
        assignment && (
          <DeleteButton
            form={form}
            path={`${PATH}/${assignment.id}`}
            verb="Remove"
            name={`from ${assignment.class_label}`}
            successMessage="Removed"
            message="They lose access to the class at once, and their periods there will need another teacher."
          />
        )
      }
    >
      {!assignment && (
        <FormField
          form={form}
          name="staff_id"
          label="Teacher"
          component={SelectField}
          options={staffOptions}
        />
      )}
      <FormField
        form={form}
        name="role"
        label="Role"
        component={SelectField}
        options={ROLE_OPTIONS}
      />
    </FormScreen>
  );
}

export function AssignmentFormScreen({ route: { params } }) {
  return (
    <ResourceLoader title="Teacher" path={PATH} id={params.id}>
      {(assignment) => <AssignmentForm classId={params.classId} assignment={assignment} />}
    </ResourceLoader>
  );
}
