import { useQuery } from "@tanstack/react-query";
import { selectionAsync } from "expo-haptics";
import { useCallback, useMemo } from "react";
import { useSession } from "@/contexts/SessionContext";
import { useAction } from "@/hooks/useAction";
import { useDialogs } from "@/hooks/useDialogs";
import { useOutboxActions } from "@/hooks/useOutboxActions";
import { autosaveDraft, useDraft, useOutboxItems } from "@/hooks/useStoredRecords";
import {
  isDateEditable,
  MAX_NOTE_LENGTH,
  noteSchema,
  READ_ONLY_DATE_MESSAGE,
} from "@/rules/attendance";
import { formatDate } from "@/rules/schoolTime";
import { getRegisterQuery, getRosterQuery } from "@/services/cache/queries";
import { ignoreError } from "@/services/errors";
import { joinDetails } from "@/utils/formatText";
import {
  buildBlankRegister,
  createRegisterKey,
  DAY_MODE,
  getRegisterId,
  overlayMarks,
} from "@/utils/registers";

function getReadOnlyReason({ date, today, mode }) {
  if (!isDateEditable(date, today)) return READ_ONLY_DATE_MESSAGE;
  return mode.isOnTimetable
    ? null
    : "This register is no longer on your timetable, so it is read-only";
}

/** The server's register, or until it answers a blank one from the stored roster, so marking never waits. */
function useRegisterQuery(registerKey, today) {
  const { data, error, refetch, dataUpdatedAt } = useQuery(getRegisterQuery(registerKey));
  const { data: roster } = useQuery(getRosterQuery(registerKey.class_id));
  const blankRegister =
    roster && isDateEditable(registerKey.date, today)
      ? buildBlankRegister(roster, registerKey.date)
      : undefined;
  return { data: data ?? blankRegister, error, refetch, dataUpdatedAt };
}

export function useRegister(assignedClass, selection) {
  const { drafts, saveRegister } = useSession();
  const { promptText } = useDialogs();
  const { discardItem } = useOutboxActions();
  const { date, today, mode } = selection;
  const periodId = mode.value === DAY_MODE ? null : mode.value;
  const registerKey = useMemo(
    () => createRegisterKey(assignedClass.id, date, periodId),
    [assignedClass.id, date, periodId],
  );
  const registerId = getRegisterId(registerKey);
  const title = joinDetails(
    `${assignedClass.label} attendance`,
    mode.label,
    formatDate(date, "ddd D MMM"),
  );

  const query = useRegisterQuery(registerKey, today);
  const draft = useDraft(registerId);
  const [queuedItem] = useOutboxItems((item) => item.id === registerId);
  const marks = query.data ? overlayMarks(query.data, queuedItem, draft?.edits) : [];

  const editMarks = useCallback(
    (studentIds, change) => {
      const edits = { ...drafts.get(registerId)?.edits };
      for (const studentId of studentIds) edits[studentId] = { ...edits[studentId], ...change };
      autosaveDraft(drafts, registerId, { kind: "register", registerKey, title, edits });
      selectionAsync().catch(ignoreError);
    },
    [drafts, registerId, registerKey, title],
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

  const save = useAction(async () => {
    const savedDraft = drafts.get(registerId);
    await saveRegister({ registerKey, title, register: query.data, edits: savedDraft?.edits });
    if (drafts.get(registerId) === savedDraft) await autosaveDraft(drafts, registerId, null);
  });

  return {
    query,
    marks,
    queuedItem,
    hasEdits: Boolean(draft),
    readOnlyReason: getReadOnlyReason(selection),
    openConflicts: (queuedItem?.payload.conflicts ?? []).filter(
      ({ local }) => !draft?.edits[local.student_id]?.status,
    ),
    editMarks,
    editNote,
    markAllPresent: () =>
      editMarks(
        marks.map((mark) => mark.student_id),
        { status: "present" },
      ),
    discardEdits: () => autosaveDraft(drafts, registerId, null),
    discardQueuedItem: () => discardItem(queuedItem),
    save,
  };
}
