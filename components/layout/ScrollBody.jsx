import { Platform, ScrollView, StyleSheet } from "react-native";
import { PullToRefresh } from "@/components/layout/PullToRefresh";
import { CONTENT_COLUMN } from "@/constants/layout";
import { useIsWide } from "@/hooks/useIsWide";

export const SCROLL_VIEW_PROPS = {
  // Otherwise the first tap only closes the keyboard.
  keyboardShouldPersistTaps: "handled",
  // A browser scrolls by keyboard only what can take focus.
  ...(Platform.OS === "web" && { tabIndex: 0 }),
};

/** The contentContainerStyle that a screen's scroll view starts from. */
export function useContentStyle() {
  return [CONTENT_COLUMN, useIsWide() && styles.wideContent];
}

export function ScrollBody({ onRefresh, children }) {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      {...SCROLL_VIEW_PROPS}
      contentContainerStyle={[contentStyle, styles.content]}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingBottom: 24 },
  wideContent: { paddingTop: 16 },
});
