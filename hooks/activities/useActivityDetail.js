import { ENDPOINTS } from "@/config/endpoints";
import { useProfile, useSession } from "@/contexts/SessionContext";
import { useApiQuery } from "@/hooks/useApiQuery";
import { useDeleteAction } from "@/hooks/useDeleteAction";
import { deleteDraft } from "@/hooks/useStoredRecords";
import { removeCachedPost } from "@/services/cache/postCache";

export function useActivityDetail(activityId) {
  const session = useSession();
  const { user } = useProfile();
  const path = ENDPOINTS.activity(activityId);
  const query = useApiQuery(path, { topics: ["activities"] });
  const kind = query.data?.kind ?? "activity";

  const deletion = useDeleteAction({
    path,
    topics: ["activities"],
    confirmation: {
      title: `Delete this ${kind}?`,
      message: "Parents will no longer see it or its photos.",
    },
    successMessage: "Deleted",
    onDeleted: () =>
      Promise.all([
        deleteDraft(session, activityId),
        removeCachedPost(session.cache, ENDPOINTS.activities, activityId),
      ]),
  });

  return { query, kind, deletion, isAuthor: query.data?.author_id === user.id };
}
