import { ScopeBadge } from "@/components/broadcasts/ScopeBadge";
import { Row } from "@/components/layout/Row";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { FullTextCard } from "@/components/posts/FullTextCard";
import { QueryView } from "@/components/QueryView";
import { useBroadcastDetail } from "@/hooks/broadcasts/useBroadcastDetail";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatDayAndTime } from "@/utils/formatDates";
import { joinDetails } from "@/utils/formatText";

export function BroadcastDetailScreen({ route }) {
  const query = useBroadcastDetail(route.params.broadcastId);
  const schoolTime = useSchoolTime();
  return (
    <Screen title="Broadcast" updatedAt={query.dataUpdatedAt}>
      <ScrollBody>
        <QueryView query={query}>
          {(broadcast) => (
            <FullTextCard
              header={
                <Row>
                  <ScopeBadge broadcast={broadcast} />
                </Row>
              }
              title={broadcast.title}
              details={joinDetails(
                broadcast.author_name,
                formatDayAndTime(broadcast.sent_at, schoolTime),
              )}
              body={broadcast.body}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
