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
  const [item, setItem] = useState(() => {
    const draft = drafts.get(params.draftId);
    return draft || params.classId ? (draft?.item ?? null) : undefined;
  });
  const isLoading = item === undefined;
  const itemQuery = useApiQuery(getItemPath(params.draftId), { topics, enabled: isLoading });
  // The item is read once, so that no later response changes or closes the editor while it is in use.
  if (isLoading && itemQuery.data) setItem(itemQuery.data);

  return isLoading ? <PendingFormScreen title={title} query={itemQuery} /> : children(item);
}
