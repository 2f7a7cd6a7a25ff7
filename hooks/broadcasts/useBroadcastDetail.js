import { useEffect } from "react";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { useApiQuery } from "@/hooks/useApiQuery";

/** Loads a broadcast and marks it read. */
export function useBroadcastDetail(broadcastId) {
  const { broadcastReads } = useSession();
  const query = useApiQuery(ENDPOINTS.broadcast(broadcastId), { topics: ["broadcasts"] });
  const isUnread = query.data?.read_at === null;

  useEffect(() => {
    if (isUnread) broadcastReads.markRead(broadcastId);
  }, [broadcastReads, broadcastId, isUnread]);

  return query;
}
