import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { formatCount, joinDetails } from "@/utils/formatText";

export function SetupChecklist({ steps, counts, onOpen }) {
  return (
    <Card title={steps.every((step) => step.isDone) ? "Your school is set up" : "Getting started"}>
      <AppText variant="caption" color="muted">
        {joinDetails(
          formatCount(counts.classes, "class", "classes"),
          formatCount(counts.students, "student"),
          formatCount(counts.guardians, "guardian"),
          `${counts.staff} staff`,
        )}
      </AppText>
      <RowGroup>
        {steps.map(({ label, screen, isDone }) => (
          <ListRow
            key={label}
            aria-label={`${label}, ${isDone ? "done" : "to do"}`}
            leading={
              <Icon
                name={isDone ? "checkmark-circle" : "ellipse-outline"}
                size={24}
                color={isDone ? "success" : "muted"}
              />
            }
            title={label}
            titleVariant={isDone ? "body" : "strong"}
            onPress={() => onOpen(screen)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
