import { StyleSheet, View } from "react-native";
import { usePalette } from "@/contexts/PaletteContext";

/** Shows `list` beside the detail in `children`. The detail keeps its state when `list` comes and goes. */
export function SplitView({ list, children }) {
  const palette = usePalette();
  return (
    <View style={styles.split}>
      {Boolean(list) && <View style={[styles.list, { borderColor: palette.field }]}>{list}</View>}
      <View style={styles.detail}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: "row" },
  list: { width: 360, borderRightWidth: 1 },
  detail: { flex: 1 },
});
