import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";

export function useIsOffline() {
  return useStore(useServices().connectivity.store, (state) => state.isOffline);
}
