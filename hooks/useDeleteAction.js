import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { useDialogs } from "@/hooks/useDialogs";
import { useGoBack } from "@/hooks/useGoBack";

/** Asks with `confirmation`, sends DELETE `path`, refreshes `topics` and leaves the screen. */
export function useDeleteAction({ path, topics, confirmation, successMessage, onDeleted }) {
  const { cache } = useSession();
  const { confirmAction } = useDialogs();
  const goBack = useGoBack();

  return useAction(async () => {
    if (!(await confirmAction({ confirmLabel: "Delete", isDestructive: true, ...confirmation })))
      return;
    await cache.deleteItem(path);
    await onDeleted?.();
    goBack();
    cache.invalidateTopics(topics);
    showToast(successMessage);
  });
}
