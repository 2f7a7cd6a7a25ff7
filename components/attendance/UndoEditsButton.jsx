import { Button } from "@/components/Button";
import { useDraft } from "@/hooks/useStoredRecords";

export function UndoEditsButton({ register }) {
  if (!useDraft(register.id)) return null;
  return (
    <Button label="Undo unsaved changes" variant="text" isCompact onPress={register.discardEdits} />
  );
}
