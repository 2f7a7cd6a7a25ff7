import { Badge } from "@/components/Badge";
import { ListIntro } from "@/components/families/ListIntro";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { SchoolDaysCard } from "@/components/office/SchoolDaysCard";
import { QueryList } from "@/components/QueryList";
import { QueryView } from "@/components/QueryView";
import { StatusMessage } from "@/components/StatusMessage";
import { useClosureList } from "@/hooks/admin/useAdminQueries";
import { useSchool } from "@/hooks/admin/useSchool";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatDayRange } from "@/utils/formatDates";

export function CalendarScreen({ navigation }) {
  const { schoolQuery } = useSchool();
  const closuresQuery = useClosureList();
  const { today } = useSchoolTime();
  const addClosure = () => navigation.navigate("AdminClosureForm");

  return (
    <Screen
      title="School days"
      updatedAt={closuresQuery.dataUpdatedAt}
      addAction={{ label: "Add closed days", onPress: addClosure }}
    >
      <QueryList
        query={closuresQuery}
        isGrouped
        header={
          <>
            <QueryView query={schoolQuery}>
              {({ school_days: schoolDays }) => (
                <SchoolDaysCard key={schoolDays.join()} schoolDays={schoolDays} />
              )}
            </QueryView>
            <ListIntro title="Closed days" summary="Holidays and training days" />
          </>
        }
        empty={
          <StatusMessage
            icon="sunny-outline"
            message="No closed days yet."
            actionLabel="Add the first"
            onAction={addClosure}
          />
        }
        renderItem={(closure) => (
          <ListRow
            title={closure.name}
            subtitle={formatDayRange(closure, today)}
            badge={closure.ends_on < today && <Badge label="Past" />}
            onPress={() => navigation.navigate("AdminClosureForm", { id: closure.id })}
          />
        )}
      />
    </Screen>
  );
}
