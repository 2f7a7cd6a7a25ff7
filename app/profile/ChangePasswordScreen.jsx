import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FormField } from "@/components/form/FormField";
import { PasswordField } from "@/components/form/PasswordField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { useChangePasswordForm } from "@/hooks/auth/useChangePasswordForm";

export function ChangePasswordScreen() {
  const form = useChangePasswordForm();
  return (
    <Screen title="Change password" footer={<SubmitButton form={form} label="Save password" />}>
      <ScrollBody>
        <Card>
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
            onSubmit={form.submit}
          />
          <AppText variant="caption" color="muted">
            Your other devices will be signed out.
          </AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
