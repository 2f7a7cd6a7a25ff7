import { AppText } from "@/components/AppText";
import { Avatar, MAX_CLASS_LABEL_LENGTH } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { joinDetails } from "@/utils/formatText";

const STATUS_BADGES = {
  done: { label: "Done", tone: "success", icon: "checkmark" },
  partial: { label: "Partial", tone: "warning", icon: "contrast" },
  not_taken: { label: "Not taken", tone: "danger", icon: "ellipse-outline" },
  waiting: { label: "Waiting", tone: "warning", icon: "time-outline" },
  not_saved: { label: "Not saved", tone: "danger", icon: "alert-circle" },
};

/** One line for each reason, such as "No period today: 3A, 3B". */
function describeIdleClasses(idleDays) {
  const reasons = new Set(idleDays.map(({ title }) => title));
  return [...reasons].map((reason) => {
    const labels = idleDays.filter(({ title }) => title === reason).map(({ label }) => label);
    return `${reason}: ${labels.join(", ")}`;
  });
}

export function TodayClassesCard({ classDays, nextClassDay, onOpenRegister }) {
  const idleDays = classDays.filter(({ status }) => status === null);
  const collapsedDays = idleDays.length > 1 ? idleDays : [];
  const listedDays = classDays.filter((classDay) => !collapsedDays.includes(classDay));

  return (
    <Card title="Today's classes">
      <RowGroup>
        {listedDays.map(({ id, label, title, detail, status, hasUnsavedChanges, registerKey }) => (
          <ListRow
            key={id}
            leading={<Avatar classLabel={label} />}
            title={joinDetails(label.length > MAX_CLASS_LABEL_LENGTH && label, title)}
            titleVariant={status ? "strong" : "body"}
            subtitle={detail}
            badge={status && <Badge {...STATUS_BADGES[status]} />}
            onPress={() => onOpenRegister(registerKey)}
          >
            {hasUnsavedChanges && (
              <AppText variant="caption" color="danger">
                Changes not saved
              </AppText>
            )}
          </ListRow>
        ))}
      </RowGroup>
      {nextClassDay && (
        <Button
          label={`Take attendance for ${nextClassDay.label}`}
          onPress={() => onOpenRegister(nextClassDay.registerKey)}
        />
      )}
      {describeIdleClasses(collapsedDays).map((line) => (
        <AppText key={line} variant="caption" color="muted">
          {line}
        </AppText>
      ))}
    </Card>
  );
}
