import { ClassTeachersCard } from "@/components/admin/ClassTeachersCard";
import { DeleteButton } from "@/components/admin/DeleteButton";
import { describeClassSize } from "@/components/admin/describeClassSize";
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
      updatedAt={query.dataUpdatedAt}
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
          {(schoolClass) => (
            <>
              <LinkCard
                icon="people-outline"
                title="Students"
                subtitle={describeClassSize(schoolClass)}
                onPress={() => navigation.navigate("AdminStudents", { classId })}
              />
              <LinkCard
                icon="calendar-outline"
                title="Timetable"
                subtitle={
                  schoolClass.vacant_period_count > 0
                    ? `${formatCount(schoolClass.vacant_period_count, "period")} without a teacher`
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
                  schoolClass.student_count + schoolClass.joiner_count > 0 &&
                  `${schoolClass.label} still has students. Move or remove them first.`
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
