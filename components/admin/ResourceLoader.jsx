import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryView } from "@/components/QueryView";
import { useApiQuery } from "@/hooks/useApiQuery";

// A form that started from a cached row could overwrite a colleague's later change.
const UNCACHED = { persister: undefined, gcTime: 0 };

/** Renders `children(row)` for the current row `id` at `path`, or `children(null)` when there is no `id`. */
export function ResourceLoader({ title, path, id, children }) {
  const query = useApiQuery(`${path}/${id}`, {
    ...UNCACHED,
    queryKey: [`${path}/${id}`, {}, "form"],
    enabled: Boolean(id),
  });
  if (!id || query.data) return children(query.data ?? null);
  return (
    <Screen title={title} leading="close">
      <ScrollBody>
        <QueryView query={query} />
      </ScrollBody>
    </Screen>
  );
}
