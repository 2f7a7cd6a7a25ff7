import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { useGuardianList } from "@/hooks/admin/useAdminQueries";
import { joinDetails } from "@/utils/formatText";

export function StudentGuardiansCard({ studentId, onOpen }) {
  const query = useGuardianList(studentId);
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
                subtitle={joinDetails(guardian.relation, guardian.phone)}
                badge={
                  guardian.do_not_contact && <Badge label="Restricted" tone="danger" icon="ban" />
                }
                onPress={() => onOpen(guardian.id)}
              >
                <AppText variant="caption" color="muted">
                  {guardian.email ?? "No e-mail"}
                </AppText>
                {guardian.do_not_contact && !guardian.restricted && (
                  <AppText variant="caption" color="muted">
                    Restricted through another child in this class
                  </AppText>
                )}
              </ListRow>
            ))}
          </RowGroup>
          <Button label="Add a guardian" icon="add" variant="secondary" onPress={onOpen} />
        </Card>
      )}
    </QueryView>
  );
}
