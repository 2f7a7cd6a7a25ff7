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

function ClosedNotice({ contact }) {
  if (!contact?.do_not_contact) return <Notice tone="info" message={CLOSED_THREAD_MESSAGE} />;
  return (
    <Notice
      title="Do not contact"
      message="Speak to the school office before you contact this guardian in any way."
    />
  );
}

export function ThreadView({ guardianId, leading }) {
  const { contact, query, messages, olderPage, isHistoryMissing } = useThread(guardianId);
  const closedNotice = query.data && <ClosedNotice contact={contact} />;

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
        <MessageList
          messages={messages}
          olderPage={olderPage}
          isHistoryMissing={isHistoryMissing}
          isClosed={contact?.is_open === false}
        />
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
