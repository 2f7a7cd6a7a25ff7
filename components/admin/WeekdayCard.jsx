import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { joinDetails } from "@/utils/formatText";

export function WeekdayCard({ name, periods, onAdd, onOpen }) {
  return (
    <Card
      title={name}
      action={
        <Button
          label="Add period"
          aria-label={`Add period on ${name}`}
          variant="text"
          isCompact
          onPress={onAdd}
        />
      }
    >
      {periods.length === 0 ? (
        <AppText color="muted">No periods</AppText>
      ) : (
        <RowGroup>
          {periods.map((period) => (
            <ListRow
              key={period.id}
              leading={<Avatar classLabel={`P${period.index}`} />}
              title={period.subject}
              subtitle={joinDetails(`${period.starts}–${period.ends}`, period.teacher_name)}
              badge={!period.teacher_id && <Badge label="Needs a teacher" tone="warning" />}
              onPress={() => onOpen(period.id)}
            />
          ))}
        </RowGroup>
      )}
    </Card>
  );
}
