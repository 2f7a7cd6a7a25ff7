import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { getWeekdayName } from "@/rules/schoolTime";

export function VacancyCard({ vacancy, onOpenClass, onOpenPeriod }) {
  return (
    <Card>
      <AppText variant="headline" color="plum" role="heading" aria-level={2}>
        {vacancy.label}
      </AppText>
      <RowGroup>
        {vacancy.needs_class_teacher && (
          <ListRow
            leading={<Avatar icon="person-outline" />}
            title="Class teacher"
            subtitle="Takes the day's attendance"
            onPress={onOpenClass}
          />
        )}
        {vacancy.periods.map((period) => (
          <ListRow
            key={period.id}
            leading={<Avatar icon="time-outline" />}
            title={period.subject}
            subtitle={`${getWeekdayName(period.weekday)}, period ${period.index}`}
            onPress={() => onOpenPeriod(period.id)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
