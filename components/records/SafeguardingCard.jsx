import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConversationExportButton } from "@/components/records/ExportButtons";

export function SafeguardingCard({ student, onOpenRecords }) {
  const hasLeft = student.enrolments.length === 0;
  return (
    <Card title="Safeguarding">
      <AppText variant="caption" color="muted">
        The export holds every chat between staff and this student’s guardians, with its photos. To
        restrict a guardian, open them above.
      </AppText>
      <ConversationExportButton studentId={student.id} />
      {hasLeft && (
        <Button label="Export or erase all records" variant="secondary" onPress={onOpenRecords} />
      )}
    </Card>
  );
}
