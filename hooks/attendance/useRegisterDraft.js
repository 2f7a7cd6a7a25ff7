import { selectionAsync } from "expo-haptics";
import { useCallback } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/contexts/SessionContext";
import { useDialogs } from "@/hooks/useDialogs";
import { autosaveDraft } from "@/hooks/useStoredRecords";
import { MAX_NOTE_LENGTH, noteSchema } from "@/rules/attendance";
import { getRegisterQuery } from "@/services/cache/queries";
import { ignoreError } from "@/services/errors";
import { getRegisterId, hasChangedMarks, isUnconfirmedBlank, pickMarks } from "@/utils/registers";

/** Edits one register's draft. `editMarks` and `editNote` keep their identity, so rows can be memoised. */
export function useRegisterDraft(registerKey, title) {
  const { connectivity } = useServices();
  const { cache, drafts, outbox } = useSession();
  const { promptText } = useDialogs();
  const registerId = getRegisterId(registerKey);

  const editMarks = useCallback(
    (studentIds, change) => {
      const draft = drafts.get(registerId);
      const edits = { ...draft?.edits };
      for (const studentId of studentIds) edits[studentId] = { ...edits[studentId], ...change };

      const queuedItem = outbox.store.getState()[registerId];
      const queryState = cache.queryClient.getQueryState(getRegisterQuery(registerKey).queryKey);
      const savedMarks = queuedItem?.payload.marks ?? queryState.data?.marks ?? [];
      const baseMarks = { ...pickMarks(savedMarks, studentIds), ...draft?.baseMarks };
      const isBaseUnknown =
        draft?.isBaseUnknown ??
        (!queuedItem && isUnconfirmedBlank(queryState, connectivity.isOffline()));
      // In a conflict, an edit that changes nothing records that the teacher chose her own mark.
      const isDraftNeeded = queuedItem?.state === "conflict" || hasChangedMarks(savedMarks, edits);
      autosaveDraft(
        drafts,
        registerId,
        isDraftNeeded
          ? { kind: "register", registerKey, title, edits, baseMarks, isBaseUnknown }
          : null,
      );
      selectionAsync().catch(ignoreError);
    },
    [cache, connectivity, drafts, outbox, registerId, registerKey, title],
  );

  const editNote = useCallback(
    async (studentId, fullName, currentNote) => {
      const note = await promptText({
        title: fullName,
        label: "Note",
        schema: noteSchema,
        maxLength: MAX_NOTE_LENGTH,
        initialText: currentNote ?? "",
        confirmLabel: "Done",
      });
      if (note !== undefined && note !== currentNote) editMarks([studentId], { note });
    },
    [promptText, editMarks],
  );

  return { editMarks, editNote };
}
