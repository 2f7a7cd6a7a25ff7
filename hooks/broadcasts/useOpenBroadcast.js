import { ENDPOINTS } from "@/config/endpoints";
import { useOpenItem } from "@/hooks/useOpenItem";

export function useOpenBroadcast(listUpdatedAt) {
  const openItem = useOpenItem(listUpdatedAt);
  return (broadcast) =>
    openItem({
      item: broadcast,
      path: ENDPOINTS.broadcast(broadcast.id),
      screen: "BroadcastDetail",
      params: { broadcastId: broadcast.id },
    });
}
