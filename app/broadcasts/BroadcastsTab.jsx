import { BroadcastRow } from "@/components/broadcasts/BroadcastRow";
import { Screen } from "@/components/layout/Screen";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { ENDPOINTS } from "@/config/endpoints";
import { useProfile } from "@/contexts/SessionContext";
import { useOpenBroadcast } from "@/hooks/broadcasts/useOpenBroadcast";
import { usePagedQuery } from "@/hooks/useApiQuery";
import { useSearch } from "@/hooks/useSearch";
import { useSelectedClass } from "@/hooks/useSelectedClass";

export function BroadcastsTab({ navigation }) {
  const { user } = useProfile();
  const { classes } = useSelectedClass();
  const search = useSearch();
  const query = usePagedQuery(ENDPOINTS.broadcasts, {
    params: { search: search.term },
    topics: ["broadcasts"],
  });
  const openBroadcast = useOpenBroadcast();
  const canCompose = user.is_admin || classes.length > 0;
  const openComposer = () => navigation.navigate("BroadcastComposer");

  return (
    <Screen
      title="Broadcasts"
      leading="home"
      updatedAt={query.dataUpdatedAt}
      addAction={canCompose && { label: "New broadcast", onPress: openComposer }}
    >
      <QueryList
        query={query}
        search={search}
        isGrouped
        empty={
          <StatusMessage
            icon="megaphone-outline"
            message="No school or class announcements yet."
            actionLabel={canCompose && "Write one"}
            onAction={openComposer}
          />
        }
        renderItem={(broadcast) => (
          <BroadcastRow broadcast={broadcast} onPress={() => openBroadcast(broadcast)} />
        )}
      />
    </Screen>
  );
}
