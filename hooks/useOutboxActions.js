import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { useDialogs } from "@/hooks/useDialogs";
import { getErrorMessage } from "@/services/errors";

const reportError = (error) => showToast(getErrorMessage(error), { tone: "danger" });

export function useOutboxActions() {
  const { outbox } = useSession();
  const { confirmAction } = useDialogs();

  async function discardItem(item) {
    const isConfirmed = await confirmAction({
      title: `Discard this ${item.kind}?`,
      message: "It will be deleted from this device and not tried again.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await outbox.remove(item.id).catch(reportError);
  }

  return { discardItem, retryItem: (item) => outbox.retry(item.id).catch(reportError) };
}
