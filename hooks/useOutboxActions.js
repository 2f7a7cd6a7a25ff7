import { showErrorToast } from "@/components/showErrorToast";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { useDialogs } from "@/hooks/useDialogs";
import { NetworkError } from "@/services/errors";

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
    if (isConfirmed) await outbox.remove(item.id).catch(showErrorToast);
  }

  async function retryItem(item) {
    await outbox.retry(item.id).catch(showErrorToast);
    if (!connectivity.isOffline()) return;
    await connectivity.probe();
    if (connectivity.isOffline()) showErrorToast(new NetworkError());
  }

  return { discardItem, retryItem };
}
