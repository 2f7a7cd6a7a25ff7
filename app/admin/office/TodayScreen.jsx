import { Screen } from "@/components/layout/Screen";
import { MissingRegisterRow } from "@/components/office/MissingRegisterRow";
import { StudentContactsCard } from "@/components/office/StudentContactsCard";
import { TodayHeader } from "@/components/office/TodayHeader";
import { QueryList } from "@/components/QueryList";
import { StatusMessage } from "@/components/StatusMessage";
import { useTodayList } from "@/hooks/office/useTodayList";
import { formatDate } from "@/rules/schoolTime";

export function TodayScreen() {
  const { query, date, search, items, listsRegisters, emptyMessage, viewProps } = useTodayList();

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
        header={query.data && <TodayHeader today={query.data} viewProps={viewProps} />}
        empty={<StatusMessage icon="checkmark-done" message={emptyMessage} />}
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
