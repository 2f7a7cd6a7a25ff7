import { StyleSheet, useWindowDimensions, View } from "react-native";
import { usePalette } from "@/contexts/PaletteContext";

/** Shows `list` beside the detail in `children`. The detail keeps its state when `list` comes and goes. */
export function SplitView({ list, listWidth = 360, children }) {
  const palette = usePalette();
  const width = listWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.split}>
      {Boolean(list) && (
        <View style={[styles.list, { width, borderColor: palette.field }]}>{list}</View>
      )}
      <View style={styles.detail}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: "row" },
  list: { maxWidth: "45%", borderRightWidth: 1 },
  detail: { flex: 1 },
});
