import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { CredentialsForm, HiddenUsername } from "@/components/form/CredentialsForm";
import { FormField } from "@/components/form/FormField";
import { PasswordField } from "@/components/form/PasswordField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { useProfile } from "@/contexts/SessionContext";
import { useChangePasswordForm } from "@/hooks/auth/useChangePasswordForm";

export function ChangePasswordScreen() {
  const form = useChangePasswordForm();
  const { user } = useProfile();
  return (
    <Screen title="Change password" footer={<SubmitButton form={form} label="Save password" />}>
      <ScrollBody>
        <Card>
          <CredentialsForm>
            <HiddenUsername value={user.email} />
            <FormField
              form={form}
              name="current_password"
              label="Current password"
              component={PasswordField}
            />
            <FormField
              form={form}
              name="password"
              label="New password"
              component={PasswordField}
              isNew
              hasUsernameField
              onSubmit={form.submit}
            />
          </CredentialsForm>
          <AppText variant="caption" color="muted">
            Your other devices will be signed out.
          </AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
