import { useRef, useState } from "react";
import { getErrorMessage } from "@/services/errors";

/** Wraps an async `action` for a button: `run` ignores repeats while pending and keeps the error's message. */
export function useAction(action) {
  const [state, setState] = useState({ isPending: false, errorMessage: null });
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isPending: true, errorMessage: null });
    let errorMessage = null;
    try {
      await action(...args);
    } catch (error) {
      errorMessage = getErrorMessage(error);
    }
    isRunningRef.current = false;
    setState({ isPending: false, errorMessage });
  }

  return { ...state, run };
}
