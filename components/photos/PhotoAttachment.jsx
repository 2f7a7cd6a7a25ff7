import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Meter } from "@/components/Meter";
import { Photo } from "@/components/photos/Photo";
import { Touchable } from "@/components/Touchable";
import { usePalette } from "@/contexts/PaletteContext";
import { useSession } from "@/contexts/SessionContext";
import { useIsOffline } from "@/hooks/useIsOffline";
import { ignoreError } from "@/services/errors";

export const ATTACHMENT_SIZE = 68;

export function UploadProgress({ photo }) {
  const progress = useStore(
    useSession().photos.uploadStore,
    (uploads) => uploads[photo.localId]?.progress,
  );
  return progress === undefined ? null : (
    <Meter label="Uploading photo" percent={Math.round(progress * 100)} style={styles.progress} />
  );
}

/** A photo in an editor, with its upload's progress, Retry and Remove. */
export function PhotoAttachment({ photo, number, onRemove }) {
  const palette = usePalette();
  const { photos } = useSession();
  const isOffline = useIsOffline();
  const hasFailed = useStore(photos.uploadStore, (uploads) =>
    Boolean(uploads[photo.localId]?.errorMessage),
  );
  return (
    <View>
      <View style={styles.photo}>
        <Photo photo={photo} label={`Photo ${number}`} style={styles.photo} />
        <UploadProgress photo={photo} />
        <Touchable aria-label={`Remove photo ${number}`} onPress={onRemove} style={styles.remove}>
          <View style={[styles.removeIcon, { backgroundColor: palette.slate }]}>
            <Icon name="close" size={16} color="onViolet" />
          </View>
        </Touchable>
      </View>
      {hasFailed && !isOffline && (
        <Button
          label="Retry"
          aria-label={`Retry uploading photo ${number}`}
          icon="refresh"
          variant="text"
          isCompact
          onPress={() => photos.uploadPhoto(photo).catch(ignoreError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: ATTACHMENT_SIZE, height: ATTACHMENT_SIZE },
  progress: { position: "absolute", left: 6, right: 6, bottom: 6 },
  remove: { position: "absolute", top: 0, right: 0, alignItems: "flex-end", padding: 3 },
  removeIcon: {
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: "center",
    justifyContent: "center",
  },
});
