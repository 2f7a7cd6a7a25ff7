import { RegisterStatusLine } from "@/components/attendance/RegisterStatusLine";
import { TotalsRow } from "@/components/attendance/TotalsRow";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useEditedRegister } from "@/hooks/attendance/useUnsavedMarks";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { countTotals } from "@/rules/attendance";
import { formatDayAndTime } from "@/utils/formatDates";

function getSaveButtonProps(
  { query, marks, queuedItem, hasEdits, openConflicts },
  isOffline,
  schoolTime,
) {
  const unmarkedCount = marks.filter((mark) => !mark.status).length;
  if (unmarkedCount > 0) return { label: `Save (${unmarkedCount} still to mark)`, disabled: true };
  if (hasEdits || (queuedItem && queuedItem.state !== "waiting"))
    return { label: "Save", disabled: openConflicts.length > 0 };
  if (!queuedItem)
    return {
      label: `Saved ${formatDayAndTime(query.data.saved_at, schoolTime)}`,
      icon: "checkmark",
      disabled: true,
    };
  return isOffline
    ? { label: "Waiting to send", icon: "time-outline", disabled: true }
    : { label: "Saving", isBusy: true };
}

export function RegisterFooter({ register }) {
  const isOffline = useIsOffline();
  const schoolTime = useSchoolTime();
  const editedRegister = useEditedRegister(register);
  const { marks, hasEdits, mayBeTakenAlready, readOnlyReason, save } = editedRegister;
  return (
    <>
      {!readOnlyReason && <RegisterStatusLine register={editedRegister} />}
      {(hasEdits || !mayBeTakenAlready) && <TotalsRow totals={countTotals(marks)} />}
      <Notice message={save.errorMessage} />
      {!readOnlyReason && (
        <Button
          isBusy={save.isPending}
          onPress={save.run}
          {...getSaveButtonProps(editedRegister, isOffline, schoolTime)}
        />
      )}
    </>
  );
}
