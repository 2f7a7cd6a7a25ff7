import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";

export function ListIntro({ title, summary }) {
  return (
    <View style={styles.intro}>
      <AppText variant="heading" color="plum" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="muted">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { marginTop: 4, paddingHorizontal: 16 },
});
