import { PendingFormScreen } from "@/components/layout/PendingFormScreen";
import { useCurrentRow } from "@/hooks/admin/useAdminQueries";

/** Renders `children(row)` for the current row `id` at `path`, or `children(null)` when there is no `id`. */
export function ResourceLoader({ title, path, id, children }) {
  const query = useCurrentRow(path, id);
  if (!id || query.data) return children(query.data ?? null);
  return <PendingFormScreen title={title} query={query} />;
}
