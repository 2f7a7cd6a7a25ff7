import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { useApiForm } from "@/hooks/useApiForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";

/** A form that creates at `path`, or updates `row` there. It leaves the screen unless `onSaved` does. */
export function useResourceForm({ path, row, successMessage = "Saved", onSaved, ...formOptions }) {
  const { api, cache } = useSession();
  const goBack = useGoBack();

  const form = useApiForm({
    ...formOptions,
    async onSubmit(input) {
      const saved = await (row ? api.patch(`${path}/${row.id}`, input) : api.post(path, input));
      cache.invalidateTopics(["roster"]);
      showToast(successMessage);
      allowLeaving();
      if (onSaved) onSaved(saved);
      else goBack();
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form);
  return { ...form, allowLeaving };
}
