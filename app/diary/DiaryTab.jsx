import { EntryCard } from "@/components/diary/EntryCard";
import { FamiliesButton } from "@/components/diary/FamiliesButton";
import { ClassScope } from "@/components/layout/ClassScope";
import { Screen } from "@/components/layout/Screen";
import { LocalDrafts } from "@/components/posts/LocalDrafts";
import { QueryList } from "@/components/QueryList";
import { SectionHeading } from "@/components/SectionHeading";
import { StatusMessage } from "@/components/StatusMessage";
import { useEntryList } from "@/hooks/diary/useEntryList";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatDay } from "@/utils/formatDates";
import { capitalize } from "@/utils/formatText";

function ClassDiary({ assignedClass, screenProps }) {
  const { query, search, openEntry, openDraft, addEntry } = useEntryList(assignedClass.id);
  const { today } = useSchoolTime();

  return (
    <Screen
      {...screenProps}
      actions={
        <>
          <FamiliesButton />
          {screenProps.actions}
        </>
      }
      updatedAt={query.dataUpdatedAt}
      addAction={{ label: "New entry", onPress: addEntry }}
    >
      <QueryList
        query={query}
        search={search}
        header={<LocalDrafts kind="entry" classId={assignedClass.id} onOpen={openDraft} />}
        empty={
          <StatusMessage
            icon="book-outline"
            message={`No homework or notes for ${assignedClass.label} yet.`}
            actionLabel="Write the first entry"
            onAction={addEntry}
          />
        }
        renderItem={(entry, index) => (
          <>
            {entry.entry_date !== query.data[index - 1]?.entry_date && (
              <SectionHeading>{capitalize(formatDay(entry.entry_date, today))}</SectionHeading>
            )}
            <EntryCard entry={entry} today={today} onPress={() => openEntry(entry)} />
          </>
        )}
      />
    </Screen>
  );
}

export function DiaryTab() {
  return <ClassScope title="Diary" component={ClassDiary} />;
}
