import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row } from "@/components/layout/Row";
import { Meter } from "@/components/Meter";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { calculatePercent } from "@/rules/diary";
import { formatDay } from "@/utils/formatDates";
import { formatSeenCount } from "@/utils/formatPeople";

const TYPE_BADGES = {
  homework: { label: "Homework", icon: "pencil", tone: "warning" },
  note: { label: "Note", icon: "document-text-outline", tone: "info" },
};

export function EntryCard({ entry, today, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row isSpread>
        <Badge {...TYPE_BADGES[entry.type]} />
        {Boolean(entry.due_date) && (
          <AppText variant="caption" color="muted">
            Due {formatDay(entry.due_date, today)}
          </AppText>
        )}
      </Row>
      <AppText variant="strong">{entry.title}</AppText>
      <PhotoGrid photoKeys={entry.photo_keys} isPreview />
      <Row>
        {entry.status === "draft" ? (
          <Badge label="Draft · only you can see it" />
        ) : (
          <>
            <Meter
              percent={calculatePercent(entry.seen_count, entry.guardian_count) ?? 0}
              style={styles.meter}
            />
            <AppText variant="caption" color="muted">
              {formatSeenCount(entry)}
            </AppText>
          </>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  meter: { flexGrow: 1, flexBasis: 60 },
});
