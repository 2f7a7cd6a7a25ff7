import { Avatar } from "@/components/Avatar";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useArchivedClassList } from "@/hooks/admin/useAdminQueries";
import { useSearch } from "@/hooks/useSearch";
import { formatFullDate } from "@/rules/schoolTime";
import { formatCount, joinDetails, matchesSearch } from "@/utils/formatText";

const formatTitle = (schoolClass) =>
  joinDetails(schoolClass.label, `ended ${formatFullDate(schoolClass.archived_on)}`);

export function ArchivedClassListScreen({ navigation }) {
  const query = useArchivedClassList();
  const search = useSearch();
  const classes = query.data ?? [];

  return (
    <Screen title="Archived classes" updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        items={classes.filter((schoolClass) =>
          matchesSearch(formatTitle(schoolClass), search.term),
        )}
        search={search}
        isGrouped
        bottomPadding={24}
        header={
          classes.length > 0 && (
            <Notice tone="info" message="Opening a class is noted in the audit log." />
          )
        }
        empty={
          <StatusMessage
            icon="archive-outline"
            message="Nothing is archived yet. Classes are kept here when their year ends."
            actionLabel="Open Year end"
            onAction={() => navigation.navigate("AdminYearEnd")}
          />
        }
        renderItem={(schoolClass) => (
          <ListRow
            leading={<Avatar icon="archive-outline" />}
            title={formatTitle(schoolClass)}
            subtitle={joinDetails(
              formatCount(schoolClass.student_count, "student"),
              schoolClass.class_teacher_name,
            )}
            onPress={() => navigation.navigate("AdminArchivedClass", { classId: schoolClass.id })}
          />
        )}
      />
    </Screen>
  );
}
