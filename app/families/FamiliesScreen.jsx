import { useNavigation } from "@react-navigation/native";
import { FamilyRow } from "@/components/families/FamilyRow";
import { ReachSummary } from "@/components/families/ReachSummary";
import { WeeklyShareCard } from "@/components/families/WeeklyShareCard";
import { ClassScope } from "@/components/layout/ClassScope";
import { Screen } from "@/components/layout/Screen";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useClassFamilies } from "@/hooks/families/useFamilyQueries";

function ClassFamilies({ assignedClass, screenProps }) {
  const navigation = useNavigation();
  const query = useClassFamilies(assignedClass.id);
  const students = query.data?.students ?? [];

  return (
    <Screen {...screenProps} updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        items={students}
        isGrouped
        bottomPadding={24}
        header={
          students.length > 0 && (
            <>
              <WeeklyShareCard weeks={query.data.weeks} />
              <ReachSummary families={students} />
            </>
          )
        }
        empty={
          <StatusMessage
            icon="people-outline"
            message={`${assignedClass.label} has no students yet. Your school admin can add them.`}
          />
        }
        renderItem={(student) => (
          <FamilyRow
            family={student}
            onPress={() => navigation.navigate("StudentFamily", { studentId: student.id })}
          />
        )}
      />
    </Screen>
  );
}

export function FamiliesScreen() {
  return <ClassScope title="Families" leading="back" component={ClassFamilies} />;
}
