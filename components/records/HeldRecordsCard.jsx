import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";

const RECORD_TYPES = [
  { key: "guardians", label: "Guardians", icon: "people-outline" },
  { key: "marks", label: "Attendance marks", icon: "checkbox-outline" },
  { key: "receipts", label: "Diary receipts", icon: "book-outline" },
  { key: "messages", label: "Chat messages", icon: "chatbubbles-outline" },
  { key: "photos", label: "Photos in chats", icon: "images-outline" },
];

export function HeldRecordsCard({ counts }) {
  return (
    <Card title="What is held">
      <RowGroup>
        {RECORD_TYPES.map(({ key, label, icon }) => (
          <ListRow
            key={key}
            leading={<Icon name={icon} color="muted" />}
            title={label}
            titleVariant="body"
            trailing={<AppText variant="bold">{counts[key]}</AppText>}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
