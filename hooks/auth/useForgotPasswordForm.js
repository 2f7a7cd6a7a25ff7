import { useState } from "react";
import { ENDPOINTS } from "@/config/endpoints";
import { useServices } from "@/contexts/ServicesContext";
import { useApiForm } from "@/hooks/useApiForm";
import { forgotPasswordSchema } from "@/rules/accounts";

export function useForgotPasswordForm() {
  const { sendRequest, sessionManager } = useServices();
  const [sentTo, setSentTo] = useState(null);
  const form = useApiForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: sessionManager.store.getState().lastEmail },
    async onSubmit(body) {
      await sendRequest({ method: "POST", path: ENDPOINTS.forgotPassword, body });
      setSentTo(body.email);
    },
  });
  return { form, sentTo };
}
