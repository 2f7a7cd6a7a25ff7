import { Platform } from "react-native";

/** The web build is served by the API's own server; a phone build is told the address. */
export function getApiUrl() {
  const apiUrl =
    process.env.EXPO_PUBLIC_API_URL || (Platform.OS === "web" && window.location.origin);
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the phone app is built");
  return apiUrl.replace(/\/$/, "");
}
