import { useFormState } from "react-hook-form";
import * as v from "valibot";
import { ConfirmContent } from "@/components/dialog/ConfirmContent";
import { useBackdropLock } from "@/components/dialog/Dialog";
import { FormField } from "@/components/form/FormField";
import { useApiForm } from "@/hooks/useApiForm";

/** Closes with the text as parsed by `schema`. */
export function PromptContent({
  label,
  schema,
  maxLength,
  initialText = "",
  onClose,
  ...confirmProps
}) {
  const form = useApiForm({
    schema: v.object({ text: schema }),
    defaultValues: { text: initialText },
    onSubmit: ({ text }) => onClose(text),
  });
  const { isDirty } = useFormState({ control: form.control });
  useBackdropLock(isDirty);

  return (
    <ConfirmContent {...confirmProps} onClose={onClose} onConfirm={form.submit}>
      <FormField
        form={form}
        name="text"
        label={label}
        maxLength={maxLength}
        autoFocus
        onSubmit={form.submit}
      />
    </ConfirmContent>
  );
}
