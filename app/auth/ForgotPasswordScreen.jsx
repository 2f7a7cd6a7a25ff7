import { AppText } from "@/components/AppText";
import { BrandedPage } from "@/components/auth/BrandedPage";
import { Button } from "@/components/Button";
import { FormField } from "@/components/form/FormField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { EMAIL_INPUT_PROPS } from "@/components/form/TextField";
import { Notice } from "@/components/Notice";
import { useForgotPasswordForm } from "@/hooks/auth/useForgotPasswordForm";
import { useGoBack } from "@/hooks/useGoBack";

export function ForgotPasswordScreen() {
  const { form, sentTo } = useForgotPasswordForm();
  const goBack = useGoBack();
  return (
    <BrandedPage title="Forgot password">
      {sentTo ? (
        <Notice
          tone="success"
          title="Check your e-mail"
          message={`If ${sentTo} has an account, a link is on its way. It works for 30 minutes.`}
        />
      ) : (
        <>
          <AppText>Enter your e-mail address to get a link for choosing a new password.</AppText>
          <FormField
            form={form}
            name="email"
            label="E-mail"
            autoComplete="username"
            onSubmit={form.submit}
            {...EMAIL_INPUT_PROPS}
          />
          <SubmitButton form={form} label="Send link" />
        </>
      )}
      <Button label="Back to sign in" variant="text" isCompact onPress={goBack} />
    </BrandedPage>
  );
}
