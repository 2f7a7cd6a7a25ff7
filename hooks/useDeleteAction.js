import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { useDialogs } from "@/hooks/useDialogs";
import { useGoBack } from "@/hooks/useGoBack";
import { useLateErrorToast } from "@/hooks/useLateErrorToast";

/**
 * Asks with `confirmation`, sends DELETE `path`, refreshes `topics` and leaves the screen.
 * `checkItem` runs before the request, and rejects if the item must not be deleted.
 */
export function useDeleteAction({
  path,
  topics,
  confirmation,
  successMessage,
  checkItem,
  onDeleted,
}) {
  const { cache } = useSession();
  const { confirmAction } = useDialogs();
  const goBack = useGoBack();
  const handleError = useLateErrorToast("Deleting didn't finish");

  return useAction(async () => {
    if (!(await confirmAction({ confirmLabel: "Delete", isDestructive: true, ...confirmation })))
      return;
    await checkItem?.().catch(handleError);
    await cache.deleteItem(path).catch(handleError);
    await onDeleted?.();
    goBack();
    cache.invalidateTopics(topics);
    showToast(successMessage);
  });
}
