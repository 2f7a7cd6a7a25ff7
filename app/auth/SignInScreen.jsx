import { BrandedPage } from "@/components/auth/BrandedPage";
import { Button } from "@/components/Button";
import { FormField } from "@/components/form/FormField";
import { PasswordField } from "@/components/form/PasswordField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { EMAIL_INPUT_PROPS } from "@/components/form/TextField";
import { Notice } from "@/components/Notice";
import { useSignInForm } from "@/hooks/auth/useSignInForm";

export function SignInScreen({ navigation }) {
  const { form, hasExpired, openForgotPassword } = useSignInForm();
  return (
    <BrandedPage
      title="Sign in"
      footer={
        <Button
          label="Privacy"
          variant="text"
          isCompact
          onPress={() => navigation.navigate("Privacy")}
        />
      }
    >
      {hasExpired && (
        <Notice
          tone="info"
          message="Please sign in again. Your drafts and unsent work are still here."
        />
      )}
      <FormField
        form={form}
        name="email"
        label="E-mail"
        autoComplete="username"
        enterKeyHint="next"
        onSubmit={() => form.setFocus("password")}
        {...EMAIL_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="password"
        label="Password"
        component={PasswordField}
        enterKeyHint="go"
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label="Sign in" />
      <Button label="Forgot password" variant="text" isCompact onPress={openForgotPassword} />
    </BrandedPage>
  );
}
