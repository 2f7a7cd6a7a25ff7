import { useCallback } from "react";
import { ThreadRow } from "@/components/chat/ThreadRow";
import { ThreadView } from "@/components/chat/ThreadView";
import { Button } from "@/components/Button";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SplitView } from "@/components/layout/SplitView";
import { NoClassesMessage } from "@/components/NoClassesMessage";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useThreadList } from "@/hooks/chat/useThreadList";
import { useIsWide } from "@/hooks/useIsWide";

export function ChatTab({ route, navigation }) {
  const { query, search, threads, hasNoClasses } = useThreadList();
  const isWide = useIsWide();
  const selectedGuardianId = route.params?.guardianId;

  const renderThread = useCallback(
    (thread) => {
      const params = { guardianId: thread.guardian_id };
      const openThread = () =>
        isWide ? navigation.setParams(params) : navigation.navigate("Thread", params);
      const isCurrent = isWide && thread.guardian_id === selectedGuardianId;
      return <ThreadRow thread={thread} isCurrent={isCurrent} onPress={openThread} />;
    },
    [isWide, navigation, selectedGuardianId],
  );

  const list = (
    <Screen
      title="Chat"
      leading="home"
      updatedAt={query.dataUpdatedAt}
      actions={
        !hasNoClasses && (
          <Button
            label="New chat"
            icon="add"
            isCompact
            onPress={() => navigation.navigate("NewChat")}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={threads}
        getKey={(thread) => thread.guardian_id}
        search={search}
        isGrouped
        bottomPadding={24}
        empty={
          hasNoClasses ? (
            <NoClassesMessage />
          ) : (
            <StatusMessage
              icon="chatbubbles-outline"
              message="No chats yet. Choose New chat to message a parent."
            />
          )
        }
        renderItem={renderThread}
      />
    </Screen>
  );
  if (!isWide) return list;

  return (
    <SplitView list={list}>
      {selectedGuardianId ? (
        <ThreadView key={selectedGuardianId} guardianId={selectedGuardianId} leading="none" />
      ) : (
        <Screen title="Messages" leading="none">
          <ScrollBody>
            <StatusMessage icon="chatbubble-outline" message="Choose a chat to read it here." />
          </ScrollBody>
        </Screen>
      )}
    </SplitView>
  );
}
