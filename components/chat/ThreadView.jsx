import { StyleSheet, View } from "react-native";
import { MessageComposer } from "@/components/chat/MessageComposer";
import { MessageList } from "@/components/chat/MessageList";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { StatusMessage } from "@/components/StatusMessage";
import { useThread } from "@/hooks/chat/useThread";
import { CLOSED_THREAD_MESSAGE } from "@/rules/chat";
import { describeContact } from "@/utils/formatPeople";

export function ThreadView({ guardianId, leading }) {
  const { contact, query, messages, olderPage } = useThread(guardianId);
  const closedNotice = query.data && <Notice tone="info" message={CLOSED_THREAD_MESSAGE} />;

  return (
    <Screen
      title={contact?.guardian_name ?? "Chat"}
      subtitle={contact && describeContact(contact)}
      isTitleUserText
      hasSolidBars
      leading={leading}
      offlineMessage="Messages will send when you reconnect"
      footer={contact?.is_open ? <MessageComposer contact={contact} /> : closedNotice}
    >
      {/* An inverted list would draw its empty state upside down. */}
      {messages.length > 0 ? (
        <MessageList messages={messages} olderPage={olderPage} />
      ) : (
        <ScrollBody>
          <View style={styles.empty}>
            <QueryView query={query}>
              {() => <StatusMessage icon="chatbubble-outline" message="No messages yet." />}
            </QueryView>
          </View>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { marginTop: 16 },
});
