import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

/** `options` are `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.field }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: palette.field },
              isSelected && { backgroundColor: palette.card },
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
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: CONTROL_RADIUS },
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
