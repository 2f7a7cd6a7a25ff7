import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { MINUTE_MS } from "@/rules/durations";
import { defineQuery } from "@/services/cache/queries";

const SEARCH_RESULT_OPTIONS = { persister: undefined, gcTime: MINUTE_MS };

const selectItems = (page) => page.items;
const selectAllItems = ({ pages }) => pages.flatMap(selectItems);

/** GET `path`. `params` and `topics` are those of defineQuery; other options go to useQuery. */
export function useApiQuery(path, { params, topics, ...options } = {}) {
  return useQuery({ ...defineQuery(path, { params, topics }), ...options });
}

/** GET a list that the server does not page. `data` is its items. */
export function useListQuery(path, options) {
  return useApiQuery(path, { select: selectItems, ...options });
}

/** GET a paged list. `data` is the items of all loaded pages. Search results are not stored on disk. */
export function usePagedQuery(path, { params, topics, ...options } = {}) {
  return useInfiniteQuery({
    ...defineQuery(path, { params, topics }),
    ...(params?.search && SEARCH_RESULT_OPTIONS),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: selectAllItems,
    ...options,
  });
}
