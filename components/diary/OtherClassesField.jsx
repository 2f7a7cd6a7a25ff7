import { useWatch } from "react-hook-form";
import { ChipsField } from "@/components/form/ChipsField";
import { FormField } from "@/components/form/FormField";

export function OtherClassesField({ form, classes }) {
  const classId = useWatch({ control: form.control, name: "class_id" });
  const options = classes
    .filter(({ id }) => id !== classId)
    .map(({ id, label }) => ({ value: id, label }));
  if (options.length === 0) return null;
  return (
    <FormField
      form={form}
      name="other_class_ids"
      label="Also publish to"
      component={ChipsField}
      options={options}
    />
  );
}
