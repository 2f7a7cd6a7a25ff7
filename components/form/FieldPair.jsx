import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** Two fields side by side, stacked when their `minWidths` do not fit at the user's text size. */
export function FieldPair({ minWidths = [120, 120], children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.pair}>
      {Children.toArray(children).map((field, index) => (
        <View key={field.key} style={[styles.field, { flexBasis: minWidths[index] * fontScale }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  field: { flexGrow: 1, flexShrink: 1 },
});
