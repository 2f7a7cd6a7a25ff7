import { DeleteButton } from "@/components/admin/DeleteButton";
import { FormScreen } from "@/components/admin/FormScreen";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { AppText } from "@/components/AppText";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { DateRangeFields } from "@/components/office/DateRangeFields";
import { ENDPOINTS } from "@/config/endpoints";
import { useStaffOptions } from "@/hooks/admin/useAdminOptions";
import { useResourceForm } from "@/hooks/admin/useResourceForm";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { coverSchema } from "@/rules/office";

const PATH = ENDPOINTS.admin.cover;

function StaffFields({ form }) {
  const fieldProps = { form, component: SelectField, options: useStaffOptions() };
  return (
    <>
      <FormField {...fieldProps} name="covers_staff_id" label="Teacher who is away" />
      <FormField
        {...fieldProps}
        name="staff_id"
        label="Substitute"
        hint="Someone new to the school needs an invitation from Staff first"
      />
    </>
  );
}

function CoverForm({ cover }) {
  const { today } = useSchoolTime();
  const { starts_on = today, ends_on = today } = cover ?? {};
  const form = useResourceForm({
    path: PATH,
    row: cover,
    schema: coverSchema,
    defaultValues: { ...(!cover && { covers_staff_id: null, staff_id: null }), starts_on, ends_on },
    toInput: (values) => ({ ...cover, ...values }),
    successMessage: "Cover saved",
  });

  return (
    <FormScreen
      form={form}
      title={cover?.staff_name ?? "New cover"}
      subtitle={cover && `Covering for ${cover.covers_staff_name}`}
      isTitleUserText={Boolean(cover)}
      after={
        cover && (
          <DeleteButton
            form={form}
            path={`${PATH}/${cover.id}`}
            verb={cover.starts_on > today ? "Remove" : "End"}
            name="this cover"
            successMessage="Cover ended"
            message={`From now on it gives ${cover.staff_name} no access to these classes. Any registers and posts of theirs are kept.`}
          />
        )
      }
    >
      {!cover && <StaffFields form={form} />}
      <DateRangeFields form={form} />
      <AppText variant="caption" color="muted">
        {
          "On these days the substitute has all of the teacher's classes and periods, under their own sign-in. They don't see the teacher's chats or drafts."
        }
      </AppText>
    </FormScreen>
  );
}

export function CoverFormScreen({ route: { params } }) {
  return (
    <ResourceLoader title="Cover" path={PATH} id={params?.id}>
      {(cover) => <CoverForm cover={cover} />}
    </ResourceLoader>
  );
}
