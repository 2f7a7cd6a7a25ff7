import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useSession } from "@/contexts/SessionContext";
import { useMarkAllPresent } from "@/hooks/attendance/useMarkAllPresent";
import { useRegisterDraft } from "@/hooks/attendance/useRegisterDraft";
import { useAction } from "@/hooks/useAction";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useOutboxActions } from "@/hooks/useOutboxActions";
import { autosaveDraft, useOutboxItems } from "@/hooks/useStoredRecords";
import { isDateEditable, READ_ONLY_DATE_MESSAGE } from "@/rules/attendance";
import { formatDate } from "@/rules/schoolTime";
import { getRegisterQuery, getRosterQuery } from "@/services/cache/queries";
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
  const isOffline = useIsOffline();
  const blankRegister =
    roster && isDateEditable(registerKey.date, today)
      ? buildBlankRegister(roster, registerKey.date)
      : undefined;
  const hasLoadFailed = !data && (isOffline || Boolean(error));
  return { data: data ?? blankRegister, hasLoadFailed, error, refetch, dataUpdatedAt };
}

export function useRegister(assignedClass, selection) {
  const { drafts, saveRegister } = useSession();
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
  const { draft, editMarks, editNote } = useRegisterDraft(registerKey, title);
  const [queuedItem] = useOutboxItems((item) => item.id === registerId);
  const marks = query.data ? overlayMarks(query.data, queuedItem, draft?.edits) : [];

  const { replacedMarks, markAllPresent, restoreReplacedMarks, clearReplacedMarks } =
    useMarkAllPresent({ registerId, marks, editMarks });

  function discardEdits() {
    clearReplacedMarks();
    return autosaveDraft(drafts, registerId, null);
  }

  const save = useAction(async () => {
    const savedDraft = drafts.get(registerId);
    await saveRegister({ registerKey, title, register: query.data, edits: savedDraft?.edits });
    if (drafts.get(registerId) === savedDraft) await discardEdits();
  });

  return {
    query,
    marks,
    queuedItem,
    hasEdits: Boolean(draft),
    // Today's saved registers are fetched ahead, so only an earlier one can be missing from the cache.
    mayBeTakenAlready: query.hasLoadFailed && date < today && marks.length > 0 && !queuedItem,
    readOnlyReason: getReadOnlyReason(selection),
    openConflicts: (queuedItem?.payload.conflicts ?? []).filter(
      ({ local }) => !draft?.edits[local.student_id]?.status,
    ),
    editMarks,
    editNote,
    replacedMarks,
    markAllPresent,
    restoreReplacedMarks,
    discardEdits,
    discardQueuedItem: () => discardItem(queuedItem),
    save,
  };
}
