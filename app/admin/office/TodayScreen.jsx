import { useState } from "react";
import { TotalsRow } from "@/components/attendance/TotalsRow";
import { Card } from "@/components/Card";
import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/Notice";
import { HeldNotices } from "@/components/office/HeldNotices";
import { MissingRegisterRow } from "@/components/office/MissingRegisterRow";
import { StudentContactsCard } from "@/components/office/StudentContactsCard";
import { QueryList } from "@/components/QueryList";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StatusMessage } from "@/components/StatusMessage";
import { useToday } from "@/hooks/office/useToday";
import { useSearch } from "@/hooks/useSearch";
import { formatDate } from "@/rules/schoolTime";
import { joinDetails, matchesSearch } from "@/utils/formatText";

const VIEWS = {
  missing: { label: "Missing", emptyMessage: "No register is missing." },
  absent: { label: "Absent", emptyMessage: "Nobody has been marked absent today." },
  late: { label: "Late", emptyMessage: "Nobody has been marked late today." },
};

function TodayHeader({ today, lists, view, onSelectView }) {
  const options = Object.entries(VIEWS).map(([value, { label }]) => ({
    value,
    label: `${label} ${lists[value].length}`,
  }));
  return (
    <>
      <HeldNotices heldNotices={today.held_notices} />
      {!today.is_school_day && (
        <Notice
          tone="info"
          title="No school today"
          message={joinDetails(today.closure_name, "No registers are due")}
        />
      )}
      {Object.values(today.totals).some((count) => count > 0) && (
        <Card title="Day registers so far">
          <TotalsRow totals={today.totals} />
        </Card>
      )}
      <SegmentedControl label="List" options={options} value={view} onChange={onSelectView} />
    </>
  );
}

export function TodayScreen() {
  const { query, date, lists } = useToday();
  const [view, setView] = useState("missing");
  const search = useSearch();
  const listsRegisters = view === "missing";
  const items = (lists?.[view] ?? []).filter((item) =>
    matchesSearch(joinDetails(item.class_label, item.full_name, item.teacher_name), search.term),
  );

  return (
    <Screen
      title="Today"
      subtitle={formatDate(date, "dddd D MMMM")}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryList
        query={query}
        items={items}
        getKey={(item) => `${item.class_id} ${listsRegisters ? item.period_id : item.id}`}
        search={search}
        isGrouped={listsRegisters}
        bottomPadding={24}
        header={
          lists && (
            <TodayHeader today={query.data} lists={lists} view={view} onSelectView={setView} />
          )
        }
        empty={<StatusMessage icon="checkmark-done" message={VIEWS[view].emptyMessage} />}
        renderItem={(item) =>
          listsRegisters ? (
            <MissingRegisterRow register={item} />
          ) : (
            <StudentContactsCard student={item} />
          )
        }
      />
    </Screen>
  );
}
