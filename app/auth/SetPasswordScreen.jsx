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
  const { form, account, linkErrorMessage, isSaved } = useSetPasswordForm();
  const goBack = useGoBack();

  if (isSaved) {
    const isParent = account?.is_staff === false;
    return (
      <BrandedPage title="Password saved">
        <Notice
          tone="success"
          message={
            isParent
              ? "Use it in your school's parent app. The links in your school's e-mails need no password."
              : "From now on, sign in with your e-mail address and this password."
          }
        />
        {!isParent && <Button label="Continue" onPress={goBack} />}
      </BrandedPage>
    );
  }
  return (
    <BrandedPage title="Choose a password">
      {linkErrorMessage ? (
        <Notice tone="warning" message={linkErrorMessage} />
      ) : (
        <>
          <AppText color="muted">{account ? `For ${account.email}` : "For your account"}</AppText>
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
        </>
      )}
      <Button
        label="Get a new link"
        variant={linkErrorMessage ? "primary" : "text"}
        isCompact={!linkErrorMessage}
        onPress={() => navigation.replace("ForgotPassword")}
      />
    </BrandedPage>
  );
}
