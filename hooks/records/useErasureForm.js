import { useNavigation } from "@react-navigation/native";
import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useApiForm } from "@/hooks/useApiForm";
import { erasureSchema } from "@/rules/safeguarding";
import { ignoreError } from "@/services/errors";

export function useErasureForm(studentId) {
  const navigation = useNavigation();
  const { api, cache } = useSession();

  return useApiForm({
    schema: erasureSchema,
    defaultValues: { reason: null, full_name: "" },
    async onSubmit(input) {
      await api.post(ENDPOINTS.admin.leaverErasure(studentId), input);
      // The screens below this one, and stored lists, still hold the erased student.
      navigation.reset({ routes: [{ name: "AdminMenu" }, { name: "AdminLeavers" }] });
      cache.purge().catch(ignoreError);
      showToast("Erased");
    },
  });
}
