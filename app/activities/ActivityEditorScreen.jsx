import { ClassPicker } from "@/components/ClassPicker";
import { DateField, TimeField } from "@/components/form/DateTimeFields";
import { FieldPair } from "@/components/form/FieldPair";
import { FormField } from "@/components/form/FormField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { PhotosField } from "@/components/photos/PhotosField";
import { EditorLoader } from "@/components/posts/EditorLoader";
import { EditorScreen } from "@/components/posts/EditorScreen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { ENDPOINTS } from "@/config/endpoints";
import { useActivityEditor } from "@/hooks/activities/useActivityEditor";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "@/rules/posts";

const KIND_OPTIONS = [
  { value: "activity", label: "Activity" },
  { value: "event", label: "Event" },
];
const DATE_AND_TIME_WIDTHS = [190, 120];

function ActivityEditor({ draftId, classId, activity }) {
  const { form, classes, picker, canPublish } = useActivityEditor({ draftId, classId, activity });

  return (
    <EditorScreen
      form={form}
      title={activity ? "Edit activity" : "New activity"}
      actions={
        !activity && (
          <FormField form={form} name="class_id" component={ClassPicker} classes={classes} />
        )
      }
      footer={
        <SubmitButton
          form={form}
          label={activity ? "Save changes" : "Publish"}
          disabled={!canPublish}
        />
      }
    >
      <FormField
        form={form}
        name="kind"
        label="Kind"
        component={SegmentedControl}
        options={KIND_OPTIONS}
      />
      <FormField form={form} name="title" label="Title" maxLength={MAX_TITLE_LENGTH} />
      <FormField
        form={form}
        name="description"
        label="Description"
        maxLength={MAX_BODY_LENGTH}
        multiline
      />
      <FormField form={form} name="photos" component={PhotosField} picker={picker} />
      <FieldPair minWidths={DATE_AND_TIME_WIDTHS}>
        <FormField form={form} name="start_date" label="Start date" component={DateField} />
        <FormField form={form} name="start_time" label="Start time" component={TimeField} />
      </FieldPair>
      <FieldPair minWidths={DATE_AND_TIME_WIDTHS}>
        <FormField
          form={form}
          name="end_date"
          label="End date (optional)"
          component={DateField}
          placeholder="Same day"
          isClearable
        />
        <FormField
          form={form}
          name="end_time"
          label="End time"
          component={TimeField}
          placeholder="None"
          isClearable
        />
      </FieldPair>
    </EditorScreen>
  );
}

export function ActivityEditorScreen({ route: { params } }) {
  return (
    <EditorLoader
      key={params.draftId}
      title="Edit activity"
      params={params}
      getItemPath={ENDPOINTS.activity}
      topics={["activities"]}
    >
      {(activity) => <ActivityEditor {...params} activity={activity} />}
    </EditorLoader>
  );
}
