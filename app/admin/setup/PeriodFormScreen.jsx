import { DeleteButton } from "@/components/admin/DeleteButton";
import { FormScreen } from "@/components/admin/FormScreen";
import { PeriodOverlapNotice } from "@/components/admin/PeriodOverlapNotice";
import { ResourceLoader } from "@/components/admin/ResourceLoader";
import { TimeField } from "@/components/form/DateTimeFields";
import { FieldPair } from "@/components/form/FieldPair";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { ENDPOINTS } from "@/config/endpoints";
import { WEEKDAY_OPTIONS } from "@/constants/weekdays";
import { useStaffOptions } from "@/hooks/admin/useAdminOptions";
import { usePeriodList, useSchoolClass } from "@/hooks/admin/useAdminQueries";
import { useResourceForm } from "@/hooks/admin/useResourceForm";
import { periodSchema } from "@/rules/roster";
import { parseNumber } from "@/utils/formatText";

const PATH = ENDPOINTS.admin.periods;

function getNextIndex(periods, weekday) {
  const indexes = periods.filter((period) => period.weekday === weekday).map(({ index }) => index);
  return Math.max(0, ...indexes) + 1;
}

/** The period that `params` name, or else the day's next, with the times its number has on another day. */
function suggestPeriod(periods, params) {
  const weekday = Number(params.weekday ?? 1);
  const index = Number(params.index ?? getNextIndex(periods, weekday));
  const { starts = null, ends = null } = periods.find((period) => period.index === index) ?? {};
  return { weekday, index, starts, ends, subject: "", teacher_id: null };
}

function PeriodForm({ params, period }) {
  const staffOptions = useStaffOptions();
  const { data: schoolClass } = useSchoolClass(params.classId);
  const { data: periods = [] } = usePeriodList(params.classId);
  const { weekday, index, starts, ends, subject, teacher_id } =
    period ?? suggestPeriod(periods, params);
  const form = useResourceForm({
    path: PATH,
    row: period,
    schema: periodSchema,
    defaultValues: { subject, teacher_id, weekday, index: String(index), starts, ends },
    toInput: (values) => ({
      ...values,
      class_id: params.classId,
      index: parseNumber(values.index),
    }),
  });

  return (
    <FormScreen
      form={form}
      title={period ? "Edit period" : "New period"}
      subtitle={schoolClass?.label}
      after={
        period && (
          <DeleteButton
            form={form}
            path={`${PATH}/${period.id}`}
            name="this period"
            message="Attendance already taken for it is kept."
          />
        )
      }
    >
      <FormField form={form} name="subject" label="Subject" />
      <FormField
        form={form}
        name="teacher_id"
        label="Teacher"
        component={SelectField}
        options={[{ value: null, label: "Nobody yet" }, ...staffOptions]}
      />
      <FieldPair>
        <FormField
          form={form}
          name="weekday"
          label="Day"
          component={SelectField}
          options={WEEKDAY_OPTIONS}
        />
        <FormField form={form} name="index" label="Period number" inputMode="numeric" />
      </FieldPair>
      <FieldPair>
        <FormField form={form} name="starts" label="Starts" component={TimeField} />
        <FormField form={form} name="ends" label="Ends" component={TimeField} />
      </FieldPair>
      <PeriodOverlapNotice form={form} periodId={period?.id} />
    </FormScreen>
  );
}

export function PeriodFormScreen({ route: { params } }) {
  return (
    <ResourceLoader title="Edit period" path={PATH} id={params.id}>
      {(period) => <PeriodForm params={params} period={period} />}
    </ResourceLoader>
  );
}
