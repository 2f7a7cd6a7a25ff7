import { DeleteButton } from "@/components/admin/DeleteButton";
import { StudentGuardiansCard } from "@/components/admin/StudentGuardiansCard";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { SafeguardingCard } from "@/components/records/SafeguardingCard";
import { RowGroup } from "@/components/RowGroup";
import { ENDPOINTS } from "@/config/endpoints";
import { useStudent } from "@/hooks/admin/useAdminQueries";
import { describeMembership } from "@/rules/roster";
import { capitalize, joinDetails } from "@/utils/formatText";

export function StudentOverviewScreen({ route, navigation }) {
  const { studentId } = route.params;
  const query = useStudent(studentId);

  return (
    <Screen
      title={query.data?.full_name ?? "Student"}
      isTitleUserText
      updatedAt={query.dataUpdatedAt}
      actions={
        query.data && (
          <IconButton
            icon="create-outline"
            label="Edit student"
            onPress={() => navigation.navigate("AdminStudentForm", { id: studentId })}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {(student) => (
            <>
              <Card title="Class">
                <RowGroup>
                  <ListRow
                    title={capitalize(describeMembership(student))}
                    subtitle={joinDetails(
                      `Roll number ${student.roll_no}`,
                      student.external_id && `ID ${student.external_id}`,
                    )}
                  />
                </RowGroup>
                <Button
                  label={student.active ? "Move or leave" : "Join a class"}
                  variant="secondary"
                  onPress={() => navigation.navigate("AdminMembershipForm", { studentId })}
                />
              </Card>
              <StudentGuardiansCard
                studentId={studentId}
                onOpen={(id) => navigation.navigate("AdminGuardianForm", { studentId, id })}
              />
              <SafeguardingCard
                student={student}
                onOpenRecords={() => navigation.navigate("AdminLeaver", { studentId })}
              />
              <DeleteButton
                path={`${ENDPOINTS.admin.students}/${studentId}`}
                name="this student"
                message="They leave the class today and disappear from these lists. Past attendance and chats are kept under Leavers. For a leaver, use Move or leave instead."
              />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
