import { Linking, Platform } from "react-native";

/** The code is in the link's fragment, which navigation does not parse. */
export async function readMailedCode() {
  const url = Platform.OS === "web" ? window.location.href : await Linking.getInitialURL();
  return url?.split("#code=")[1] ?? "";
}

/** Replaces the link in a browser's history with Home, which the signed-in navigator then opens. */
export function clearMailedLink() {
  if (Platform.OS === "web") window.history.replaceState(null, "", "./");
}
