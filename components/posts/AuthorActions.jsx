import { IconButton } from "@/components/IconButton";

/** `deletion` comes from useDeleteAction. */
export function AuthorActions({ deletion, onEdit }) {
  return (
    <>
      {onEdit && <IconButton icon="create-outline" label="Edit" onPress={onEdit} />}
      <IconButton
        icon="trash-outline"
        label="Delete"
        isBusy={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );
}
