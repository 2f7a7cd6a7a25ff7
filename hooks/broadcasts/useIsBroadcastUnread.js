import { useStore } from "zustand";
import { useSession } from "@/contexts/SessionContext";
import { PENDING_READS_KEY } from "@/services/broadcastReads";

export function useIsBroadcastUnread(broadcast) {
  const isReadPending = useStore(useSession().preferences.store, (preferences) =>
    Boolean(preferences[PENDING_READS_KEY]?.includes(broadcast.id)),
  );
  return !broadcast.read_at && !isReadPending;
}
