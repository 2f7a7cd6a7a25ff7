import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { ClassPicker } from "@/components/ClassPicker";
import { OtherClassesField } from "@/components/diary/OtherClassesField";
import { DateField } from "@/components/form/DateTimeFields";
import { FormField } from "@/components/form/FormField";
import { SwitchField } from "@/components/form/SwitchField";
import { Row } from "@/components/layout/Row";
import { Notice } from "@/components/Notice";
import { PhotosField } from "@/components/photos/PhotosField";
import { AuthorActions } from "@/components/posts/AuthorActions";
import { EditorLoader } from "@/components/posts/EditorLoader";
import { EditorScreen } from "@/components/posts/EditorScreen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { ENDPOINTS } from "@/config/endpoints";
import { useEntryEditor } from "@/hooks/diary/useEntryEditor";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "@/rules/posts";

const TYPE_OPTIONS = [
  { value: "homework", label: "Homework" },
  { value: "note", label: "Note" },
];

function EntryEditor({ draftId, classId, entry }) {
  const { form, classes, picker, deletion, isPublished, canSaveDraft, canPublish, pendingStatus } =
    useEntryEditor({ draftId, classId, entry });

  const footer = (
    <>
      <Notice message={form.errorMessage ?? deletion.errorMessage} />
      <Row>
        {!isPublished && (
          <Button
            label="Save draft"
            variant="secondary"
            disabled={!canSaveDraft}
            isBusy={pendingStatus === "draft"}
            onPress={() => form.submit("draft")}
          />
        )}
        <Button
          label={isPublished ? "Save changes" : "Publish"}
          disabled={!canPublish}
          isBusy={pendingStatus === "published"}
          onPress={() => form.submit("published")}
          style={styles.publish}
        />
      </Row>
    </>
  );

  return (
    <EditorScreen
      form={form}
      title={entry ? "Edit entry" : "New entry"}
      actions={
        entry ? (
          !isPublished && <AuthorActions deletion={deletion} />
        ) : (
          <FormField form={form} name="class_id" component={ClassPicker} classes={classes} />
        )
      }
      footer={footer}
    >
      <FormField
        form={form}
        name="type"
        label="Type"
        component={SegmentedControl}
        options={TYPE_OPTIONS}
      />
      <FormField
        form={form}
        name="title"
        label="Title"
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={Boolean(classId)}
        enterKeyHint="next"
        onSubmit={() => form.setFocus("body")}
      />
      <FormField form={form} name="body" label="Details" maxLength={MAX_BODY_LENGTH} multiline />
      <FormField
        form={form}
        name="due_date"
        label="Due date (optional)"
        component={DateField}
        placeholder="No due date"
        isClearable
      />
      <FormField form={form} name="photos" component={PhotosField} picker={picker} />
      <FormField
        form={form}
        name="requires_ack"
        label="Require acknowledgement"
        component={SwitchField}
      />
      {!isPublished && <OtherClassesField form={form} classes={classes} />}
    </EditorScreen>
  );
}

export function EntryEditorScreen({ route: { params } }) {
  return (
    <EditorLoader
      key={params.draftId}
      title="Edit entry"
      params={params}
      getItemPath={ENDPOINTS.entry}
      topics={["diary"]}
    >
      {(entry) => <EntryEditor {...params} entry={entry} />}
    </EditorLoader>
  );
}

const styles = StyleSheet.create({
  publish: { flexGrow: 1 },
});
