import { AppText } from "@/components/AppText";
import { BrandedPage } from "@/components/auth/BrandedPage";
import { Button } from "@/components/Button";
import { HiddenUsername } from "@/components/form/CredentialsForm";
import { FormField } from "@/components/form/FormField";
import { PasswordField } from "@/components/form/PasswordField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { Notice } from "@/components/Notice";
import { useSetPasswordForm } from "@/hooks/auth/useSetPasswordForm";
import { useGoBack } from "@/hooks/useGoBack";

export function SetPasswordScreen({ navigation }) {
  const { form, account, signedInEmail, linkErrorMessage, isSaved } = useSetPasswordForm();
  const goBack = useGoBack();
  const openForgotPassword = () => navigation.replace("ForgotPassword");
  const backLabel = signedInEmail ? "Go to Home" : "Go to sign in";

  if (isSaved && account?.is_staff === false) {
    return (
      <BrandedPage title="Password saved">
        <Notice
          tone="success"
          message="Use it in your school's parent app. The links in your school's e-mails need no password."
        />
      </BrandedPage>
    );
  }
  if (isSaved) {
    return (
      <BrandedPage title="Password saved">
        <Notice
          tone="success"
          message="From now on, sign in with your e-mail address and this password."
        />
        <Notice
          tone="info"
          message={signedInEmail && `This device is still signed in as ${signedInEmail}.`}
        />
        <Button label={backLabel} onPress={goBack} />
      </BrandedPage>
    );
  }
  if (linkErrorMessage) {
    return (
      <BrandedPage title="Choose a password">
        <Notice tone="warning" message={linkErrorMessage} />
        <Button label="Get a new link" onPress={openForgotPassword} />
        <Button label={backLabel} variant="text" isCompact onPress={goBack} />
      </BrandedPage>
    );
  }
  return (
    <BrandedPage title="Choose a password">
      <AppText color="muted">For {account?.email ?? "your account"}</AppText>
      <HiddenUsername value={account?.email} />
      <FormField
        form={form}
        name="password"
        label="New password"
        component={PasswordField}
        isNew
        hasUsernameField
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label="Save password" />
      <Button label="Get a new link" variant="text" isCompact onPress={openForgotPassword} />
    </BrandedPage>
  );
}
