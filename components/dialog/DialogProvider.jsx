import { useCallback, useRef, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { Dialog } from "@/components/dialog/Dialog";
import { DialogContext } from "@/contexts/DialogContext";

/** Hosts the app's only Modal, because iOS shows one at a time. Further dialogs wait in a queue. */
export function DialogProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const [closing, setClosing] = useState(null);
  const nextIdRef = useRef(0);
  const [dialog] = queue;

  const showDialog = useCallback(
    (options) =>
      new Promise((resolve) => {
        if (Keyboard.isVisible()) Keyboard.dismiss();
        const request = { ...options, id: nextIdRef.current++, resolve };
        setQueue((requests) => [...requests, request]);
      }),
    [],
  );

  function settleDialog(result) {
    setQueue((requests) => requests.filter((request) => request !== dialog));
    setClosing(null);
    dialog.resolve(result);
  }

  function closeDialog(result) {
    // iOS can freeze if a picker opens while a Modal is closing, so there the caller waits for onDismiss.
    if (Platform.OS === "ios") setClosing((current) => current ?? { result });
    else settleDialog(result);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Dialog
          key={dialog.id}
          title={dialog.title}
          renderContent={dialog.renderContent}
          isVisible={!closing}
          onClose={closeDialog}
          onDismiss={() => settleDialog(closing?.result)}
        />
      )}
    </DialogContext>
  );
}
