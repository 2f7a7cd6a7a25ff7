import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";

/** A heading above a run of cards in a list. */
export function SectionHeading({ children }) {
  return (
    <AppText variant="strong" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 10 },
});
