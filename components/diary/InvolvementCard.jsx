import { AppText } from "@/components/AppText";
import { Button, ButtonHint } from "@/components/Button";
import { Card } from "@/components/Card";
import { FamilyMailNotice } from "@/components/families/FamilyMailNotice";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { PercentRing } from "@/components/PercentRing";
import { RowGroup } from "@/components/RowGroup";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { getNextReminderTime } from "@/rules/diary";
import { MINUTE_MS } from "@/rules/durations";
import { isReceiptUnreachable } from "@/rules/families";
import { formatDayAndTime } from "@/utils/formatDates";
import { formatSeenCount } from "@/utils/formatPeople";

const roundUpToMinute = (instant) => Math.ceil(instant / MINUTE_MS) * MINUTE_MS;

function getReminderBlocker({ entry, involvement, isOffline, schoolTime }) {
  if (involvement.seen_count === involvement.guardian_count) return "Everyone has seen this";
  const nextReminderAt = getNextReminderTime(entry.last_reminder_at, schoolTime.now);
  if (nextReminderAt)
    return `You can remind again ${formatDayAndTime(roundUpToMinute(nextReminderAt), schoolTime)}`;
  return isOffline ? "Reminders need a connection" : null;
}

export function InvolvementCard({ entry, involvement, reminder }) {
  const reminderBlocker = getReminderBlocker({
    entry,
    involvement,
    isOffline: useIsOffline(),
    schoolTime: useSchoolTime(),
  });
  const unreachableCount = involvement.items.filter(isReceiptUnreachable).length;
  return (
    <Card>
      <RowGroup>
        <ListRow
          leading={<PercentRing percent={involvement.seen_percent} />}
          title={formatSeenCount(involvement)}
          titleVariant="headline"
          subtitle={
            entry.requires_ack &&
            `acknowledged by ${involvement.ack_count} (${involvement.ack_percent}%)`
          }
        >
          {unreachableCount > 0 && (
            <AppText variant="caption" color="warning">
              {unreachableCount} cannot be reached by e-mail
            </AppText>
          )}
        </ListRow>
      </RowGroup>
      <FamilyMailNotice />
      <Notice message={reminder.errorMessage} />
      <Button
        label="Remind unseen"
        icon="notifications-outline"
        disabled={Boolean(reminderBlocker)}
        isBusy={reminder.isPending}
        onPress={reminder.run}
      />
      <ButtonHint text={reminderBlocker} />
    </Card>
  );
}
