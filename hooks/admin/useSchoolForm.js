import { showToast } from "@/components/ToastHost";
import { useUpdateSchool } from "@/hooks/admin/useSchool";
import { useApiForm } from "@/hooks/useApiForm";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { schoolChangesSchema } from "@/rules/roster";

/** A useApiForm that changes some of the school's settings. */
export function useSchoolForm({ successMessage = "Saved", ...formOptions }) {
  const updateSchool = useUpdateSchool();
  const form = useApiForm({
    ...formOptions,
    schema: schoolChangesSchema,
    async onSubmit(changes, values) {
      await updateSchool(changes);
      form.reset(values);
      showToast(successMessage);
    },
  });
  useUnsavedChangesGuard(form);
  return form;
}
