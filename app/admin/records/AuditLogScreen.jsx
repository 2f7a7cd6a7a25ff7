import { Screen } from "@/components/layout/Screen";
import { QueryList } from "@/components/QueryList";
import { AuditEntryRow } from "@/components/records/AuditEntryRow";
import { StatusMessage } from "@/components/StatusMessage";
import { ENDPOINTS } from "@/config/endpoints";
import { useRecordList } from "@/hooks/records/useRecordQueries";
import { useSchoolTime } from "@/hooks/useSchoolTime";

export function AuditLogScreen() {
  const list = useRecordList(ENDPOINTS.admin.auditLog);
  const schoolTime = useSchoolTime();
  return (
    <Screen title="Audit log" updatedAt={list.query.dataUpdatedAt}>
      <QueryList
        {...list}
        isGrouped
        bottomPadding={24}
        getKey={(entry) => String(entry.id)}
        empty={
          <StatusMessage
            icon="shield-checkmark-outline"
            message="Nothing yet. Admins' changes and exports are listed here."
          />
        }
        renderItem={(entry) => <AuditEntryRow entry={entry} schoolTime={schoolTime} />}
      />
    </Screen>
  );
}
