import { StyleSheet, View } from "react-native";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { usePalette } from "@/contexts/PaletteContext";

/** The whole row is the switch, which gives it a thumb-sized target. */
export function SwitchField({ label, hint, error, value, disabled, onChange }) {
  const palette = usePalette();
  const track = (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        disabled && styles.disabled,
        {
          backgroundColor: value ? palette.violet : palette.field,
          borderColor: value ? palette.link : palette.muted,
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: value ? palette.onViolet : palette.muted }]} />
    </View>
  );
  return (
    <View>
      <ListRow
        role="switch"
        aria-checked={value}
        disabled={disabled}
        title={label}
        subtitle={hint}
        badge={track}
        onPress={() => onChange(!value)}
      />
      <Notice message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderWidth: 1, borderRadius: 16 },
  trackOn: { alignItems: "flex-end" },
  disabled: { opacity: 0.5 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
