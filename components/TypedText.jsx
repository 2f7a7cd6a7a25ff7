import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { isRightToLeft } from "@/utils/formatText";

/** Paragraphs that someone typed: selectable, and aligned as their script is read. */
export function TypedText({ color, children }) {
  return (
    <AppText selectable color={color} style={isRightToLeft(children) && styles.rightAligned}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  rightAligned: { textAlign: "right" },
});
