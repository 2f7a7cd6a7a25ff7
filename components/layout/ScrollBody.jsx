import { Platform, ScrollView, StyleSheet } from "react-native";
import { PullToRefresh } from "@/components/layout/PullToRefresh";
import { CONTENT_COLUMN } from "@/constants/layout";

export const SCROLL_VIEW_PROPS = {
  // Otherwise the first tap only closes the keyboard.
  keyboardShouldPersistTaps: "handled",
  // A browser scrolls by keyboard only what can take focus.
  ...(Platform.OS === "web" && { tabIndex: 0 }),
};

export function ScrollBody({ onRefresh, children }) {
  return (
    <ScrollView
      {...SCROLL_VIEW_PROPS}
      contentContainerStyle={styles.content}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: 12, paddingBottom: 24 },
});
