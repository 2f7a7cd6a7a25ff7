import { FormScreen } from "@/components/admin/FormScreen";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { AppText } from "@/components/AppText";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { Notice } from "@/components/Notice";
import { ENDPOINTS } from "@/config/endpoints";
import { useErasureForm } from "@/hooks/records/useErasureForm";
import { ERASURE_REASONS } from "@/rules/safeguarding";

const REASON_OPTIONS = Object.entries(ERASURE_REASONS).map(([value, label]) => ({ value, label }));

function ErasureForm({ leaver }) {
  const form = useErasureForm(leaver.id);
  return (
    <FormScreen
      form={form}
      title="Erase records"
      offlineMessage="Erasing needs a connection"
      submitLabel="Erase for good"
      submitVariant="danger"
    >
      <AppText>
        This erases {leaver.full_name} with their attendance, guardians, chats and chat photos, and
        takes their name out of the audit log. Posts and photos shared with a whole class stay.
      </AppText>
      <Notice
        tone="warning"
        title="This can't be undone"
        message="Past attendance totals will change. Check first that the school doesn't have to keep these records."
      />
      <FormField
        form={form}
        name="reason"
        label="Reason"
        component={SelectField}
        options={REASON_OPTIONS}
      />
      <FormField
        form={form}
        name="full_name"
        label="Student's name"
        hint={`Type “${leaver.full_name}” to confirm`}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function ErasureScreen({ route }) {
  return (
    <ResourceLoader
      title="Erase records"
      path={ENDPOINTS.admin.leavers}
      id={route.params.studentId}
    >
      {(leaver) => <ErasureForm leaver={leaver} />}
    </ResourceLoader>
  );
}
