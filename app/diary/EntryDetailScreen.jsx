import { EarlierVersions } from "@/components/diary/EarlierVersions";
import { InvolvementCard } from "@/components/diary/InvolvementCard";
import { ReceiptRow } from "@/components/diary/ReceiptRow";
import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/Notice";
import { AuthorActions } from "@/components/posts/AuthorActions";
import { FullTextCard } from "@/components/posts/FullTextCard";
import { QueryList } from "@/components/QueryList";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StatusMessage } from "@/components/StatusMessage";
import { useEntryDetail } from "@/hooks/diary/useEntryDetail";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatDay, formatTimestamp } from "@/utils/formatDates";
import { capitalize, joinDetails } from "@/utils/formatText";

export function EntryDetailScreen({ route, navigation }) {
  const { entryId } = route.params;
  const { entry, isAuthor, receiptsQuery, receipts, filterProps, reminder, deletion } =
    useEntryDetail(entryId);
  const schoolTime = useSchoolTime();
  const hasGuardians = receiptsQuery.data?.guardian_count > 0;

  const header = entry && (
    <>
      <Notice message={deletion.errorMessage} />
      <FullTextCard
        title={entry.title}
        details={joinDetails(
          entry.class_label,
          !isAuthor && entry.author_name,
          entry.due_date && `Due ${formatDay(entry.due_date, schoolTime.today)}`,
          entry.published_at && `Posted ${formatTimestamp(entry.published_at, schoolTime)}`,
          entry.edited_at && "edited",
        )}
        body={entry.body}
        photoKeys={entry.photo_keys}
      >
        {Boolean(entry.edited_at) && <EarlierVersions entryId={entryId} schoolTime={schoolTime} />}
      </FullTextCard>
      {hasGuardians && (
        <InvolvementCard entry={entry} involvement={receiptsQuery.data} reminder={reminder} />
      )}
      {hasGuardians && <SegmentedControl label="Filter parents" {...filterProps} />}
    </>
  );

  return (
    <Screen
      title={capitalize(entry?.type ?? "entry")}
      updatedAt={receiptsQuery.dataUpdatedAt}
      actions={
        isAuthor && (
          <AuthorActions
            deletion={deletion}
            onEdit={() => navigation.navigate("EntryEditor", { draftId: entryId })}
          />
        )
      }
    >
      <QueryList
        query={receiptsQuery}
        items={receipts}
        getKey={(receipt) => receipt.guardian_id}
        isGrouped
        bottomPadding={24}
        header={header}
        empty={
          <StatusMessage
            icon="people-outline"
            message={
              hasGuardians
                ? "Nobody is in this group."
                : "This class has no guardians yet. Your school admin can add them."
            }
          />
        }
        renderItem={(receipt) => (
          <ReceiptRow
            receipt={receipt}
            onChat={() => navigation.navigate("Thread", { guardianId: receipt.guardian_id })}
          />
        )}
      />
    </Screen>
  );
}
