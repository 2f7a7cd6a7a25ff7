import { useMemo, useState } from "react";
import { useSearch } from "@/hooks/useSearch";
import { joinDetails, matchesSearch } from "@/utils/formatText";

const LISTS = {
  problems: {
    label: "Problems",
    getText: (problem) => joinDetails(problem.name, problem.value, problem.message),
  },
  changes: { label: "Changes", getText: (change) => `${change.title} ${change.details.join(" ")}` },
  leavers: { label: "Missing", getText: (leaver) => `${leaver.full_name} ${leaver.class_label}` },
  excluded: { label: "Left out", getText: (change) => change.title },
};

/** The preview's non-empty lists as tabs, and the items of the chosen one that match the search. */
export function useReviewList(preview) {
  const [chosenTab, setTab] = useState(null);
  const search = useSearch();
  const lists = useMemo(
    () => ({
      problems: preview.problems,
      changes: preview.changes.filter((change) => change.action !== "excluded"),
      leavers: preview.leavers,
      excluded: preview.changes.filter((change) => change.action === "excluded"),
    }),
    [preview],
  );
  const tabs = Object.entries(LISTS)
    .filter(([name]) => lists[name].length > 0)
    .map(([name, { label }]) => ({ value: name, label: `${label} ${lists[name].length}` }));
  const tab = (tabs.find(({ value }) => value === chosenTab) ?? tabs[0])?.value ?? "changes";
  const items = useMemo(
    () =>
      lists[tab].filter(
        (item) => !search.term || matchesSearch(LISTS[tab].getText(item), search.term),
      ),
    [lists, tab, search.term],
  );
  return { tabs, tab, setTab, items, search };
}
