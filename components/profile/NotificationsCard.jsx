import { Card } from "@/components/Card";
import { TimeField } from "@/components/form/DateTimeFields";
import { FieldPair } from "@/components/form/FieldPair";
import { SwitchField } from "@/components/form/SwitchField";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";

const TOGGLES = {
  notify_chat: "Chat messages",
  notify_school_broadcasts: "School broadcasts",
  notify_class_broadcasts: "Class broadcasts",
};
const DEFAULT_QUIET_HOURS = { quiet_starts: "18:00", quiet_ends: "07:30" };
const NO_QUIET_HOURS = { quiet_starts: null, quiet_ends: null };

export function NotificationsCard({ settings, errorMessage, onChange }) {
  const hasQuietHours = settings.quiet_starts !== null;
  return (
    <Card title="Notifications">
      <RowGroup>
        {Object.entries(TOGGLES).map(([field, label]) => (
          <SwitchField
            key={field}
            label={label}
            value={settings[field]}
            onChange={(isOn) => onChange({ [field]: isOn })}
          />
        ))}
        <SwitchField
          label="Quiet hours"
          hint="Messages still arrive, nothing alerts, and parents see when you are back."
          value={hasQuietHours}
          onChange={(isOn) => onChange(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
        />
      </RowGroup>
      {hasQuietHours && (
        <FieldPair>
          <TimeField
            label="Quiet from"
            value={settings.quiet_starts}
            onChange={(time) => onChange({ quiet_starts: time })}
          />
          <TimeField
            label="Back at"
            value={settings.quiet_ends}
            onChange={(time) => onChange({ quiet_ends: time })}
          />
        </FieldPair>
      )}
      <Notice message={errorMessage} />
    </Card>
  );
}
