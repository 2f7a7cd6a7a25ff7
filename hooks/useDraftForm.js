import { useEffect, useEffectEvent } from "react";
import { useSession } from "@/contexts/SessionContext";
import { useApiForm } from "@/hooks/useApiForm";
import { autosaveDraft } from "@/hooks/useStoredRecords";

const TEXT_FIELDS = ["title", "body", "description", "text"];

function isBlank(values) {
  return !values.photos?.length && TEXT_FIELDS.every((field) => !values[field]?.trim());
}

/**
 * A useApiForm that resumes the stored draft `draftId` and saves to it on every change.
 * `draftFields` (`kind`, and what the editor needs to reopen) are stored beside `values`.
 */
export function useDraftForm({ draftId, draftFields, initialValues, ...formOptions }) {
  const { drafts, photos } = useSession();
  const form = useApiForm({
    ...formOptions,
    defaultValues: drafts.get(draftId)?.values ?? initialValues,
  });
  const { subscribe, getValues } = form;

  const saveDraft = () =>
    autosaveDraft(drafts, draftId, { ...drafts.get(draftId), ...draftFields, values: getValues() });
  const handleChange = useEffectEvent(() =>
    isBlank(getValues()) ? autosaveDraft(drafts, draftId, null) : saveDraft(),
  );

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ name }) => name && handleChange(),
    });
    return () => {
      unsubscribe();
      const draft = drafts.get(draftId);
      if (draft && isBlank(draft.values)) autosaveDraft(drafts, draftId, null);
    };
  }, [subscribe, drafts, draftId]);

  async function deleteDraft() {
    await autosaveDraft(drafts, draftId, null);
    await photos.removePhotos(getValues("photos") ?? []);
  }

  return { ...form, draftId, saveDraft, deleteDraft };
}
