import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { showToast } from "@/components/ToastHost";
import { ENDPOINTS } from "@/config/endpoints";
import { useSession } from "@/contexts/SessionContext";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsClassUnassigned } from "@/hooks/useIsClassUnassigned";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useOpenClassTab } from "@/hooks/useOpenClassTab";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { entrySchema, MAX_ENTRY_PHOTO_COUNT } from "@/rules/diary";
import { createFromDraft } from "@/services/createFromDraft";
import { NetworkError } from "@/services/errors";

function getInitialValues(entry, classId) {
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
    other_class_ids: [],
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
  const [submittedStatus, setSubmittedStatus] = useState(null);
  const isPublished = entry?.status === "published";
  const labelsByClassId = new Map(classes.map(({ id, label }) => [id, label]));

  async function saveOnServer(input, values) {
    const otherClassIds = input.status === "published" ? values.other_class_ids : [];
    const classIds = new Set([
      values.class_id,
      ...otherClassIds.filter((id) => labelsByClassId.has(id)),
    ]);
    for (const targetClassId of classIds) {
      await session.photos.submitWithPhotos(values.photos, (photoKeys) => {
        const body = { ...input, class_id: targetClassId, photo_keys: photoKeys };
        if (targetClassId === entry?.class_id)
          return session.api.patch(ENDPOINTS.entry(entry.id), body);
        return createFromDraft(session, { draftId, path: ENDPOINTS.diary, input: body });
      });
    }
    await form.deleteDraft();
    session.cache.invalidateTopics(["diary"]);
    if (input.status === "draft") return "Draft saved";
    if (isPublished) return "Entry updated";
    return `Published to ${[...classIds].map((id) => labelsByClassId.get(id)).join(", ")}`;
  }

  async function saveOnDevice() {
    await session.drafts.commit(draftId, (draft) => draft);
    return "Draft saved on this device";
  }

  function saveEntry(input, values) {
    if (input.status === "published") return saveOnServer(input, values);
    if (isOffline) return saveOnDevice();
    return saveOnServer(input, values).catch((error) => {
      if (error instanceof NetworkError) return saveOnDevice();
      throw error;
    });
  }

  const form = useDraftForm({
    draftId,
    draftFields: { kind: "entry", item: entry },
    initialValues: getInitialValues(entry, classId),
    schema: entrySchema,
    fieldAliases: { photo_keys: "photos" },
    toInput: (values, status) => ({
      ...values,
      status,
      entry_date: isPublished ? entry.entry_date : today,
    }),
    async onSubmit(input, values) {
      setSubmittedStatus(input.status);
      showToast(await saveEntry(input, values));
      if (isPublished) goBack();
      else if (navigation.isFocused()) openClassTab("Diary", values.class_id);
    },
  });

  const picker = usePhotoPicker(form, MAX_ENTRY_PHOTO_COUNT);
  const canSaveDraft = !useIsClassUnassigned(form) && !picker.isPending;

  return {
    form,
    classes,
    picker,
    isPublished,
    canSaveDraft,
    canPublish: canSaveDraft && !isOffline,
    pendingStatus: form.isSubmitting ? submittedStatus : null,
  };
}
