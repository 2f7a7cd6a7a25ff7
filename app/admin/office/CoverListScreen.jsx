import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ListRow";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useCoverList } from "@/hooks/admin/useAdminQueries";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useSearch } from "@/hooks/useSearch";
import { isDateInRange } from "@/rules/roster";
import { formatDayRange } from "@/utils/formatDates";
import { matchesSearch } from "@/utils/formatText";

const formatCoverTitle = (cover) => `${cover.staff_name} for ${cover.covers_staff_name}`;

export function CoverListScreen({ navigation }) {
  const query = useCoverList();
  const { today } = useSchoolTime();
  const search = useSearch();
  const openNewCover = () => navigation.navigate("AdminCoverForm");

  return (
    <Screen
      title="Cover"
      updatedAt={query.dataUpdatedAt}
      addAction={{ label: "Add cover", onPress: openNewCover }}
    >
      <QueryList
        query={query}
        items={query.data?.filter((cover) => matchesSearch(formatCoverTitle(cover), search.term))}
        search={search}
        isGrouped
        empty={
          <StatusMessage
            icon="swap-horizontal"
            message="No cover is arranged. When a teacher is away, name someone to take their classes."
            actionLabel="Name a substitute"
            onAction={openNewCover}
          />
        }
        renderItem={(cover) => (
          <ListRow
            leading={<Avatar name={cover.staff_name} />}
            title={formatCoverTitle(cover)}
            subtitle={cover.classes.map(({ label }) => label).join(", ")}
            badge={isDateInRange(today, cover) && <Badge label="Now" tone="success" />}
            onPress={() => navigation.navigate("AdminCoverForm", { id: cover.id })}
          >
            <AppText variant="caption">{formatDayRange(cover, today)}</AppText>
          </ListRow>
        )}
      />
    </Screen>
  );
}
