import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useAction } from "@/hooks/useAction";
import { validateInput } from "@/rules/validation";
import { UserError } from "@/services/errors";

/**
 * A form checked by the same `schema` as the server. Errors from either side show at their field;
 * the rest become `errorMessage`.
 *
 * `submit(...args)` calls `onSubmit(input, values, ...args)`, where `input` is the parsed result of
 * `toInput(values, ...args)`. `fieldAliases` maps an input's field to the form field that shows its error.
 */
export function useApiForm({
  schema,
  defaultValues,
  toInput = (values) => values,
  fieldAliases = {},
  onSubmit,
}) {
  const { control, getValues, setValue, reset, setError, clearErrors, setFocus, subscribe } =
    useForm({ defaultValues });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === "change" && clearErrors(name),
      }),
    [subscribe, clearErrors],
  );

  function showFieldErrors(fields) {
    const errors = Object.entries(fields).map(([field, message]) => ({
      name: fieldAliases[field] ?? field,
      message,
    }));
    const formErrors = errors.filter(({ name }) => name in defaultValues);
    for (const { name, message } of formErrors) setError(name, { message });
    if (formErrors.length === 0) throw new UserError(errors[0].message);
    setFocus(formErrors[0].name);
  }

  const { run, isPending, errorMessage } = useAction(async (...args) => {
    clearErrors();
    const values = getValues();
    const { value: input, fields } = validateInput(schema, toInput(values, ...args));
    if (fields) return showFieldErrors(fields);
    try {
      await onSubmit(input, values, ...args);
    } catch (error) {
      if (!error.details?.fields) throw error;
      showFieldErrors(error.details.fields);
    }
  });

  return {
    control,
    getValues,
    setValue,
    setFocus,
    reset,
    subscribe,
    submit: run,
    isSubmitting: isPending,
    errorMessage,
  };
}
