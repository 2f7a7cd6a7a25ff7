import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { countTotals } from "@/rules/attendance";
import { joinDetails } from "@/utils/formatText";
import { formatTotals } from "@/utils/registers";

const MAX_NAMED_STUDENT_COUNT = 3;

function describeRemainingWork({ query, marks, queuedItem, hasEdits }) {
  const unmarkedNames = marks.filter((mark) => !mark.status).map((mark) => mark.full_name);
  if (unmarkedNames.length > 0) {
    const isNearlyDone =
      unmarkedNames.length <= MAX_NAMED_STUDENT_COUNT && unmarkedNames.length < marks.length;
    return isNearlyDone ? `Still to mark: ${joinDetails(...unmarkedNames)}` : null;
  }
  if (queuedItem && queuedItem.state !== "waiting") return "Not saved: see the top of the register";
  return hasEdits && (query.data.saved_at || queuedItem) ? "Changes not saved" : null;
}

/** Sits in the footer, so that it is always in view and never moves a row under the teacher's thumb. */
export function RegisterStatusLine({ register }) {
  const { replacedMarks, restoreReplacedMarks } = register;
  const canUndo = replacedMarks.length > 0;
  const message = canUndo
    ? `${formatTotals(countTotals(replacedMarks))} changed to present`
    : describeRemainingWork(register);
  if (!message) return null;

  return (
    <View style={styles.line}>
      <Icon name="alert-circle" size={18} color="warning" />
      <AppText
        variant="caption"
        color="warning"
        role="status"
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </AppText>
      {canUndo && (
        <Button
          label="Undo"
          icon="arrow-undo"
          variant="secondary"
          isCompact
          onPress={restoreReplacedMarks}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  message: { flex: 1 },
});
