import { LinkCard } from "@/components/LinkCard";
import { useDrafts } from "@/hooks/useStoredRecords";

/** The class's drafts of `kind` that exist only on this device. */
export function LocalDrafts({ kind, classId, onOpen }) {
  const drafts = useDrafts((draft) => draft.kind === kind && draft.values.class_id === classId);
  return drafts.map((draft) => (
    <LinkCard
      key={draft.id}
      icon="create-outline"
      title={draft.values.title || "Untitled"}
      subtitle={draft.item ? "Unsaved changes on this device" : "Draft on this device"}
      onPress={() => onOpen(draft.id)}
    />
  ));
}
