import { StyleSheet, View } from "react-native";

/** Lays children side by side, wrapping when they do not fit. `isSpread` pushes them to the edges. */
export function Row({ isSpread = false, style, ...viewProps }) {
  return <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  spread: { justifyContent: "space-between" },
});
