import { showToast } from "@/components/ToastHost";
import { useUpdateSchool } from "@/hooks/admin/useSchool";
import { useApiForm } from "@/hooks/useApiForm";
import { schoolChangesSchema } from "@/rules/roster";

/** A useApiForm that changes some of the school's settings. */
export function useSchoolForm({ successMessage = "Saved", ...formOptions }) {
  const updateSchool = useUpdateSchool();
  return useApiForm({
    ...formOptions,
    schema: schoolChangesSchema,
    async onSubmit(changes) {
      await updateSchool(changes);
      showToast(successMessage);
    },
  });
}
