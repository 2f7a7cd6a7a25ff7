import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryView } from "@/components/QueryView";
import { ConversationExportButton, RecordExportButton } from "@/components/records/ExportButtons";
import { HeldRecordsCard } from "@/components/records/HeldRecordsCard";
import { ENDPOINTS } from "@/config/endpoints";
import { useRecord } from "@/hooks/records/useRecordQueries";
import { describeLeaver } from "@/utils/formatPeople";

export function LeaverScreen({ route, navigation }) {
  const { studentId } = route.params;
  const query = useRecord(ENDPOINTS.admin.leaver(studentId));

  return (
    <Screen
      title={query.data?.full_name ?? "Leaver"}
      subtitle={query.data && describeLeaver(query.data)}
      isTitleUserText
      updatedAt={query.dataUpdatedAt}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {(leaver) => (
            <>
              <HeldRecordsCard counts={leaver.counts} />
              <Card title="Take a copy">
                <AppText variant="caption" color="muted">
                  An export covers every guardian, so read it before passing it to one of them.
                </AppText>
                <RecordExportButton studentId={studentId} />
                <ConversationExportButton studentId={studentId} />
              </Card>
              <Button
                label="Erase all records"
                variant="danger"
                onPress={() => navigation.navigate("AdminErasure", { studentId })}
              />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
