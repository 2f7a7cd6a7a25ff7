import { Platform } from "react-native";

/** Calls `handler` when another browser window changes a key under `prefix`. Returns a function that unsubscribes. */
export function onStorageChange(prefix, handler) {
  if (Platform.OS !== "web") return () => {};
  const handleEvent = ({ key }) => key?.startsWith(prefix) && handler();
  window.addEventListener("storage", handleEvent);
  return () => window.removeEventListener("storage", handleEvent);
}
