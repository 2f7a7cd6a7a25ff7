import { AppText } from "@/components/AppText";
import { ScopeBadge } from "@/components/broadcasts/ScopeBadge";
import { ListRow } from "@/components/ListRow";
import { useProfile } from "@/contexts/SessionContext";
import { useIsBroadcastUnread } from "@/hooks/broadcasts/useIsBroadcastUnread";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatTimeOrDay } from "@/utils/formatDates";
import { capitalize, joinDetails } from "@/utils/formatText";

export function BroadcastRow({ broadcast, onPress }) {
  const { user } = useProfile();
  const schoolTime = useSchoolTime();
  const isUnread = useIsBroadcastUnread(broadcast);
  return (
    <ListRow
      title={broadcast.title}
      titleVariant={isUnread ? "bold" : "body"}
      badge={<ScopeBadge broadcast={broadcast} />}
      onPress={onPress}
    >
      <AppText variant="caption" color="muted">
        {isUnread && (
          <AppText variant="caption" color="link">
            {"Unread · "}
          </AppText>
        )}
        {joinDetails(
          capitalize(formatTimeOrDay(broadcast.sent_at, schoolTime)),
          broadcast.author_id === user.id ? "You" : broadcast.author_name,
        )}
      </AppText>
    </ListRow>
  );
}
