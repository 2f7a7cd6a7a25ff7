import { useNavigation } from "@react-navigation/native";
import { showToast } from "@/components/ToastHost";
import { useSession } from "@/contexts/SessionContext";
import { useEntryDeletion } from "@/hooks/diary/useEntryDeletion";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsClassUnassigned } from "@/hooks/useIsClassUnassigned";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useOpenClassTab } from "@/hooks/useOpenClassTab";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { entrySchema, MAX_ENTRY_PHOTO_COUNT } from "@/rules/diary";
import { NetworkError } from "@/services/errors";
import { getOtherClassIds, listLabels, publishEntry, saveEntry } from "@/services/saveEntry";

function getInitialValues(entry, classId, otherClassIds) {
  const {
    class_id = classId,
    type = "homework",
    title = "",
    body = "",
    due_date = null,
    requires_ack = false,
    photo_keys: photoKeys = [],
  } = entry ?? {};
  return {
    class_id,
    other_class_ids: otherClassIds,
    type,
    title,
    body,
    due_date,
    requires_ack,
    photos: photoKeys.map((photoKey) => ({ photoKey })),
  };
}

/** `entry` is the server's draft or published entry being edited, or null. */
export function useEntryEditor({ draftId, classId, entry }) {
  const navigation = useNavigation();
  const session = useSession();
  const { today } = useSchoolTime();
  const isOffline = useIsOffline();
  const goBack = useGoBack();
  const openClassTab = useOpenClassTab();
  const { classes } = useSelectedClass();
  const isPublished = entry?.status === "published";

  async function finishSubmission(message) {
    await form.deleteDraft();
    session.cache.invalidateTopics(["diary"]);
    return message;
  }

  async function submitPublished(submission) {
    if (isPublished) {
      await saveEntry(session, submission);
      return finishSubmission("Entry updated");
    }
    const classIds = [submission.values.class_id, ...submission.values.other_class_ids];
    const targetClasses = classes.filter(({ id }) => classIds.includes(id));
    await publishEntry(session, submission, targetClasses);
    return finishSubmission(`Published to ${listLabels(targetClasses)}`);
  }

  async function submitDraft(submission) {
    try {
      if (isOffline) throw new NetworkError();
      await saveEntry(session, submission);
      return await finishSubmission("Draft saved");
    } catch (error) {
      if (!(error instanceof NetworkError)) throw error;
      await session.drafts.commit(draftId, (draft) => draft);
      return "Draft saved on this device";
    }
  }

  const form = useEditorForm({
    draftId,
    draftFields: { kind: "entry", item: entry },
    initialValues: getInitialValues(entry, classId, getOtherClassIds(session, draftId)),
    schema: entrySchema,
    fieldAliases: { photo_keys: "photos" },
    toInput: (values, status) => ({
      ...values,
      status,
      entry_date: isPublished ? entry.entry_date : today,
    }),
    async onSubmit(input, values) {
      const submit = input.status === "draft" ? submitDraft : submitPublished;
      showToast(await submit({ draftId, entry, input, values }));
      if (isPublished) goBack();
      else if (navigation.isFocused()) openClassTab("Diary", values.class_id);
    },
  });

  const picker = usePhotoPicker(form, MAX_ENTRY_PHOTO_COUNT);
  const deletion = useEntryDeletion(draftId, { isDraft: true });
  const canSaveDraft = !useIsClassUnassigned(form) && classes.length > 0 && !picker.isPending;

  return {
    form,
    classes,
    picker,
    deletion,
    isPublished,
    canSaveDraft,
    canPublish: canSaveDraft && !isOffline,
    pendingStatus: form.submittedInput?.status,
  };
}
