import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { useApiForm } from "@/hooks/useApiForm";
import { loginSchema } from "@/rules/accounts";

export function useSignInForm() {
  const navigation = useNavigation();
  const { sessionManager } = useServices();
  const { hasExpired, lastEmail } = useStore(sessionManager.store);
  const form = useApiForm({
    schema: loginSchema,
    defaultValues: { email: lastEmail, password: "" },
    onSubmit: sessionManager.signIn,
  });

  function openForgotPassword() {
    // A route param would put the address in a browser's history.
    sessionManager.setLastEmail(form.getValues("email"));
    navigation.navigate("ForgotPassword");
  }

  return { form, hasExpired, openForgotPassword };
}
