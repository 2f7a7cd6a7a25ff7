import { BroadcastRow } from "@/components/broadcasts/BroadcastRow";
import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/Notice";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useBroadcastList } from "@/hooks/broadcasts/useBroadcastList";
import { useOpenBroadcast } from "@/hooks/broadcasts/useOpenBroadcast";

export function BroadcastsTab({ navigation }) {
  const { query, search, broadcasts, updatedAt, isPartial, canCompose } = useBroadcastList();
  const openBroadcast = useOpenBroadcast(updatedAt);
  const openComposer = () => navigation.navigate("BroadcastComposer");

  return (
    <Screen
      title="Broadcasts"
      leading="home"
      updatedAt={updatedAt}
      addAction={canCompose && { label: "New broadcast", onPress: openComposer }}
    >
      <QueryList
        query={query}
        items={broadcasts}
        search={search}
        isGrouped
        footer={
          isPartial ? (
            <Notice tone="info" message="Earlier broadcasts will load when you reconnect." />
          ) : null
        }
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
