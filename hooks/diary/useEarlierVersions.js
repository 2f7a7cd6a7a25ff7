import { useState } from "react";
import { ENDPOINTS } from "@/config/endpoints";
import { useListQuery } from "@/hooks/useApiQuery";

export function useEarlierVersions(entryId) {
  const [isShown, setIsShown] = useState(false);
  const query = useListQuery(ENDPOINTS.entryRevisions(entryId), {
    topics: ["diary"],
    enabled: isShown,
  });
  return { query, isShown, toggleShown: () => setIsShown(!isShown) };
}
