import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { formatCount } from "@/utils/formatText";

/** The action that sends the invitations at `path`. */
export function useInvitation(path) {
  const { api, cache } = useSession();
  return useAction(async () => {
    const { invited_count: invitedCount } = await api.post(path);
    cache.invalidateTopics(["roster"]);
    showToast(`${formatCount(invitedCount, "invitation")} sent`);
  });
}
