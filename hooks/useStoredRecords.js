import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { getErrorMessage } from "@/services/errors";
import { sortByQueueOrder } from "@/services/outbox/outbox";

export function useOutboxItems(matches = () => true) {
  return useStore(
    useSession().outbox.store,
    useShallow((items) => sortByQueueOrder(Object.values(items).filter(matches))),
  );
}

/** A draft is `{ id, kind, ... }`, where `kind` is "entry", "activity", "broadcast", "message" or "register". */
export function useDrafts(matches = () => true) {
  return useStore(
    useSession().drafts.store,
    useShallow((drafts) => Object.values(drafts).filter(matches)),
  );
}

export function useDraft(draftId) {
  return useStore(useSession().drafts.store, (drafts) => drafts[draftId]);
}

/** Stores `draft` while the user carries on, and tells them if the device cannot. */
export function autosaveDraft(drafts, draftId, draft) {
  return drafts
    .set(draftId, draft && { ...draft, id: draftId })
    .catch((error) => showToast(getErrorMessage(error), { tone: "danger" }));
}
