import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/layout/Row";
import { countTotals } from "@/rules/attendance";
import { formatDayAndTime } from "@/utils/formatDates";
import { joinDetails } from "@/utils/formatText";
import { formatTotals } from "@/utils/registers";

function describeState({ kind, state, reason, queuedAt }, schoolTime) {
  if (state === "waiting")
    return {
      tone: "warning",
      label: "Waiting",
      explanation: `Waiting for a connection since ${formatDayAndTime(queuedAt, schoolTime)}`,
    };
  return {
    tone: "danger",
    label: kind === "register" ? "Not saved" : "Failed",
    explanation:
      state === "conflict"
        ? "This register was changed on another device. Open it to choose."
        : reason,
  };
}

export function UnsentItemCard({ item, schoolTime, onOpen, onRetry, onDiscard }) {
  const { payload } = item;
  const { tone, label, explanation } = describeState(item, schoolTime);
  return (
    <Card>
      <Row isSpread>
        <AppText variant="strong" style={styles.title}>
          {payload.title}
        </AppText>
        <Badge tone={tone} label={label} />
      </Row>
      <AppText selectable>
        {item.kind === "register"
          ? formatTotals(countTotals(payload.marks))
          : joinDetails(payload.photos.length > 0 && "Photo", payload.text)}
      </AppText>
      <AppText variant="caption" color={tone}>
        {explanation}
      </AppText>
      <Row>
        {onOpen && <Button label="Open" variant="secondary" isCompact onPress={onOpen} />}
        {item.state !== "conflict" && (
          <Button label="Retry" variant="secondary" isCompact onPress={onRetry} />
        )}
        <Button label="Discard" variant="danger" isCompact onPress={onDiscard} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
