import { FormField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { SubmitButton } from "@/components/form/SubmitButton";
import { EditorScreen } from "@/components/posts/EditorScreen";
import { useBroadcastComposer } from "@/hooks/broadcasts/useBroadcastComposer";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "@/rules/posts";

export function BroadcastComposerScreen() {
  const { form, scopeOptions, submitLabel, canSend } = useBroadcastComposer();

  return (
    <EditorScreen
      form={form}
      title="New broadcast"
      offlineMessage="Sending needs a connection. Your draft is kept."
      footer={<SubmitButton form={form} label={submitLabel} disabled={!canSend} />}
    >
      <FormField
        form={form}
        name="class_id"
        label="Send to"
        component={SelectField}
        options={scopeOptions}
      />
      <FormField form={form} name="title" label="Title" maxLength={MAX_TITLE_LENGTH} />
      <FormField
        form={form}
        name="body"
        label="Message"
        maxLength={MAX_BODY_LENGTH}
        multiline
        hint="A broadcast can't be changed once it is sent."
      />
    </EditorScreen>
  );
}
