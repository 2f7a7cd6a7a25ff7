import { useState } from "react";
import { PendingFormScreen } from "@/components/layout/PendingFormScreen";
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
  return <PendingFormScreen title={title} query={itemQuery} />;
}
