import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useApiForm } from "@/hooks/useApiForm";
import { useGoBack } from "@/hooks/useGoBack";
import { changePasswordSchema } from "@/rules/accounts";

export function useChangePasswordForm() {
  const { api } = useSession();
  const goBack = useGoBack();
  return useApiForm({
    schema: changePasswordSchema,
    defaultValues: { current_password: "", password: "" },
    async onSubmit(body) {
      await api.post(ENDPOINTS.changePassword, body);
      showToast("Password changed");
      goBack();
    },
  });
}
