import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useSession } from "@/contexts/SessionContext";
import { useOpenRegister } from "@/hooks/attendance/useOpenRegister";
import { useDialogs } from "@/hooks/useDialogs";
import { useOutboxActions } from "@/hooks/useOutboxActions";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { deleteDraft, useDrafts, useOutboxItems } from "@/hooks/useStoredRecords";
import { THREADS_QUERY } from "@/services/cache/queries";

const EDITOR_SCREENS = { entry: "EntryEditor", activity: "ActivityEditor" };

/** Everything that exists only on this device. A handler is null when its action cannot work. */
export function useUnsentWork() {
  const navigation = useNavigation();
  const session = useSession();
  const { classes } = useSelectedClass();
  const { data: threads } = useQuery(THREADS_QUERY);
  const { confirmAction } = useDialogs();
  const { retryItem, discardItem } = useOutboxActions();
  const openRegister = useOpenRegister();

  function getOpenHandler({ id, kind, registerKey, guardianId }) {
    if (kind === "register") {
      const isAssigned = classes.some((assignedClass) => assignedClass.id === registerKey.class_id);
      return isAssigned ? () => openRegister(registerKey) : null;
    }
    if (kind === "message") return () => navigation.navigate("Thread", { guardianId });
    if (kind === "broadcast") return () => navigation.navigate("BroadcastComposer");
    return () => navigation.navigate(EDITOR_SCREENS[kind], { draftId: id });
  }

  function canRetry({ state, payload }) {
    const thread = threads?.items.find((candidate) => candidate.guardian_id === payload.guardianId);
    return state !== "conflict" && (!thread || thread.is_open);
  }

  async function discardDraft(draft) {
    const isConfirmed = await confirmAction({
      title: "Discard this draft?",
      message: "It will be deleted from this device.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await deleteDraft(session, draft.id);
  }

  return {
    itemRows: useOutboxItems().map((item) => ({
      item,
      onOpen: getOpenHandler({ kind: item.kind, ...item.payload }),
      onRetry: canRetry(item) ? () => retryItem(item) : null,
      onDiscard: () => discardItem(item),
    })),
    draftRows: useDrafts().map((draft) => ({
      draft,
      onOpen: getOpenHandler(draft),
      onDiscard: () => discardDraft(draft),
    })),
  };
}
