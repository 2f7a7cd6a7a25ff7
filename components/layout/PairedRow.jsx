import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** A row whose children wrap in pairs, so that four become two and two rather than three and one. */
export function PairedRow({ gap = 0, style, children, ...viewProps }) {
  const items = Children.toArray(children);
  const pairs = items.flatMap((item, index) =>
    index % 2 === 0 ? [items.slice(index, index + 2)] : [],
  );
  return (
    <View style={[styles.row, { gap }, style]} {...viewProps}>
      {pairs.map((pair) => (
        <View key={pair[0].key} style={[styles.pair, { gap, flexGrow: pair.length }]}>
          {pair}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  pair: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1 },
});
