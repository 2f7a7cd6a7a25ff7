import { createContext, useContext } from "react";

export const DialogContext = createContext(null);

/**
 * Returns `showDialog({ title, renderContent(close) })`, which resolves to the value passed to `close`,
 * or to undefined if the user dismisses the dialog.
 */
export function useShowDialog() {
  return useContext(DialogContext);
}
