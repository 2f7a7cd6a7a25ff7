import { useState } from "react";
import { useToday } from "@/hooks/office/useToday";
import { useSearch } from "@/hooks/useSearch";
import { joinDetails, matchesSearch } from "@/utils/formatText";

const VIEWS = {
  missing: { label: "Missing", emptyMessage: "No register is missing." },
  absent: { label: "Absent", emptyMessage: "Nobody has been marked absent today." },
  late: { label: "Late", emptyMessage: "Nobody has been marked late today." },
};

/** The chosen one of Today's lists, filtered by the search. `viewProps` are a SegmentedControl's. */
export function useTodayList() {
  const { query, date, lists } = useToday();
  const [view, setView] = useState("missing");
  const search = useSearch();
  const listItems = (viewName) => lists?.[viewName] ?? [];
  const options = Object.entries(VIEWS).map(([value, { label }]) => ({
    value,
    label: `${label} ${listItems(value).length}`,
  }));

  return {
    query,
    date,
    search,
    items: listItems(view).filter((item) =>
      matchesSearch(joinDetails(item.class_label, item.full_name, item.teacher_name), search.term),
    ),
    listsRegisters: view === "missing",
    emptyMessage: VIEWS[view].emptyMessage,
    viewProps: { options, value: view, onChange: setView },
  };
}
