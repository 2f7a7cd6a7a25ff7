import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Photo } from "@/components/photos/Photo";
import { UploadProgress } from "@/components/photos/PhotoAttachment";
import { Touchable } from "@/components/Touchable";
import { TypedText } from "@/components/TypedText";
import { usePalette } from "@/contexts/PaletteContext";
import { useOutboxActions } from "@/hooks/useOutboxActions";
import { toSchoolTime } from "@/rules/schoolTime";

const STATUS_ICONS = {
  waiting: "time-outline",
  failed: "alert-circle",
  sent: "checkmark",
  delivered: "checkmark-done",
  read: "checkmark-done",
};

function MessagePhoto({ message }) {
  const navigation = useNavigation();
  if (message.photo_key) {
    return (
      <Touchable
        aria-label="Open photo"
        onPress={() => navigation.navigate("PhotoViewer", { photoKeys: message.photo_key })}
      >
        <Photo photo={{ photoKey: message.photo_key }} style={styles.photo} />
      </Touchable>
    );
  }
  const localPhoto = message.queuedItem?.payload.photos[0];
  if (!localPhoto) return null;
  return (
    <View>
      <Photo photo={localPhoto} style={styles.photo} />
      <UploadProgress photo={localPhoto} />
    </View>
  );
}

function FailureNotice({ item, isClosed }) {
  const { retryItem, discardItem } = useOutboxActions();
  return (
    <Notice message={isClosed ? "This message was not sent." : item.reason}>
      {!isClosed && (
        <Button label="Retry" variant="secondary" isCompact onPress={() => retryItem(item)} />
      )}
      <Button label="Discard" variant="secondary" isCompact onPress={() => discardItem(item)} />
    </Notice>
  );
}

export function MessageBubble({ message, utcOffsets, isClosed }) {
  const palette = usePalette();
  const isOwn = message.sender_role === "staff";
  const detailColor = isOwn ? "onVioletMuted" : "muted";
  return (
    <View style={styles.message}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.other,
          { backgroundColor: isOwn ? palette.violet : palette.card },
        ]}
      >
        <MessagePhoto message={message} />
        {Boolean(message.text) && (
          <TypedText color={isOwn ? "onViolet" : "ink"}>{message.text}</TypedText>
        )}
        <View style={styles.details}>
          <AppText variant="footnote" color={detailColor}>
            {toSchoolTime(utcOffsets, message.created_at)}
          </AppText>
          {isOwn && (
            <Icon
              name={STATUS_ICONS[message.status]}
              size={15}
              color={message.status === "read" ? "apricot" : detailColor}
            />
          )}
          {isOwn && (
            <AppText variant="footnote" color={detailColor}>
              {message.status}
            </AppText>
          )}
        </View>
      </View>
      {message.status === "failed" && (
        <FailureNotice item={message.queuedItem} isClosed={isClosed} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: 4, marginVertical: 4 },
  bubble: { maxWidth: "82%", gap: 2, paddingHorizontal: 12, paddingVertical: 8, borderRadius: 18 },
  own: { alignSelf: "flex-end", borderBottomRightRadius: 4 },
  other: { alignSelf: "flex-start", borderBottomLeftRadius: 4 },
  photo: { width: 200, height: 160, marginVertical: 4 },
  details: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: 4 },
});
