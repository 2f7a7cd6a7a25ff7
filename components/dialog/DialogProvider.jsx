import { useCallback, useRef, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { Dialog } from "@/components/dialog/Dialog";
import { DialogContext } from "@/contexts/DialogContext";

/** Hosts the app's only Modal, because iOS shows one at a time. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const [isVisible, setIsVisible] = useState(false);
  const resultRef = useRef(undefined);

  const showDialog = useCallback(
    (options) =>
      new Promise((resolve) => {
        if (Keyboard.isVisible()) Keyboard.dismiss();
        setDialog({ ...options, resolve });
        setIsVisible(true);
      }),
    [],
  );

  function settleDialog() {
    setDialog(null);
    dialog.resolve(resultRef.current);
  }

  function closeDialog(result) {
    resultRef.current = result;
    setIsVisible(false);
    // iOS can freeze if a picker opens while a Modal is closing, so there the caller waits for onDismiss.
    if (Platform.OS !== "ios") settleDialog();
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Dialog
          title={dialog.title}
          renderContent={dialog.renderContent}
          isVisible={isVisible}
          onClose={closeDialog}
          onDismiss={settleDialog}
        />
      )}
    </DialogContext>
  );
}
