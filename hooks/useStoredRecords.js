import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { showErrorToast } from "@/components/showErrorToast";
import { useSession } from "@/contexts/SessionContext";
import { sortByQueueOrder } from "@/services/outbox/outbox";

/** As useStore, except that a screen in the background skips changes and catches up when it is focused. */
function useStoreWhileFocused(store, selector) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange) => {
      const subscriptions = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener("focus", onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useOutboxItems(matches = () => true) {
  return useStoreWhileFocused(
    useSession().outbox.store,
    useShallow((items) => sortByQueueOrder(Object.values(items).filter(matches))),
  );
}

/** A draft is `{ id, kind, ... }`, where `kind` is "entry", "activity", "broadcast", "message" or "register". */
export function useDrafts(matches = () => true) {
  return useStoreWhileFocused(
    useSession().drafts.store,
    useShallow((drafts) => Object.values(drafts).filter(matches)),
  );
}

/** The key of each register that has a draft. Marking a student leaves the result unchanged. */
export function useDraftRegisterKeys() {
  return useStoreWhileFocused(
    useSession().drafts.store,
    useShallow((drafts) => Object.values(drafts).flatMap((draft) => draft.registerKey ?? [])),
  );
}

export function useDraft(draftId) {
  return useStore(useSession().drafts.store, (drafts) => drafts[draftId]);
}

/** Stores `draft` while the user carries on, and tells them if the device cannot. */
export function autosaveDraft(drafts, draftId, draft) {
  return drafts.set(draftId, draft && { ...draft, id: draftId }).catch(showErrorToast);
}

/** Deletes the draft and the photo files that only it holds. */
export async function deleteDraft({ drafts, photos }, draftId) {
  const draftPhotos = drafts.get(draftId)?.values?.photos ?? [];
  await autosaveDraft(drafts, draftId, null);
  await photos.removePhotos(draftPhotos);
}
