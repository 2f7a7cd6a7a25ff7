import { selectionAsync } from "expo-haptics";
import { useCallback } from "react";
import { useSession } from "@/contexts/SessionContext";
import { useDialogs } from "@/hooks/useDialogs";
import { autosaveDraft } from "@/hooks/useStoredRecords";
import { MAX_NOTE_LENGTH, noteSchema } from "@/rules/attendance";
import { getRegisterQuery } from "@/services/cache/queries";
import { ignoreError } from "@/services/errors";
import { getRegisterId, hasChangedMarks } from "@/utils/registers";

/** Edits one register's draft. `editMarks` and `editNote` keep their identity, so rows can be memoised. */
export function useRegisterDraft(registerKey, title) {
  const { cache, drafts, outbox } = useSession();
  const { promptText } = useDialogs();
  const registerId = getRegisterId(registerKey);

  const editMarks = useCallback(
    (studentIds, change) => {
      const edits = { ...drafts.get(registerId)?.edits };
      for (const studentId of studentIds) edits[studentId] = { ...edits[studentId], ...change };

      const queuedItem = outbox.store.getState()[registerId];
      const register = cache.queryClient.getQueryData(getRegisterQuery(registerKey).queryKey);
      const savedMarks = queuedItem?.payload.marks ?? register?.marks ?? [];
      // In a conflict, an edit that changes nothing records that the teacher chose her own mark.
      const isDraftNeeded = queuedItem?.state === "conflict" || hasChangedMarks(savedMarks, edits);
      autosaveDraft(
        drafts,
        registerId,
        isDraftNeeded ? { kind: "register", registerKey, title, edits } : null,
      );
      selectionAsync().catch(ignoreError);
    },
    [cache, drafts, outbox, registerId, registerKey, title],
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
