import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { RECORD_ENDPOINTS } from "@/config/recordEndpoints";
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
      path={RECORD_ENDPOINTS.conversationExport(studentId)}
      filePrefix="conversations"
    />
  );
}

export function RecordExportButton({ studentId }) {
  return (
    <ExportButton
      label="Export all records"
      path={RECORD_ENDPOINTS.leaverExport(studentId)}
      filePrefix="records"
    />
  );
}
