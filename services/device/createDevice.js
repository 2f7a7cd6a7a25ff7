import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import { clearCachedFiles } from "@/services/device/cachedFiles";
import { openPhotoFiles } from "@/services/device/photoFiles";
import { onStorageChange } from "@/services/device/storageEvents";
import { openTokenStorage } from "@/services/device/tokenStorage";

export function createDevice() {
  const appState = createStore(() => ({ isActive: AppState.currentState !== "background" }));
  AppState.addEventListener("change", (state) =>
    appState.setState({ isActive: state === "active" }),
  );

  return {
    storage: AsyncStorage,
    onStorageChange,
    appState,
    createId: () => randomUUID(),
    openPhotoFiles,
    openTokenStorage,
    clearCachedFiles,
  };
}
