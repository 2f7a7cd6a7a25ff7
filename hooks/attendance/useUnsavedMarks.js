import { useStore } from "zustand";
import { useSession } from "@/contexts/SessionContext";
import { useDraft } from "@/hooks/useStoredRecords";
import { applyEdits } from "@/utils/registers";

// Only the components that show unsaved marks subscribe to them, so a tap does not render the list.

/** The result of useRegister, with what follows from its unsaved edits. */
export function useEditedRegister(register) {
  const edits = useDraft(register.id)?.edits;
  const marks = applyEdits(register.savedMarks, edits);
  return {
    ...register,
    marks,
    hasEdits: Boolean(edits),
    replacedMarks: register.getReplacedMarks(marks),
    openConflicts: (register.queuedItem?.payload.conflicts ?? []).filter(
      ({ local }) => !edits?.[local.student_id]?.status,
    ),
  };
}

export function useEditedMark(registerId, savedMark) {
  const edit = useStore(
    useSession().drafts.store,
    (drafts) => drafts[registerId]?.edits[savedMark.student_id],
  );
  return { ...savedMark, ...edit };
}
