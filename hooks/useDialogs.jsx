import { useMemo } from "react";
import { ConfirmContent } from "@/components/dialog/ConfirmContent";
import { OptionList } from "@/components/dialog/OptionList";
import { PromptContent } from "@/components/dialog/PromptContent";
import { useShowDialog } from "@/contexts/DialogContext";

/** Each dialog takes a `title` and its content's props, and resolves to undefined when dismissed. */
export function useDialogs() {
  const showDialog = useShowDialog();
  return useMemo(() => {
    const open = (Content, { title, ...props }) =>
      showDialog({ title, renderContent: (close) => <Content {...props} onClose={close} /> });
    return {
      confirmAction: (options) => open(ConfirmContent, options),
      chooseOption: (options) => open(OptionList, options),
      promptText: (options) => open(PromptContent, options),
    };
  }, [showDialog]);
}
