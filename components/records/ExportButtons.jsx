import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ENDPOINTS } from "@/config/endpoints";
import { useStudentExport } from "@/hooks/records/useStudentExport";

function ExportButton({ label, path, filePrefix }) {
  const { run, isPending, errorMessage } = useStudentExport({ title: label, path, filePrefix });
  return (
    <>
      <Notice message={errorMessage} />
      <Button
        label={label}
        icon="download-outline"
        variant="secondary"
        isBusy={isPending}
        onPress={run}
      />
    </>
  );
}

export function ConversationExportButton({ studentId }) {
  return (
    <ExportButton
      label="Export conversations"
      path={ENDPOINTS.admin.conversationExport(studentId)}
      filePrefix="conversations"
    />
  );
}

export function RecordExportButton({ studentId }) {
  return (
    <ExportButton
      label="Export all records"
      path={ENDPOINTS.admin.leaverExport(studentId)}
      filePrefix="records"
    />
  );
}
