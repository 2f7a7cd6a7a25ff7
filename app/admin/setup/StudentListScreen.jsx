import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useClassList, useStudentList } from "@/hooks/admin/useAdminQueries";
import { useSearch } from "@/hooks/useSearch";
import { describeMembership } from "@/rules/roster";
import { capitalize, joinDetails } from "@/utils/formatText";

export function StudentListScreen({ route, navigation }) {
  const classId = route.params?.classId;
  const search = useSearch();
  const query = useStudentList(classId, search.term);
  const schoolClass = useClassList().data?.find(({ id }) => id === classId);
  const addStudent = () => navigation.navigate("AdminStudentForm", { classId });

  return (
    <Screen
      title="Students"
      subtitle={schoolClass?.label}
      updatedAt={query.dataUpdatedAt}
      addAction={{ label: "New student", onPress: addStudent }}
    >
      <QueryList
        query={query}
        search={search}
        isGrouped
        empty={
          <StatusMessage
            icon="people-outline"
            message="No students yet."
            actionLabel="Add the first student"
            onAction={addStudent}
          />
        }
        renderItem={(student) => (
          <ListRow
            leading={<Avatar name={student.full_name} />}
            title={student.full_name}
            subtitle={joinDetails(
              capitalize(describeMembership(student)),
              student.active && `No.\u00A0${student.roll_no}`,
            )}
            badge={
              student.active &&
              student.guardian_count === 0 && <Badge label="No guardian" tone="warning" />
            }
            onPress={() => navigation.navigate("AdminStudent", { studentId: student.id })}
          />
        )}
      />
    </Screen>
  );
}
