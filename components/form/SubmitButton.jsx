import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";

/** Submits a useApiForm `form`, and shows any error that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <Notice message={form.errorMessage} />
      <Button isBusy={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
