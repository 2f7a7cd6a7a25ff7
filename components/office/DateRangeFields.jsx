import { useController } from "react-hook-form";
import { DateField } from "@/components/form/DateTimeFields";
import { FieldPair } from "@/components/form/FieldPair";
import { FormField } from "@/components/form/FormField";

/** The starts_on and ends_on fields of `form`. A first day after the last day moves the last day too. */
export function DateRangeFields({ form }) {
  const { field: startField } = useController({ control: form.control, name: "starts_on" });

  function changeStart(date) {
    startField.onChange(date);
    if (date > form.getValues("ends_on")) form.setValue("ends_on", date);
  }

  return (
    <FieldPair minWidths={[190, 190]}>
      <FormField
        form={form}
        name="starts_on"
        label="First day"
        component={DateField}
        onChange={changeStart}
      />
      <FormField form={form} name="ends_on" label="Last day" component={DateField} />
    </FieldPair>
  );
}
