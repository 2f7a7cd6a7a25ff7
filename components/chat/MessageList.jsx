import { memo, useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { MessageBubble } from "@/components/chat/MessageBubble";
import { SCROLL_VIEW_PROPS } from "@/components/layout/ScrollBody";
import { Notice } from "@/components/Notice";
import { CONTENT_COLUMN } from "@/constants/layout";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { toSchoolDate } from "@/rules/schoolTime";
import { formatDay } from "@/utils/formatDates";
import { capitalize } from "@/utils/formatText";

const getMessageKey = (message) => `${message.sender_role} ${message.client_id}`;

const MessageRow = memo(function DatedMessage({
  message,
  previousCreatedAt,
  today,
  utcOffsets,
  isClosed,
}) {
  const date = toSchoolDate(utcOffsets, message.created_at);
  const startsDay = !previousCreatedAt || toSchoolDate(utcOffsets, previousCreatedAt) !== date;
  return (
    <View>
      {startsDay && (
        <View style={styles.divider}>
          <Badge label={capitalize(formatDay(date, today))} />
        </View>
      )}
      <MessageBubble message={message} utcOffsets={utcOffsets} isClosed={isClosed} />
    </View>
  );
});

function OlderPageButton({ olderPage }) {
  return (
    <View>
      <Notice message={olderPage.errorMessage} />
      <Button
        label="Earlier messages"
        variant="text"
        isCompact
        isBusy={olderPage.isPending}
        onPress={olderPage.run}
      />
    </View>
  );
}

/** `messages` run newest first. `olderPage` is the action that loads more, or null at the start of the thread. */
export function MessageList({ messages, olderPage, isHistoryMissing, isClosed }) {
  const { today, utcOffsets } = useSchoolTime();
  const listRef = useRef(null);
  const newestQueuedId = messages[0].queuedItem?.id;

  useEffect(() => {
    if (newestQueuedId) listRef.current.scrollToOffset({ offset: 0 });
  }, [newestQueuedId]);

  const renderMessage = ({ item, index }) => (
    <MessageRow
      message={item}
      previousCreatedAt={messages[index + 1]?.created_at}
      today={today}
      utcOffsets={utcOffsets}
      isClosed={isClosed}
    />
  );

  return (
    <FlatList
      {...SCROLL_VIEW_PROPS}
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={getMessageKey}
      renderItem={renderMessage}
      initialNumToRender={15}
      windowSize={9}
      contentContainerStyle={styles.content}
      onEndReached={() => olderPage && !olderPage.errorMessage && olderPage.run()}
      ListFooterComponent={
        isHistoryMissing ? (
          <Notice tone="info" message="Earlier messages will load when you reconnect." />
        ) : (
          olderPage && <OlderPageButton olderPage={olderPage} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingVertical: 8 },
  divider: { alignItems: "center", marginVertical: 6 },
});
