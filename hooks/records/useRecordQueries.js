import { useApiQuery, usePagedQuery } from "@/hooks/useApiQuery";
import { useSearch } from "@/hooks/useSearch";
import { UNCACHED } from "@/services/cache/queries";

// Records are never stored on the device: each read must reach the server to be logged, and an
// erased student must not outlive the erasure in a cache.

export function useRecord(path) {
  return useApiQuery(path, UNCACHED);
}

/** The `query` and `search` props of a QueryList. */
export function useRecordList(path) {
  const search = useSearch();
  const query = usePagedQuery(path, { params: { search: search.term }, ...UNCACHED });
  return { query, search };
}
