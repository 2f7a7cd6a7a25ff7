import { QueryObserver } from "@tanstack/react-query";

/** Keeps a query fresh without a screen and calls `onData` with each new result. Returns an unsubscribe function. */
export function observeQuery(queryClient, queryOptions, onData = () => {}) {
  const observer = new QueryObserver(queryClient, {
    ...queryOptions,
    notifyOnChangeProps: ["data", "dataUpdatedAt"],
  });
  return observer.subscribe(({ data }) => {
    if (data) onData(data);
  });
}
