import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/contexts/PaletteContext";

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: usePalette().field }]} />;
}

/** A short run of rows inside a Card, with a divider between them. */
export function RowGroup({ children }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginVertical: -6 },
  divider: { height: 1 },
});
