import { describeClassSize } from "@/components/admin/describeClassSize";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useClassList } from "@/hooks/admin/useAdminQueries";
import { useSearch } from "@/hooks/useSearch";
import { joinDetails, matchesSearch } from "@/utils/formatText";

export function ClassListScreen({ navigation }) {
  const query = useClassList();
  const search = useSearch();
  const addClass = () => navigation.navigate("AdminClassForm");

  return (
    <Screen
      title="Classes"
      updatedAt={query.dataUpdatedAt}
      addAction={{ label: "New class", onPress: addClass }}
    >
      <QueryList
        query={query}
        items={query.data?.filter((item) =>
          matchesSearch(joinDetails(item.label, item.class_teacher_name), search.term),
        )}
        search={search}
        isGrouped
        empty={
          <StatusMessage
            icon="easel-outline"
            message="No classes yet."
            actionLabel="Add the first class"
            onAction={addClass}
          />
        }
        renderItem={(item) => (
          <ListRow
            leading={<Avatar icon="easel-outline" />}
            title={item.label}
            subtitle={joinDetails(item.class_teacher_name, describeClassSize(item))}
            badge={
              (!item.class_teacher_id || item.vacant_period_count > 0) && (
                <Badge label="Needs a teacher" tone="warning" />
              )
            }
            onPress={() => navigation.navigate("AdminClass", { classId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
