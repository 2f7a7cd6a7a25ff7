import { BrandedPage } from "@/components/auth/BrandedPage";
import { Button } from "@/components/Button";
import { FormField } from "@/components/form/FormField";
import { PasswordField } from "@/components/form/PasswordField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { Notice } from "@/components/Notice";
import { useSetPasswordForm } from "@/hooks/auth/useSetPasswordForm";
import { useGoBack } from "@/hooks/useGoBack";

export function SetPasswordScreen({ navigation }) {
  const { form, isSaved } = useSetPasswordForm();
  const goBack = useGoBack();

  if (isSaved) {
    return (
      <BrandedPage title="Password saved">
        <Notice
          tone="success"
          message="From now on, sign in with your e-mail address and this password."
        />
        <Button label="Go to sign in" onPress={goBack} />
      </BrandedPage>
    );
  }
  return (
    <BrandedPage title="Choose a password">
      <FormField
        form={form}
        name="password"
        label="New password"
        component={PasswordField}
        isNew
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label="Save password" />
      <Button
        label="Get a new link"
        variant="text"
        isCompact
        onPress={() => navigation.replace("ForgotPassword")}
      />
    </BrandedPage>
  );
}
