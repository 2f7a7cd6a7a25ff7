import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useFormState } from "react-hook-form";
import { useDialogs } from "@/hooks/useDialogs";

/** Asks before leaving a changed useApiForm `form`. Returns `allowLeaving`, to call once it is saved. */
export function useUnsavedChangesGuard(form) {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const { isDirty } = useFormState({ control: form.control });
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await confirmAction({
        title: "Leave without saving?",
        cancelLabel: "Keep editing",
        confirmLabel: "Leave",
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
