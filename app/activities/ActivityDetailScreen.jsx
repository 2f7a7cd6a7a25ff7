import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Notice } from "@/components/Notice";
import { AuthorActions } from "@/components/posts/AuthorActions";
import { FullTextCard } from "@/components/posts/FullTextCard";
import { QueryView } from "@/components/QueryView";
import { useActivityDetail } from "@/hooks/activities/useActivityDetail";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { toSchoolDate } from "@/rules/schoolTime";
import { formatActivityTime } from "@/utils/formatActivityTime";
import { formatDay } from "@/utils/formatDates";
import { capitalize, joinDetails } from "@/utils/formatText";

export function ActivityDetailScreen({ route, navigation }) {
  const { activityId } = route.params;
  const { query, kind, isAuthor, deletion } = useActivityDetail(activityId);
  const { today, utcOffsets } = useSchoolTime();

  return (
    <Screen
      title={capitalize(kind)}
      updatedAt={query.dataUpdatedAt}
      actions={
        isAuthor && (
          <AuthorActions
            deletion={deletion}
            onEdit={() => navigation.navigate("ActivityEditor", { draftId: activityId })}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <Notice message={deletion.errorMessage} />
        <QueryView query={query}>
          {(activity) => (
            <FullTextCard
              title={activity.title}
              details={joinDetails(
                activity.class_label,
                capitalize(formatDay(toSchoolDate(utcOffsets, activity.starts_at), today)),
                formatActivityTime(activity, utcOffsets),
                !isAuthor && activity.author_name,
              )}
              body={activity.description}
              photoKeys={activity.photo_keys}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
