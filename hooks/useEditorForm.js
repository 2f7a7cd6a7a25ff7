import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { useSession } from "@/contexts/SessionContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useLateErrorToast } from "@/hooks/useLateErrorToast";

/**
 * A useDraftForm whose submission can outlast its screen. Until that ends, `submittedInput` is set and
 * the form `isLocked`, also in an editor opened again: a success deletes the draft with any later change.
 */
export function useEditorForm({ onSubmit, ...options }) {
  const { draftId, draftFields } = options;
  const { drafts, submittedInputs } = useSession();
  const goBack = useGoBack();
  const handleError = useLateErrorToast(`Check your ${draftFields.kind}`);
  const submittedInput = useStore(submittedInputs, (inputs) => inputs[draftId]);
  const isLocked = Boolean(submittedInput);
  const [wasOpenedLocked] = useState(isLocked);

  const form = useDraftForm({
    ...options,
    async onSubmit(input, values) {
      if (isLocked) return;
      Keyboard.dismiss();
      submittedInputs.setState({ [draftId]: input });
      // The draft records each attempt, which makes a repeat safe.
      await form.saveDraft();
      await onSubmit(input, values)
        .catch(handleError)
        .finally(() => submittedInputs.setState({ [draftId]: null }));
    },
  });

  const closeIfSubmitted = useEffectEvent(() => {
    if (!drafts.get(draftId)) goBack();
  });
  useEffect(() => {
    if (wasOpenedLocked && !isLocked) closeIfSubmitted();
  }, [wasOpenedLocked, isLocked]);

  return { ...form, submittedInput, isLocked, isSubmitting: isLocked };
}
