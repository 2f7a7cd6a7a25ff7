import { Platform } from "react-native";

/** Returns a function that gives a browser's keyboard focus back to the control that has it now. */
export function captureKeyboardFocus() {
  if (Platform.OS !== "web") return () => {};
  const control = document.activeElement;
  // Waits a frame, because a busy control stays disabled until its action has ended.
  return () =>
    requestAnimationFrame(() => {
      if (document.activeElement === document.body) control.focus();
    });
}
