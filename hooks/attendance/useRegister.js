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
  applyEdits,
  buildBlankRegister,
  createRegisterKey,
  DAY_MODE,
  getRegisterId,
  getSavedMarks,
} from "@/utils/registers";

function getReadOnlyReason({ date, today, mode }) {
  if (!isDateEditable(date, today)) return READ_ONLY_DATE_MESSAGE;
  return mode.isOnTimetable
    ? null
    : "This register is no longer on your timetable, so it is read-only";
}

/**
 * The server's register, or else a blank one from the stored roster. Today's saved registers are
 * fetched ahead, so today's blank shows at once. An earlier one shows only if loading fails.
 */
function useRegisterQuery(registerKey, today) {
  const { data, error, isFetched, refetch, dataUpdatedAt } = useQuery(
    getRegisterQuery(registerKey),
  );
  const { data: roster } = useQuery(getRosterQuery(registerKey.class_id));
  // A retry clears `error` while there is no data.
  const hasLoadFailed = useIsOffline() || Boolean(error) || (isFetched && !data);
  const { date } = registerKey;
  const canStartBlank =
    roster && (date === today || (hasLoadFailed && isDateEditable(date, today)));
  return {
    data: data ?? (canStartBlank ? buildBlankRegister(roster, date) : undefined),
    mayBeTakenAlready: hasLoadFailed && date < today && !data?.saved_at,
    error,
    refetch,
    dataUpdatedAt,
  };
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
  const { editMarks, editNote } = useRegisterDraft(registerKey, title);
  const [queuedItem] = useOutboxItems((item) => item.id === registerId);
  const savedMarks = query.data ? getSavedMarks(query.data, queuedItem) : [];
  const { clearReplacedMarks, ...markAllActions } = useMarkAllPresent({
    registerId,
    editMarks,
    getMarks: () => applyEdits(savedMarks, drafts.get(registerId)?.edits),
  });

  function discardEdits() {
    clearReplacedMarks();
    return autosaveDraft(drafts, registerId, null);
  }

  const save = useAction(async () => {
    const savedDraft = drafts.get(registerId);
    const { edits, baseMarks, isBaseUnknown } = savedDraft ?? {};
    await saveRegister({
      registerKey,
      title,
      register: query.data,
      edits,
      baseMarks,
      isBaseUnknown,
    });
    if (drafts.get(registerId) === savedDraft) await discardEdits();
  });

  return {
    id: registerId,
    query,
    savedMarks,
    queuedItem,
    mayBeTakenAlready: query.mayBeTakenAlready && savedMarks.length > 0 && !queuedItem,
    readOnlyReason: getReadOnlyReason(selection),
    editMarks,
    editNote,
    ...markAllActions,
    discardEdits,
    discardQueuedItem: () => discardItem(queuedItem),
    save,
  };
}
