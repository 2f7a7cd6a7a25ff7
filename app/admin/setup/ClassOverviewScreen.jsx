import { ClassTeachersCard } from "@/components/admin/ClassTeachersCard";
import { DeleteButton } from "@/components/admin/DeleteButton";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { LinkCard } from "@/components/LinkCard";
import { QueryView } from "@/components/QueryView";
import { ENDPOINTS } from "@/config/endpoints";
import { useSchoolClass } from "@/hooks/admin/useAdminQueries";
import { formatCount } from "@/utils/formatText";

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
              <ClassTeachersCard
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
