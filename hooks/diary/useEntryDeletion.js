import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useDeleteAction } from "@/hooks/useDeleteAction";
import { deleteDraft } from "@/hooks/useStoredRecords";
import { setOtherClassIds } from "@/services/saveEntry";

export function useEntryDeletion(entryId, { isDraft = false } = {}) {
  const session = useSession();
  return useDeleteAction({
    path: ENDPOINTS.entry(entryId),
    topics: ["diary"],
    confirmation: isDraft
      ? { title: "Delete this draft?", message: "It was never published." }
      : { title: "Delete this entry?", message: "Parents will no longer see it." },
    successMessage: isDraft ? "Draft deleted" : "Entry deleted",
    onDeleted: () =>
      Promise.all([deleteDraft(session, entryId), setOtherClassIds(session, entryId, [])]),
  });
}
