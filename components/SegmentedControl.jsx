import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { PairedRow } from "@/components/layout/PairedRow";
import { Touchable } from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

/** `options` are `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const palette = usePalette();
  const tabStop = options.find((option) => option.value === value) ?? options[0];
  return (
    <PairedRow
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: palette.field, borderColor: palette.outline },
        style,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            isTabStop={option === tabStop}
            selectsOnArrow
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: palette.field },
              isSelected && { backgroundColor: palette.raised },
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? "ink" : "muted"}
              isCentered
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </PairedRow>
  );
}

const styles = StyleSheet.create({
  track: { borderWidth: 1, borderRadius: CONTROL_RADIUS + 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 3,
    borderRadius: CONTROL_RADIUS,
  },
  label: { fontSize: 14 },
});
