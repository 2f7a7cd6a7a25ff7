import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { SignedInNavigator } from "@/app/navigation/SignedInNavigator";
import { SignedOutNavigator } from "@/app/navigation/SignedOutNavigator";
import { ICON_FONT } from "@/components/Icon";
import { ToastHost } from "@/components/ToastHost";
import { FONT_FILES } from "@/constants/typography";
import { PaletteProvider } from "@/contexts/PaletteContext";
import { ServicesContext, useServices } from "@/contexts/ServicesContext";
import { SessionProvider } from "@/contexts/SessionContext";
import { createServices } from "@/services/createServices";
import { createDevice } from "@/services/device/createDevice";
import { createNetwork } from "@/services/device/createNetwork";

function AppContent() {
  const { isRestoring, session } = useStore(useServices().sessionManager.store);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // Started now but not awaited: in a browser it is the largest download after the script.
  useFonts(ICON_FONT);
  const isReady = !isRestoring && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!session) return <SignedOutNavigator />;
  return (
    <SessionProvider session={session}>
      <SignedInNavigator />
      <ToastHost />
    </SessionProvider>
  );
}

/** Returns the root component. An entry point hands in what differs; see services/createServices.js. */
export function createApp({
  apiUrl,
  createPushChannel = null,
  network = createNetwork(apiUrl),
  device = createDevice(),
}) {
  SplashScreen.preventAutoHideAsync();

  return function App() {
    const [services] = useState(() =>
      createServices({ apiUrl, createPushChannel, network, device }),
    );

    useEffect(() => {
      services.start();
      return () => {
        services.stop();
      };
    }, [services]);

    return (
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaletteProvider>
            <StatusBar style="auto" />
            <AppContent />
          </PaletteProvider>
        </SafeAreaProvider>
      </ServicesContext>
    );
  };
}
