import { useState } from "react";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryView } from "@/components/QueryView";
import { useSession } from "@/contexts/SessionContext";
import { useApiQuery } from "@/hooks/useApiQuery";

/**
 * Renders `children(item)` once an editor can start. Route `params` are `{ draftId, classId }` for a new
 * item, where `item` is null, and `{ draftId }` to resume a draft or to edit the item with that id.
 */
export function EditorLoader({ title, params, getItemPath, topics, children }) {
  const { drafts } = useSession();
  const [draft] = useState(() => drafts.get(params.draftId));
  const isItemNeeded = !draft && !params.classId;
  const itemQuery = useApiQuery(getItemPath(params.draftId), { topics, enabled: isItemNeeded });

  if (!isItemNeeded) return children(draft?.item ?? null);
  if (itemQuery.data) return children(itemQuery.data);
  return (
    <Screen title={title} leading="close">
      <ScrollBody>
        <QueryView query={itemQuery} />
      </ScrollBody>
    </Screen>
  );
}
