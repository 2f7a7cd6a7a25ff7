import { ENDPOINTS } from "@/config/endpoints";
import { useOpenItem } from "@/hooks/useOpenItem";

export function useOpenBroadcast() {
  const openItem = useOpenItem();
  return (broadcast) =>
    openItem({
      item: broadcast,
      path: ENDPOINTS.broadcast(broadcast.id),
      screen: "BroadcastDetail",
      params: { broadcastId: broadcast.id },
    });
}
