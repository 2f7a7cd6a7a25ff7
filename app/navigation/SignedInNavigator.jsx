import { useNavigationContainerRef } from "@react-navigation/native";
import { SIGNED_IN_SCREENS } from "@/app/navigation/signedInScreens";
import { StackContainer } from "@/app/navigation/StackContainer";
import { DialogProvider } from "@/components/dialog/DialogProvider";
import { SideRail } from "@/components/navigation/SideRail";
import { useInterruptedPick } from "@/hooks/photos/useInterruptedPick";
import { useAlertBanners } from "@/hooks/useAlertBanners";
import { useIsWide } from "@/hooks/useIsWide";

export function SignedInNavigator() {
  const navigationRef = useNavigationContainerRef();
  const isWide = useIsWide();
  useAlertBanners(navigationRef);
  useInterruptedPick();
  return (
    <DialogProvider navigationRef={navigationRef}>
      <StackContainer
        ref={navigationRef}
        screens={SIGNED_IN_SCREENS}
        sideRail={isWide && <SideRail navigationRef={navigationRef} />}
      />
    </DialogProvider>
  );
}
