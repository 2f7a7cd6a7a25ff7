import { useEffect } from "react";
import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";

export function useAlertBanners(navigationRef) {
  const { alerts } = useSession();

  useEffect(
    () =>
      alerts.onAlert(({ kind, title, body, item_id: itemId, guardian_id: guardianId }) => {
        const isMessage = kind === "message";
        if (isMessage && navigationRef.getCurrentRoute()?.params?.guardianId === guardianId) return;
        showToast(title, {
          body,
          tone: "info",
          icon: isMessage ? "chatbubble" : "megaphone",
          onPress: () =>
            isMessage
              ? navigationRef.navigate("Thread", { guardianId })
              : navigationRef.navigate("BroadcastDetail", { broadcastId: itemId }),
        });
      }),
    [alerts, navigationRef],
  );
}
