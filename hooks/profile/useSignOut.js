import { useServices } from "@/contexts/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useDialogs } from "@/hooks/useDialogs";
import { useDrafts, useOutboxItems } from "@/hooks/useStoredRecords";
import { formatCount } from "@/utils/formatText";

export function useSignOut() {
  const { sessionManager } = useServices();
  const { confirmAction } = useDialogs();
  const unsentCount = useOutboxItems().length;
  const draftCount = useDrafts().length;

  return useAction(async () => {
    const unsentWork = [
      unsentCount > 0 && formatCount(unsentCount, "unsent item"),
      draftCount > 0 && formatCount(draftCount, "draft"),
    ]
      .filter(Boolean)
      .join(" and ");
    const isConfirmed =
      !unsentWork ||
      (await confirmAction({
        title: "Sign out and lose unsent work?",
        message: `Signing out deletes ${unsentWork} from this device.`,
        cancelLabel: "Stay signed in",
        confirmLabel: "Delete and sign out",
        isDestructive: true,
      }));
    if (isConfirmed) await sessionManager.signOut();
  });
}
