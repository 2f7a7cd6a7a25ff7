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

export function TodayClassesCard({ classDays, nextClassDay, onOpenRegister }) {
  return (
    <Card title="Today's classes">
      <RowGroup>
        {classDays.map(({ id, label, title, detail, status, registerKey }) => (
          <ListRow
            key={id}
            leading={<Avatar classLabel={label} />}
            title={joinDetails(label.length > MAX_CLASS_LABEL_LENGTH && label, title)}
            titleVariant={status ? "strong" : "body"}
            subtitle={detail}
            badge={status && <Badge {...STATUS_BADGES[status]} />}
            onPress={() => onOpenRegister(registerKey)}
          />
        ))}
      </RowGroup>
      {nextClassDay && (
        <Button
          label={`Take attendance for ${nextClassDay.label}`}
          onPress={() => onOpenRegister(nextClassDay.registerKey)}
        />
      )}
    </Card>
  );
}
