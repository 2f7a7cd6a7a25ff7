import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { ENDPOINTS } from "@/config/endpoints";
import { useRecordList } from "@/hooks/records/useRecordQueries";
import { describeLeaver } from "@/utils/formatPeople";

export function LeaverListScreen({ navigation }) {
  const list = useRecordList(ENDPOINTS.admin.leavers);
  return (
    <Screen title="Leavers" updatedAt={list.query.dataUpdatedAt}>
      <QueryList
        {...list}
        isGrouped
        bottomPadding={24}
        empty={
          <StatusMessage
            icon="exit-outline"
            message="No leavers. Students appear here once they have left or been deleted."
            actionLabel="Open Students"
            onAction={() => navigation.navigate("AdminStudents")}
          />
        }
        renderItem={(leaver) => (
          <ListRow
            leading={<Avatar name={leaver.full_name} />}
            title={leaver.full_name}
            subtitle={describeLeaver(leaver)}
            badge={leaver.deleted && <Badge label="Deleted" />}
            onPress={() => navigation.navigate("AdminLeaver", { studentId: leaver.id })}
          />
        )}
      />
    </Screen>
  );
}
