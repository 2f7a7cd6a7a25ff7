import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { PickerTrigger } from "@/components/form/PickerTrigger";
import { IconButton } from "@/components/IconButton";
import { usePalette } from "@/contexts/PaletteContext";
import { addDays, formatDate } from "@/rules/schoolTime";
import { formatDay } from "@/utils/formatDates";
import { capitalize } from "@/utils/formatText";

/** Chooses a date up to `today`. */
export function DateStepper({ date, today, onChange }) {
  const palette = usePalette();
  const displayText =
    date === today ? formatDate(date, "[Today], D MMM") : capitalize(formatDay(date, today));
  return (
    <View style={[styles.stepper, { backgroundColor: palette.card }]}>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        size={18}
        onPress={() => onChange(addDays(date, -1))}
      />
      <PickerTrigger
        mode="date"
        label="Date"
        displayText={displayText}
        value={date}
        max={today}
        onChange={onChange}
        style={styles.date}
      >
        <AppText variant="strong" isCentered>
          {displayText}
        </AppText>
      </PickerTrigger>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        size={18}
        disabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", flexGrow: 1, flexShrink: 1, borderRadius: 24 },
  date: { flexGrow: 1, flexShrink: 1, justifyContent: "center", borderRadius: 24 },
});
