import { Screen } from "@/components/layout/Screen";
import { QueryList } from "@/components/QueryList";
import { VacancyCard } from "@/components/records/VacancyCard";
import { StatusMessage } from "@/components/StatusMessage";
import { ENDPOINTS } from "@/config/endpoints";
import { useRecord } from "@/hooks/records/useRecordQueries";
import { formatCount, joinDetails } from "@/utils/formatText";

function summarizeVacancies(vacancies) {
  const classCount = vacancies.filter((vacancy) => vacancy.needs_class_teacher).length;
  const periodCount = vacancies.flatMap((vacancy) => vacancy.periods).length;
  return joinDetails(
    classCount > 0 && formatCount(classCount, "class", "classes"),
    periodCount > 0 && formatCount(periodCount, "period"),
  );
}

export function VacanciesScreen({ navigation }) {
  const query = useRecord(ENDPOINTS.admin.vacancies);
  const vacancies = query.data?.items ?? [];
  return (
    <Screen
      title="Needs a teacher"
      subtitle={summarizeVacancies(vacancies)}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryList
        query={query}
        items={vacancies}
        bottomPadding={24}
        empty={
          <StatusMessage icon="checkmark-done" message="Every class and period has a teacher." />
        }
        renderItem={(vacancy) => (
          <VacancyCard
            vacancy={vacancy}
            onOpenClass={() => navigation.navigate("AdminClassForm", { id: vacancy.id })}
            onOpenPeriod={(id) =>
              navigation.navigate("AdminPeriodForm", { classId: vacancy.id, id })
            }
          />
        )}
      />
    </Screen>
  );
}
