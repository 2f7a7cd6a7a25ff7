import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

function openSecureStorage(key) {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    usesCookie: false,
    read: () => SecureStore.getItemAsync(key, options),
    write: (token) => SecureStore.setItemAsync(key, token, options),
    clear: () => SecureStore.deleteItemAsync(key, options),
  };
}

// A browser holds the refresh token in an HttpOnly cookie, which scripts never see.
function openCookieStorage() {
  return { usesCookie: true, read: async () => null, write: async () => {}, clear: async () => {} };
}

export const openTokenStorage = Platform.OS === "web" ? openCookieStorage : openSecureStorage;
