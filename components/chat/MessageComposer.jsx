import { StyleSheet, View } from "react-native";
import { FormField } from "@/components/form/FormField";
import { TextBox } from "@/components/form/TextBox";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/layout/Row";
import { Notice } from "@/components/Notice";
import { PhotoAttachment } from "@/components/photos/PhotoAttachment";
import { PhotoPickerNotice } from "@/components/photos/PhotoPickerNotice";
import { useMessageComposer } from "@/hooks/chat/useMessageComposer";

export function MessageComposer({ contact }) {
  const { form, picker, photo, lengthError, canSend } = useMessageComposer(contact);
  return (
    <>
      {!contact.has_account && (
        <Notice
          tone="warning"
          message="The school has no e-mail address for this guardian, so they can't read messages yet."
        />
      )}
      <Notice message={lengthError ?? form.errorMessage} />
      <PhotoPickerNotice picker={picker} />
      {photo && (
        <Row>
          <PhotoAttachment photo={photo} number={1} onRemove={() => picker.removePhoto(0)} />
        </Row>
      )}
      <View style={styles.row}>
        <IconButton
          icon="camera-outline"
          label="Add photo"
          size={26}
          disabled={Boolean(photo)}
          isBusy={picker.isPending}
          onPress={picker.addPhotos}
        />
        <FormField
          form={form}
          name="text"
          component={TextBox}
          label="Message"
          placeholder="Message"
          multiline
          style={styles.box}
          inputStyle={styles.input}
        />
        <IconButton
          icon="send"
          label="Send"
          size={20}
          color="onViolet"
          background="violet"
          disabled={!canSend}
          onPress={form.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 6, marginLeft: -8, marginRight: -4 },
  box: { flex: 1, borderRadius: 24 },
  input: { maxHeight: 132 },
});
