import { useEffect } from "react";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useApiQuery } from "@/hooks/useApiQuery";
import { useIsOffline } from "@/hooks/useIsOffline";
import { ignoreError } from "@/services/errors";

/** Loads a broadcast and marks it read. */
export function useBroadcastDetail(broadcastId) {
  const { api, cache } = useSession();
  const isOffline = useIsOffline();
  const query = useApiQuery(ENDPOINTS.broadcast(broadcastId), { topics: ["broadcasts"] });
  const isUnread = query.data?.read_at === null;

  useEffect(() => {
    if (isUnread && !isOffline)
      api
        .post(ENDPOINTS.broadcastRead(broadcastId))
        .then(() => cache.invalidateTopics(["broadcasts"]), ignoreError);
  }, [api, cache, broadcastId, isUnread, isOffline]);

  return query;
}
