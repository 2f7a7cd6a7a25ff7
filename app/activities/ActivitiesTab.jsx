import { ActivityCard } from "@/components/activities/ActivityCard";
import { ClassScope } from "@/components/layout/ClassScope";
import { Screen } from "@/components/layout/Screen";
import { LocalDrafts } from "@/components/posts/LocalDrafts";
import { QueryList } from "@/components/QueryList";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StatusMessage } from "@/components/StatusMessage";
import { useActivityList } from "@/hooks/activities/useActivityList";
import { useSchoolTime } from "@/hooks/useSchoolTime";

const WHEN_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
];

function ClassActivities({ assignedClass, screenProps }) {
  const { query, search, when, selectWhen, openActivity, openDraft, addActivity } = useActivityList(
    assignedClass.id,
  );
  const { utcOffsets } = useSchoolTime();

  return (
    <Screen
      {...screenProps}
      updatedAt={query.dataUpdatedAt}
      addAction={{ label: "New activity", onPress: addActivity }}
    >
      <QueryList
        query={query}
        search={search}
        header={
          <>
            <SegmentedControl
              label="Upcoming or past"
              options={WHEN_OPTIONS}
              value={when}
              onChange={selectWhen}
            />
            <LocalDrafts kind="activity" classId={assignedClass.id} onOpen={openDraft} />
          </>
        }
        empty={
          <StatusMessage
            icon="images-outline"
            message={`No ${when} events or activities for ${assignedClass.label}.`}
            actionLabel="Add one"
            onAction={addActivity}
          />
        }
        renderItem={(activity) => (
          <ActivityCard
            activity={activity}
            utcOffsets={utcOffsets}
            onPress={() => openActivity(activity)}
          />
        )}
      />
    </Screen>
  );
}

export function ActivitiesTab() {
  return <ClassScope title="Activities" component={ClassActivities} />;
}
