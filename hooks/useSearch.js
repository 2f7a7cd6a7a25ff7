import { useEffect, useState } from "react";

const DEBOUNCE_MS = 250;

/** `text` follows typing at once; `term` follows once typing pauses. */
export function useSearch() {
  const [text, setText] = useState("");
  const [term, setTerm] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setTerm(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, term, setText };
}
