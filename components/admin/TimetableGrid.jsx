import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { SCROLL_VIEW_PROPS } from "@/components/layout/ScrollBody";
import { Touchable } from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { joinDetails } from "@/utils/formatText";

const MIN_COLUMN_WIDTH = 100;

/** The period numbers in use, and the next one, so that every day has a free cell. */
function listRowIndexes(days) {
  const indexes = days.flatMap(({ periods }) => periods.map(({ index }) => index));
  return [...new Set([...indexes, Math.max(0, ...indexes) + 1])].sort(
    (first, second) => first - second,
  );
}

function PeriodCell({ day, index, onAdd, onOpen }) {
  const palette = usePalette();
  const period = day.periods.find((candidate) => candidate.index === index);
  if (!period) {
    return (
      <IconButton
        icon="add"
        label={`Add period ${index} on ${day.name}`}
        onPress={() => onAdd({ weekday: day.weekday, index })}
        style={[styles.cell, styles.freeCell, { borderColor: palette.outline }]}
      />
    );
  }

  const times = `${period.starts}–${period.ends}`;
  const teacherText = period.teacher_name ?? "Needs a teacher";
  return (
    <Touchable
      aria-label={joinDetails(period.subject, times, teacherText, `${day.name}, period ${index}`)}
      onPress={() => onOpen(period.id)}
      style={[
        styles.cell,
        { backgroundColor: period.teacher_id ? palette.paper : palette.warningTint },
      ]}
    >
      <AppText variant="strong" style={styles.subject}>
        {period.subject}
      </AppText>
      <AppText variant="footnote" color="muted">
        {times}
      </AppText>
      <AppText variant="footnote" color={period.teacher_id ? "muted" : "warning"}>
        {teacherText}
      </AppText>
    </Touchable>
  );
}

/** A column for each of useTimetable's `days` and a row for each period number. */
export function TimetableGrid({ days, onAdd, onOpen }) {
  const minWidth = days.length * MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card>
      <ScrollView
        {...SCROLL_VIEW_PROPS}
        horizontal
        contentContainerStyle={[styles.grid, { minWidth }]}
      >
        <View style={styles.row}>
          <View style={styles.rowHeading} />
          {days.map(({ name }) => (
            <AppText key={name} variant="label" color="plum" isCentered style={styles.column}>
              {name}
            </AppText>
          ))}
        </View>
        {listRowIndexes(days).map((index) => (
          <View key={index} style={styles.row}>
            <AppText
              variant="label"
              color="muted"
              maxFontSizeMultiplier={1.1}
              style={styles.rowHeading}
            >
              P{index}
            </AppText>
            {days.map((day) => (
              <View key={day.weekday} style={styles.column}>
                <PeriodCell day={day} index={index} onAdd={onAdd} onOpen={onOpen} />
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { width: "100%", flexDirection: "column", gap: 6 },
  row: { flexDirection: "row", gap: 6 },
  rowHeading: { width: 30, flexShrink: 0, alignSelf: "center" },
  column: { flex: 1 },
  subject: { fontSize: 14, lineHeight: 20 },
  cell: { flexGrow: 1, padding: 8, borderRadius: CONTROL_RADIUS },
  freeCell: { borderWidth: 1, borderStyle: "dashed" },
});
