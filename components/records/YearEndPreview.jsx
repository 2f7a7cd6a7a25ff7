import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { formatFullDate } from "@/components/records/formatRecords";
import { RowGroup } from "@/components/RowGroup";
import { formatCount, joinDetails } from "@/utils/formatText";

function NewClassRow({ newClass }) {
  const { label, source_labels: sourceLabels, class_teacher_name: teacherName } = newClass;
  return (
    <ListRow
      leading={<Avatar classLabel={label} />}
      title={`${sourceLabels.join(" and ")} ${sourceLabels.length > 1 ? "merge into" : "becomes"} ${label}`}
      subtitle={joinDetails(formatCount(newClass.student_count, "student"), teacherName)}
      badge={!teacherName && <Badge label="No teacher" tone="warning" />}
    />
  );
}

function NameListCard({ title, names, explanation }) {
  if (names.length === 0) return null;
  return (
    <Card title={title}>
      <AppText>{names.join(", ")}</AppText>
      <AppText variant="caption" color="muted">
        {explanation}
      </AppText>
    </Card>
  );
}

export function YearEndPreview({ plan }) {
  return (
    <>
      <Notice
        tone="info"
        title="Nothing has changed yet"
        message={`The year's last day is ${formatFullDate(plan.last_day)}. Students are in their new classes from ${formatFullDate(plan.first_day)}.`}
      />
      {plan.new_classes.length > 0 && (
        <Card title="New classes">
          <RowGroup>
            {plan.new_classes.map((newClass) => (
              <NewClassRow key={newClass.label} newClass={newClass} />
            ))}
          </RowGroup>
        </Card>
      )}
      <NameListCard
        title={formatCount(plan.leavers.length, "leaver")}
        names={plan.leavers.map((leaver) => leaver.full_name)}
        explanation="Their families' access ends. Their records are kept under Leavers."
      />
      <NameListCard
        title="To be archived"
        names={plan.archived_classes.map(({ label }) => label)}
        explanation="Teachers lose these classes at once, so check that their registers are in. Admins can still read them."
      />
      <NameListCard
        title="Unchanged"
        names={plan.kept_classes.map(({ label }) => label)}
        explanation="These keep their students, teachers and posts."
      />
    </>
  );
}
