import { useState } from "react";
import { ActivityCard } from "@/components/activities/ActivityCard";
import { Button } from "@/components/Button";
import { EntryCard } from "@/components/diary/EntryCard";
import { FullTextCard } from "@/components/posts/FullTextCard";
import { QueryList } from "@/components/QueryList";
import { SectionHeading } from "@/components/SectionHeading";
import { StatusMessage } from "@/components/StatusMessage";
import { ENDPOINTS } from "@/config/endpoints";
import { useRecordList } from "@/hooks/records/useRecordQueries";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatFullDate, toSchoolDate } from "@/rules/schoolTime";
import { formatActivityTime } from "@/utils/formatActivityTime";
import { formatSeenCount } from "@/utils/formatPeople";
import { joinDetails } from "@/utils/formatText";

/** Shows `renderSummary(expand)` until it is pressed, then the whole of `post`. */
function ExpandablePost({ post, body, details, renderSummary }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) return renderSummary(() => setIsExpanded(true));
  return (
    <FullTextCard
      title={post.title}
      details={joinDetails(post.author_name, ...details)}
      body={body}
      photoKeys={post.photo_keys}
    >
      <Button label="Show less" variant="text" isCompact onPress={() => setIsExpanded(false)} />
    </FullTextCard>
  );
}

export function ArchivedDiary({ classId, header }) {
  const list = useRecordList(ENDPOINTS.admin.archivedDiary(classId));
  const { today } = useSchoolTime();
  return (
    <QueryList
      {...list}
      header={header}
      bottomPadding={24}
      empty={<StatusMessage icon="book-outline" message="This class had no diary entries." />}
      renderItem={(entry, index) => (
        <>
          {entry.entry_date !== list.query.data[index - 1]?.entry_date && (
            <SectionHeading>{formatFullDate(entry.entry_date)}</SectionHeading>
          )}
          <ExpandablePost
            post={entry}
            body={entry.body}
            details={[
              entry.due_date && `Due ${formatFullDate(entry.due_date)}`,
              formatSeenCount(entry),
              entry.requires_ack && `acknowledged by ${entry.ack_count}`,
              entry.edited_at && "edited",
            ]}
            renderSummary={(expand) => <EntryCard entry={entry} today={today} onPress={expand} />}
          />
        </>
      )}
    />
  );
}

export function ArchivedActivities({ classId, header }) {
  const list = useRecordList(ENDPOINTS.admin.archivedActivities(classId));
  const { utcOffsets } = useSchoolTime();
  return (
    <QueryList
      {...list}
      header={header}
      bottomPadding={24}
      empty={<StatusMessage icon="images-outline" message="This class had no activities." />}
      renderItem={(activity) => (
        <ExpandablePost
          post={activity}
          body={activity.description}
          details={[
            formatFullDate(toSchoolDate(utcOffsets, activity.starts_at)),
            formatActivityTime(activity, utcOffsets),
          ]}
          renderSummary={(expand) => (
            <ActivityCard activity={activity} utcOffsets={utcOffsets} onPress={expand} />
          )}
        />
      )}
    />
  );
}
