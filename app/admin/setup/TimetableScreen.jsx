import { TimetableGrid } from "@/components/admin/TimetableGrid";
import { WeekdayCard } from "@/components/admin/WeekdayCard";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryView } from "@/components/QueryView";
import { useTimetable } from "@/hooks/admin/useTimetable";
import { useIsWide } from "@/hooks/useIsWide";

export function TimetableScreen({ route }) {
  const { query, classLabel, days, addPeriod, openPeriod } = useTimetable(route.params.classId);
  const isWide = useIsWide();

  function renderWeek() {
    if (isWide) return <TimetableGrid days={days} onAdd={addPeriod} onOpen={openPeriod} />;
    return days.map(({ weekday, name, periods }) => (
      <WeekdayCard
        key={weekday}
        name={name}
        periods={periods}
        onAdd={() => addPeriod({ weekday })}
        onOpen={openPeriod}
      />
    ));
  }

  return (
    <Screen title="Timetable" subtitle={classLabel} updatedAt={query.dataUpdatedAt}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>{renderWeek}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
