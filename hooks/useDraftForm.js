import { useEffect, useEffectEvent } from "react";
import { useSession } from "@/contexts/SessionContext";
import { useApiForm } from "@/hooks/useApiForm";
import { autosaveDraft, deleteDraft } from "@/hooks/useStoredRecords";

const TEXT_FIELDS = ["title", "body", "description", "text"];

function isBlank(values) {
  return !values.photos?.length && TEXT_FIELDS.every((field) => !values[field]?.trim());
}

// A draft's `clientIds` record an attempt that may have reached the server.
function isUnchanged(draft, initialValues) {
  return !draft.clientIds && JSON.stringify(draft.values) === JSON.stringify(initialValues);
}

/**
 * A useApiForm that resumes the stored draft `draftId` and saves to it on every change.
 * `draftFields` (`kind`, and what the editor needs to reopen) are stored beside `values`.
 */
export function useDraftForm({ draftId, draftFields, initialValues, ...formOptions }) {
  const session = useSession();
  const { drafts } = session;
  const form = useApiForm({
    ...formOptions,
    defaultValues: drafts.get(draftId)?.values ?? initialValues,
  });
  const { subscribe, getValues } = form;

  const saveDraft = () =>
    autosaveDraft(drafts, draftId, { ...drafts.get(draftId), ...draftFields, values: getValues() });
  const handleChange = useEffectEvent(() =>
    isBlank(getValues()) && !drafts.get(draftId)?.sentFields
      ? autosaveDraft(drafts, draftId, null)
      : saveDraft(),
  );

  const deleteDraftIfUnused = useEffectEvent(() => {
    const draft = drafts.get(draftId);
    if (draft && (isBlank(draft.values) || isUnchanged(draft, initialValues)))
      deleteDraft(session, draftId);
  });
  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ name }) => name && handleChange(),
    });
    return () => {
      unsubscribe();
      deleteDraftIfUnused();
    };
  }, [subscribe]);

  return { ...form, draftId, saveDraft, deleteDraft: () => deleteDraft(session, draftId) };
}
