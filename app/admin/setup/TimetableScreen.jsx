import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { ENDPOINTS } from "@/config/endpoints";
import { WEEKDAY_OPTIONS } from "@/constants/weekdays";
import { useApiQuery, useListQuery } from "@/hooks/useApiQuery";
import { joinDetails } from "@/utils/formatText";

function WeekdayCard({ name, periods, onAdd, onOpen }) {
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

export function TimetableScreen({ route, navigation }) {
  const { classId } = route.params;
  const query = useListQuery(ENDPOINTS.admin.periods, { params: { class_id: classId } });
  const { data: schoolClass } = useApiQuery(`${ENDPOINTS.admin.classes}/${classId}`);
  const { data: school } = useApiQuery(ENDPOINTS.admin.school);

  function renderWeekday({ value: weekday, label }) {
    const periods = query.data.filter((period) => period.weekday === weekday);
    if (periods.length === 0 && school && !school.school_days.includes(weekday)) return null;
    return (
      <WeekdayCard
        key={weekday}
        name={label}
        periods={periods}
        onAdd={() => navigation.navigate("AdminPeriodForm", { classId, weekday })}
        onOpen={(id) => navigation.navigate("AdminPeriodForm", { classId, id })}
      />
    );
  }

  return (
    <Screen title="Timetable" subtitle={schoolClass?.label} updatedAt={query.dataUpdatedAt}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>{() => WEEKDAY_OPTIONS.map(renderWeekday)}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
