import { Button, ButtonHint } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useDeleteAction } from "@/hooks/useDeleteAction";

/**
 * Asks "`verb` `name`?" with `message`, deletes the admin resource at `path` and leaves the screen,
 * unless `onDeleted` does. `form` is the screen's useResourceForm, whose changes are then dropped
 * without a question. A `disabledReason` disables the button and is shown under it.
 */
export function DeleteButton({
  form,
  path,
  name,
  message,
  verb = "Delete",
  successMessage = "Deleted",
  disabledReason,
  onDeleted,
}) {
  const deletion = useDeleteAction({
    path,
    topics: ["roster"],
    confirmation: { title: `${verb} ${name}?`, message, confirmLabel: verb },
    successMessage,
    onDeleted() {
      form?.allowLeaving();
      onDeleted?.();
    },
  });
  return (
    <>
      <Notice message={deletion.errorMessage} />
      <Button
        label={`${verb} ${name}`}
        variant="danger"
        disabled={Boolean(disabledReason)}
        isBusy={deletion.isPending}
        onPress={deletion.run}
      />
      <ButtonHint text={disabledReason} />
    </>
  );
}
