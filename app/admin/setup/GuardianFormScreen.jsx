import { DeleteButton } from "@/components/admin/DeleteButton";
import { FormScreen } from "@/components/admin/FormScreen";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { FormField } from "@/components/form/FormField";
import { SwitchField } from "@/components/form/SwitchField";
import { EMAIL_INPUT_PROPS } from "@/components/form/TextField";
import { ENDPOINTS } from "@/config/endpoints";
import { useResourceForm } from "@/hooks/admin/useResourceForm";
import { guardianSchema } from "@/rules/roster";

const PATH = ENDPOINTS.admin.guardians;

function GuardianForm({ studentId, guardian }) {
  const { name = "", relation = "", email = "", phone = "", restricted = false } = guardian ?? {};
  const form = useResourceForm({
    path: PATH,
    row: guardian,
    schema: guardianSchema,
    defaultValues: { name, relation, email, phone, restricted },
    toInput: (values) => ({ ...values, student_id: studentId }),
  });

  return (
    <FormScreen
      form={form}
      title={guardian ? "Edit guardian" : "New guardian"}
      after={
        guardian && (
          <DeleteButton
            form={form}
            path={`${PATH}/${guardian.id}`}
            verb="Remove"
            name="this guardian"
            successMessage="Removed"
            message="They lose access to this child's diary, photos and chats at once."
          />
        )
      }
    >
      <FormField form={form} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <FormField
        form={form}
        name="relation"
        label="Relation"
        hint="For example Mother, Father or Carer"
      />
      <FormField
        form={form}
        name="email"
        label="E-mail (optional)"
        hint="Whoever reads this address can see the child's diary, photos and this guardian's chats."
        {...EMAIL_INPUT_PROPS}
      />
      <FormField form={form} name="phone" label="Phone (optional)" inputMode="tel" />
      <FormField
        form={form}
        name="restricted"
        label="Restricted"
        hint="Stops the diary, photos, chat, mail and notifications for this child and their class. Teachers see “Do not contact” and no reason."
        component={SwitchField}
      />
    </FormScreen>
  );
}

export function GuardianFormScreen({ route: { params } }) {
  return (
    <ResourceLoader title="Edit guardian" path={PATH} id={params.id}>
      {(guardian) => <GuardianForm studentId={params.studentId} guardian={guardian} />}
    </ResourceLoader>
  );
}
