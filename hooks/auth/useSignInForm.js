import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { useApiForm } from "@/hooks/useApiForm";
import { loginSchema } from "@/rules/accounts";

export function useSignInForm() {
  const { sessionManager } = useServices();
  const hasExpired = useStore(sessionManager.store, (state) => state.hasExpired);
  const form = useApiForm({
    schema: loginSchema,
    defaultValues: { email: "", password: "" },
    onSubmit: sessionManager.signIn,
  });
  return { form, hasExpired };
}
