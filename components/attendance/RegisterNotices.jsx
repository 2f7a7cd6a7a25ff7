import { ConflictCard } from "@/components/attendance/ConflictCard";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useEditedRegister } from "@/hooks/attendance/useUnsavedMarks";

const CONFLICT_MESSAGE =
  "This register already has different marks. Choose the right ones, then save.";

export function RegisterNotices({ register }) {
  const { queuedItem, readOnlyReason, hasEdits, openConflicts } = useEditedRegister(register);
  return (
    <>
      {queuedItem && queuedItem.state !== "waiting" && (
        <Notice
          title="Not saved"
          message={queuedItem.state === "conflict" ? CONFLICT_MESSAGE : queuedItem.reason}
        >
          <Button
            label="Discard my marks"
            variant="secondary"
            isCompact
            onPress={register.discardQueuedItem}
          />
        </Notice>
      )}
      {openConflicts.length > 0 && (
        <ConflictCard
          conflicts={openConflicts}
          remoteSave={queuedItem.payload.remoteSave}
          onEditMarks={register.editMarks}
        />
      )}
      {register.mayBeTakenAlready && (
        <Notice
          tone="warning"
          title="This register may already be taken"
          message="Its saved marks couldn't be loaded. If you mark it now, you will be asked about any that differ."
        />
      )}
      {readOnlyReason !== queuedItem?.reason && (
        <Notice tone="info" message={readOnlyReason}>
          {hasEdits && (
            <Button
              label="Discard my unsaved changes"
              variant="secondary"
              isCompact
              onPress={register.discardEdits}
            />
          )}
        </Notice>
      )}
    </>
  );
}
