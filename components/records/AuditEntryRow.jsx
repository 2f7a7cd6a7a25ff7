import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { ListRow } from "@/components/ListRow";
import { formatDayAndTime } from "@/utils/formatDates";
import { joinDetails } from "@/utils/formatText";

const ICONS_BY_VERB = {
  create: "add",
  delete: "remove",
  invite: "mail-outline",
  export: "download-outline",
  erase: "trash-outline",
  read: "eye-outline",
  end: "flag-outline",
};

export function AuditEntryRow({ entry, schoolTime }) {
  const [, verb] = entry.action.split(".");
  return (
    <ListRow
      leading={<Avatar icon={ICONS_BY_VERB[verb] ?? "create-outline"} />}
      title={entry.summary}
      titleVariant="body"
      subtitle={joinDetails(entry.staff_name, formatDayAndTime(entry.created_at, schoolTime))}
    >
      {Boolean(entry.reason) && (
        <AppText variant="caption" color="plum">
          Reason: {entry.reason}
        </AppText>
      )}
    </ListRow>
  );
}
