import { DeleteButton } from "@/components/admin/DeleteButton";
import { FormScreen } from "@/components/admin/FormScreen";
import { InviteButton } from "@/components/admin/Invitations";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { AppText } from "@/components/AppText";
import { FieldFrame } from "@/components/form/FieldFrame";
import { FormField } from "@/components/form/FormField";
import { SwitchField } from "@/components/form/SwitchField";
import { EMAIL_INPUT_PROPS } from "@/components/form/TextField";
import { ENDPOINTS } from "@/config/endpoints";
import { useResourceForm } from "@/hooks/admin/useResourceForm";
import { staffSchema } from "@/rules/roster";

const PATH = ENDPOINTS.admin.staff;

function StaffForm({ staff, onDeactivated }) {
  const { display_name = "", email = "", is_admin = false, active: isActive = false } = staff ?? {};
  // Inviting a deactivated colleague's address reactivates them.
  const form = useResourceForm({
    path: PATH,
    row: isActive ? staff : null,
    schema: staffSchema,
    defaultValues: { display_name, email, is_admin },
    successMessage: isActive ? "Saved" : "Invitation sent",
  });

  const accountActions = isActive && (
    <>
      {!staff.has_password && (
        <InviteButton
          path={ENDPOINTS.admin.invite(staff.id)}
          label={staff.invited_at ? "Send the invitation again" : "Send an invitation"}
        />
      )}
      <DeleteButton
        form={form}
        path={`${PATH}/${staff.id}`}
        verb="Deactivate"
        name="this account"
        successMessage="Deactivated"
        message="Their access, and any cover for them, ends at once. Their classes and periods will need another teacher. What they wrote is kept."
        onDeleted={onDeactivated}
      />
    </>
  );

  return (
    <FormScreen
      form={form}
      title={staff ? "Edit staff" : "Invite staff"}
      subtitle={staff && !isActive && "Deactivated. An invitation restores their access."}
      submitLabel={isActive ? "Save" : "Send invitation"}
      after={accountActions}
    >
      <FormField form={form} name="display_name" label="Name" autoCapitalize="words" />
      {staff ? (
        <FieldFrame
          label="E-mail"
          hint={
            isActive &&
            "It can't be changed. If it is wrong, deactivate this account and invite the right address."
          }
        >
          <AppText selectable>{email}</AppText>
        </FieldFrame>
      ) : (
        <FormField
          form={form}
          name="email"
          label="E-mail"
          hint="They get a link to choose their own password."
          {...EMAIL_INPUT_PROPS}
        />
      )}
      <FormField
        form={form}
        name="is_admin"
        label="School admin"
        hint="Can open Admin setup and send to the whole school"
        component={SwitchField}
      />
    </FormScreen>
  );
}

export function StaffFormScreen({ route, navigation }) {
  return (
    <ResourceLoader title="Edit staff" path={PATH} id={route.params?.id}>
      {(staff) => (
        <StaffForm staff={staff} onDeactivated={() => navigation.replace("AdminVacancies")} />
      )}
    </ResourceLoader>
  );
}
