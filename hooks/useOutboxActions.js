import { showToast } from "@/components/ToastHost";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { useDialogs } from "@/hooks/useDialogs";
import { getErrorMessage, NetworkError } from "@/services/errors";

const reportError = (error) => showToast(getErrorMessage(error), { tone: "danger" });

export function useOutboxActions() {
  const { connectivity } = useServices();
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

  async function retryItem(item) {
    await outbox.retry(item.id).catch(reportError);
    if (!connectivity.isOffline()) return;
    await connectivity.probe();
    if (connectivity.isOffline()) reportError(new NetworkError());
  }

  return { discardItem, retryItem };
}
