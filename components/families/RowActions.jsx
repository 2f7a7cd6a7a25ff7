import { StyleSheet, View } from "react-native";

/** Bare icon buttons at the end of a ListRow, with the last icon aligned to the row's edge. */
export function RowActions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", marginHorizontal: -10 },
});
