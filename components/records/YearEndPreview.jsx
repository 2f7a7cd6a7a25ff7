import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { formatFullDate } from "@/rules/schoolTime";
import { formatCount, joinDetails } from "@/utils/formatText";

const NAME_COLUMN_WIDTH = 124;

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

function NameColumns({ names }) {
  const width = NAME_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.names}>
      {names.map((name, index) => (
        <AppText key={index} variant="caption" style={{ width }}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

function LeavingClassesCard({ classes }) {
  const [areNamesShown, setAreNamesShown] = useState(false);
  const toggleButton = (
    <Button
      label={areNamesShown ? "Hide names" : "Show names"}
      variant="text"
      isCompact
      onPress={() => setAreNamesShown(!areNamesShown)}
    />
  );
  return (
    <Card title="Leaving" action={toggleButton}>
      <RowGroup>
        {classes.map(({ id, label, leaver_names: names }) => (
          <View key={id}>
            <ListRow
              leading={<Avatar classLabel={label} />}
              title={`${formatCount(names.length, "student")} of ${label}`}
            />
            {areNamesShown && <NameColumns names={names} />}
          </View>
        ))}
      </RowGroup>
      <AppText variant="caption" color="muted">
        After the last day their families lose access, and their records are listed under Leavers.
      </AppText>
    </Card>
  );
}

function ClassListCard({ title, classes, explanation }) {
  if (classes.length === 0) return null;
  return (
    <Card title={title}>
      <AppText>{classes.map(({ label }) => label).join(", ")}</AppText>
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
      {plan.leaving_classes.length > 0 && <LeavingClassesCard classes={plan.leaving_classes} />}
      <ClassListCard
        title="To be archived"
        classes={plan.archived_classes}
        explanation="Teachers lose these classes at once, so check that their registers are in. Families lose their posts after the last day. Admins can still read them."
      />
      <ClassListCard
        title="Unchanged"
        classes={plan.kept_classes}
        explanation="These keep their students, teachers and posts."
      />
    </>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, rowGap: 4, paddingBottom: 12 },
});
