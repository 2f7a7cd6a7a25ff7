import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { Dialog } from "@/components/dialog/Dialog";
import { DialogContext } from "@/contexts/DialogContext";
import { captureKeyboardFocus } from "@/services/device/keyboardFocus";

/** Hosts the app's only Modal, because iOS shows one at a time. Further dialogs wait in a queue. */
export function DialogProvider({ navigationRef, children }) {
  const [queue, setQueue] = useState([]);
  const [closing, setClosing] = useState(null);
  const nextIdRef = useRef(0);
  const [dialog] = queue;

  const showDialog = useCallback(
    (options) => {
      const restoreFocus = captureKeyboardFocus();
      const routeKey = navigationRef.getCurrentRoute().key;
      if (Keyboard.isVisible()) Keyboard.dismiss();
      return new Promise((resolve) => {
        const request = { ...options, id: nextIdRef.current++, routeKey, resolve };
        setQueue((requests) => [...requests, request]);
      }).finally(restoreFocus);
    },
    [navigationRef],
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

  // The browser's Back button or a link can change the screen under a dialog.
  const handleNavigation = useEffectEvent(() => {
    if (dialog && dialog.routeKey !== navigationRef.getCurrentRoute().key) closeDialog(undefined);
  });
  useEffect(() => navigationRef.addListener("state", handleNavigation), [navigationRef]);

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
