import { DeleteButton } from "@/components/admin/DeleteButton";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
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
import { useApiQuery, useListQuery } from "@/hooks/useApiQuery";
import { describeMembership } from "@/rules/roster";
import { capitalize, joinDetails } from "@/utils/formatText";

function GuardiansCard({ studentId, onOpen }) {
  const query = useListQuery(ENDPOINTS.admin.guardians, { params: { student_id: studentId } });
  return (
    <QueryView query={query}>
      {(guardians) => (
        <Card title="Guardians">
          <RowGroup>
            {guardians.map((guardian) => (
              <ListRow
                key={guardian.id}
                leading={<Avatar name={guardian.name} />}
                title={guardian.name}
                subtitle={joinDetails(
                  guardian.relation,
                  guardian.email ?? "No e-mail",
                  guardian.phone,
                )}
                badge={guardian.restricted && <Badge label="Restricted" tone="danger" icon="ban" />}
                onPress={() => onOpen(guardian.id)}
              />
            ))}
          </RowGroup>
          <Button label="Add a guardian" icon="add" variant="secondary" onPress={onOpen} />
        </Card>
      )}
    </QueryView>
  );
}

export function StudentOverviewScreen({ route, navigation }) {
  const { studentId } = route.params;
  const path = `${ENDPOINTS.admin.students}/${studentId}`;
  const query = useApiQuery(path);

  return (
    <Screen
      title={query.data?.full_name ?? "Student"}
      isTitleUserText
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
              <GuardiansCard
                studentId={studentId}
                onOpen={(id) => navigation.navigate("AdminGuardianForm", { studentId, id })}
              />
              <SafeguardingCard
                student={student}
                onOpenRecords={() => navigation.navigate("AdminLeaver", { studentId })}
              />
              <DeleteButton
                path={path}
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
