import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useDeleteAction } from "@/hooks/useDeleteAction";

/**
 * Asks "`verb` `name`?" with `message`, deletes the admin resource at `path` and leaves the screen,
 * unless `onDeleted` does.
 */
export function DeleteButton({
  path,
  name,
  message,
  verb = "Delete",
  successMessage = "Deleted",
  onDeleted,
}) {
  const deletion = useDeleteAction({
    path,
    topics: ["roster"],
    confirmation: { title: `${verb} ${name}?`, message, confirmLabel: verb },
    successMessage,
    onDeleted,
  });
  return (
    <>
      <Notice message={deletion.errorMessage} />
      <Button
        label={`${verb} ${name}`}
        variant="danger"
        isBusy={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );
}
