import { DeleteButton } from "@/components/admin/DeleteButton";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { LinkCard } from "@/components/LinkCard";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { ENDPOINTS } from "@/config/endpoints";
import { useSchoolClass } from "@/hooks/admin/useAdminQueries";
import { useListQuery } from "@/hooks/useApiQuery";
import { formatCount } from "@/utils/formatText";

function TeachersCard({ classId, onOpen }) {
  const query = useListQuery(ENDPOINTS.admin.assignments, { params: { class_id: classId } });
  return (
    <QueryView query={query}>
      {(assignments) => (
        <Card title="Teachers">
          <RowGroup>
            {assignments
              .filter((assignment) => !assignment.covers_staff_id)
              .map(({ id, staff_name: name, role }) => (
                <ListRow
                  key={id}
                  leading={<Avatar name={name} />}
                  title={name}
                  subtitle={role === "class" ? "Class teacher" : "Subject teacher"}
                  onPress={() => onOpen(id)}
                />
              ))}
          </RowGroup>
          <Button label="Link a teacher" icon="add" variant="secondary" onPress={onOpen} />
        </Card>
      )}
    </QueryView>
  );
}

export function ClassOverviewScreen({ route, navigation }) {
  const { classId } = route.params;
  const query = useSchoolClass(classId);

  return (
    <Screen
      title={query.data?.label ?? "Class"}
      isTitleUserText
      actions={
        query.data && (
          <IconButton
            icon="create-outline"
            label="Edit class"
            onPress={() => navigation.navigate("AdminClassForm", { id: classId })}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ label, student_count: studentCount, vacant_period_count: vacantCount }) => (
            <>
              <LinkCard
                icon="people-outline"
                title="Students"
                subtitle={formatCount(studentCount, "student")}
                onPress={() => navigation.navigate("AdminStudents", { classId })}
              />
              <LinkCard
                icon="calendar-outline"
                title="Timetable"
                subtitle={
                  vacantCount > 0
                    ? `${formatCount(vacantCount, "period")} without a teacher`
                    : "The week's periods"
                }
                onPress={() => navigation.navigate("AdminTimetable", { classId })}
              />
              <TeachersCard
                classId={classId}
                onOpen={(id) => navigation.navigate("AdminAssignmentForm", { classId, id })}
              />
              <DeleteButton
                path={`${ENDPOINTS.admin.classes}/${classId}`}
                name="this class"
                disabledReason={
                  studentCount > 0 && `${label} still has students. Move or remove them first.`
                }
                message="If it has a diary or past attendance, it is archived and stays readable."
              />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
