import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useDeleteAction } from "@/hooks/useDeleteAction";
import { deleteDraft } from "@/hooks/useStoredRecords";
import { removeCachedPost } from "@/services/cache/postCache";
import { ignoreNotFound, UserError } from "@/services/errors";
import { setOtherClassIds } from "@/services/saveEntry";

export function useEntryDeletion(entryId, { isDraft = false } = {}) {
  const session = useSession();

  // An editor keeps the copy that it started from, which may have been published since.
  async function requireUnpublished() {
    const entry = await session.api.get(ENDPOINTS.entry(entryId)).catch(ignoreNotFound);
    if (entry?.status === "published")
      throw new UserError(
        "This entry has been published, so it was not deleted. To delete it, open it in the Diary.",
      );
  }

  return useDeleteAction({
    path: ENDPOINTS.entry(entryId),
    topics: ["diary"],
    confirmation: isDraft
      ? { title: "Delete this draft?", message: "It was never published." }
      : { title: "Delete this entry?", message: "Parents will no longer see it." },
    successMessage: isDraft ? "Draft deleted" : "Entry deleted",
    checkItem: isDraft ? requireUnpublished : undefined,
    onDeleted: () =>
      Promise.all([
        deleteDraft(session, entryId),
        setOtherClassIds(session, entryId, []),
        removeCachedPost(session.cache, ENDPOINTS.diary, entryId),
      ]),
  });
}
