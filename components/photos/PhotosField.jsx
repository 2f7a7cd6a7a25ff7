import { StyleSheet } from "react-native";
import { FieldFrame } from "@/components/form/FieldFrame";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/layout/Row";
import { ATTACHMENT_SIZE, PhotoAttachment } from "@/components/photos/PhotoAttachment";
import { PhotoPickerNotice } from "@/components/photos/PhotoPickerNotice";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

/** `picker` comes from usePhotoPicker. */
export function PhotosField({ value: photos, error, picker }) {
  const palette = usePalette();
  return (
    <FieldFrame
      label="Photos"
      counter={{ count: photos.length, max: picker.maxCount }}
      error={error}
    >
      <Row style={styles.photos}>
        {photos.map((photo, index) => (
          <PhotoAttachment
            key={photo.localId ?? photo.photoKey}
            photo={photo}
            number={index + 1}
            onRemove={() => picker.removePhoto(index)}
          />
        ))}
        {photos.length < picker.maxCount && (
          <IconButton
            icon="add"
            label="Add photo"
            size={28}
            isBusy={picker.isPending}
            onPress={picker.addPhotos}
            style={[styles.add, { borderColor: palette.link }]}
          />
        )}
      </Row>
      <PhotoPickerNotice picker={picker} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  photos: { alignItems: "flex-start" },
  add: {
    width: ATTACHMENT_SIZE,
    height: ATTACHMENT_SIZE,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: CONTROL_RADIUS,
  },
});
