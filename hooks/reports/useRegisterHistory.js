import { ENDPOINTS } from "@/config/endpoints";
import { useApiQuery } from "@/hooks/useApiQuery";

export function useRegisterHistory(registerId) {
  return useApiQuery(ENDPOINTS.registerHistory(registerId), { topics: ["attendance"] });
}
