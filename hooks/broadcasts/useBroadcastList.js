import { useQuery } from "@tanstack/react-query";
import { ENDPOINTS } from "@/config/endpoints";
import { useProfile } from "@/contexts/SessionContext";
import { usePagedQuery } from "@/hooks/useApiQuery";
import { useSearch } from "@/hooks/useSearch";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { HOME_QUERY } from "@/services/cache/queries";
import { isTransientError } from "@/services/errors";

/** If the list cannot be loaded, `broadcasts` are the latest ones from Home and `isPartial` is true. */
export function useBroadcastList() {
  const { user } = useProfile();
  const { classes } = useSelectedClass();
  const { data: home, dataUpdatedAt: homeUpdatedAt } = useQuery(HOME_QUERY);
  const search = useSearch();
  const query = usePagedQuery(ENDPOINTS.broadcasts, {
    params: { search: search.term },
    topics: ["broadcasts"],
  });
  const isPartial =
    !query.data && isTransientError(query.error) && !search.term && home?.broadcasts.length > 0;

  return {
    query,
    search,
    broadcasts: isPartial ? home.broadcasts : query.data,
    updatedAt: isPartial ? homeUpdatedAt : query.dataUpdatedAt,
    isPartial,
    canCompose: user.is_admin || classes.length > 0,
  };
}
