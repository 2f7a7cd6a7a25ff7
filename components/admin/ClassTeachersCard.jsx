import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { useAssignmentList } from "@/hooks/admin/useAdminQueries";

export function ClassTeachersCard({ classId, onOpen }) {
  const query = useAssignmentList(classId);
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
