import { StyleSheet, View } from "react-native";
import { usePalette } from "@/contexts/PaletteContext";

/** A horizontal bar. Without a `label` it is decoration beside text that gives the figure. */
export function Meter({ percent, label, color = "link", style }) {
  const palette = usePalette();
  const accessibilityProps = label
    ? {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuenow": percent,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
      }
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={[styles.track, { backgroundColor: palette.field }, style]}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: "hidden" },
});
