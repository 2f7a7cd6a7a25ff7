import { useWatch } from "react-hook-form";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DateField } from "@/components/form/DateTimeFields";
import { FieldPair } from "@/components/form/FieldPair";
import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { Row } from "@/components/layout/Row";
import { Notice } from "@/components/Notice";
import { getNameField, getOutcomeField } from "@/hooks/records/useYearEnd";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatFullDate } from "@/rules/schoolTime";
import { formatCount } from "@/utils/formatText";

const STAFFING_OPTIONS = [
  {
    value: "same_name",
    label: "Stay with the class name",
    description: "Next year's 5B gets those of this year's 5B",
  },
  {
    value: "same_students",
    label: "Move up with the students",
    description: "A new class gets those of the class it came from",
  },
  { value: "none", label: "Start afresh", description: "You link teachers and add periods later" },
];

const OUTCOME_OPTIONS = [
  { value: "move", label: "Move up", description: "Classes given the same new name are merged" },
  { value: "leave", label: "Leave", description: "The students leave the school" },
  {
    value: "keep",
    label: "Stay",
    description: "For a class already set up for next year. It isn't archived.",
  },
];

function ClassMappingCard({ form, schoolClass: { id, label, student_count: studentCount } }) {
  const outcome = useWatch({ control: form.control, name: getOutcomeField(id) });
  return (
    <Card>
      <Row isSpread>
        <AppText variant="headline" color="plum" role="heading" aria-level={2}>
          {label}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatCount(studentCount, "student")}
        </AppText>
      </Row>
      <FieldPair>
        <FormField
          form={form}
          name={getOutcomeField(id)}
          label={`Students of ${label}`}
          component={SelectField}
          options={OUTCOME_OPTIONS}
        />
        {outcome === "move" && (
          <FormField
            form={form}
            name={getNameField(id)}
            label={`${label} becomes`}
            autoCorrect={false}
          />
        )}
      </FieldPair>
    </Card>
  );
}

export function YearEndFields({ form, schoolYear }) {
  const { today } = useSchoolTime();
  const { classes, previous_year_end_on: previousYearEndOn } = schoolYear;
  return (
    <>
      <Notice
        tone="info"
        message={
          previousYearEndOn && `Classes were last moved up on ${formatFullDate(previousYearEndOn)}.`
        }
      />
      <Card>
        <FormField
          form={form}
          name="last_day"
          label="Last day of the year"
          hint="Today or earlier. The new classes begin the day after."
          component={DateField}
          max={today}
        />
        <FormField
          form={form}
          name="staffing"
          label="Teachers and timetables"
          component={SelectField}
          options={STAFFING_OPTIONS}
        />
      </Card>
      {classes.map((schoolClass) => (
        <ClassMappingCard key={schoolClass.id} form={form} schoolClass={schoolClass} />
      ))}
    </>
  );
}
