import { DeleteButton } from "@/components/admin/DeleteButton";
import { FormScreen } from "@/components/admin/FormScreen";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { FormField } from "@/components/form/FormField";
import { DateRangeFields } from "@/components/office/DateRangeFields";
import { ENDPOINTS } from "@/config/endpoints";
import { useResourceForm } from "@/hooks/admin/useResourceForm";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { closureSchema } from "@/rules/office";

const PATH = ENDPOINTS.admin.closedDays;

function ClosureForm({ closure }) {
  const { today } = useSchoolTime();
  const { name = "", starts_on = today, ends_on = today } = closure ?? {};
  const form = useResourceForm({
    path: PATH,
    row: closure,
    schema: closureSchema,
    defaultValues: { name, starts_on, ends_on },
  });

  return (
    <FormScreen
      form={form}
      title="Closed days"
      after={
        closure && (
          <DeleteButton
            form={form}
            path={`${PATH}/${closure.id}`}
            name="these closed days"
            message="Teachers will be asked for registers on these dates."
          />
        )
      }
    >
      <FormField form={form} name="name" label="Name" hint="Such as Half term or Training day" />
      <DateRangeFields form={form} />
    </FormScreen>
  );
}

export function ClosureFormScreen({ route: { params } }) {
  return (
    <ResourceLoader title="Closed days" path={PATH} id={params?.id}>
      {(closure) => <ClosureForm closure={closure} />}
    </ResourceLoader>
  );
}
