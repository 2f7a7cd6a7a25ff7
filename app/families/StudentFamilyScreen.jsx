import { GuardiansCard } from "@/components/families/GuardiansCard";
import { ListIntro } from "@/components/families/ListIntro";
import { RecentAttendanceCard } from "@/components/families/RecentAttendanceCard";
import { RecentEntryRow } from "@/components/families/RecentEntryRow";
import { Screen } from "@/components/layout/Screen";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useStudentFamily } from "@/hooks/families/useFamilyQueries";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { INVOLVEMENT_DAY_COUNT } from "@/rules/families";

export function StudentFamilyScreen({ route, navigation }) {
  const query = useStudentFamily(route.params.studentId);
  const { today } = useSchoolTime();
  const student = query.data;
  const entries = student?.entries ?? [];
  const seenCount = entries.filter((entry) => entry.seen_at).length;

  const header = student && (
    <>
      <GuardiansCard
        guardians={student.guardians}
        entryCount={entries.length}
        onChat={(guardianId) => navigation.navigate("Thread", { guardianId })}
      />
      <RecentAttendanceCard days={student.attendance} today={today} />
      {entries.length > 0 && (
        <ListIntro
          title="Involvement"
          summary={`${seenCount} of ${entries.length} seen at home in the last ${INVOLVEMENT_DAY_COUNT} days`}
        />
      )}
    </>
  );

  return (
    <Screen
      title={student?.full_name ?? "Family"}
      isTitleUserText={Boolean(student)}
      subtitle={student?.class_label}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryList
        query={query}
        items={entries}
        isGrouped
        bottomPadding={24}
        header={header}
        empty={
          <StatusMessage
            icon="book-outline"
            message={`No homework or notes for this child in the last ${INVOLVEMENT_DAY_COUNT} days.`}
          />
        }
        renderItem={(entry) => (
          <RecentEntryRow
            entry={entry}
            today={today}
            onPress={() => navigation.navigate("EntryDetail", { entryId: entry.id })}
          />
        )}
      />
    </Screen>
  );
}
