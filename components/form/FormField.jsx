import { useController } from "react-hook-form";
import { TextField } from "@/components/form/TextField";

const ignoreChange = () => {};

/** Binds field `name` of a useApiForm `form` to a `component` that takes value, onChange and error. */
export function FormField({ form, name, component: Field = TextField, ...fieldProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Field
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChange={form.isLocked ? ignoreChange : onChange}
      {...fieldProps}
    />
  );
}
