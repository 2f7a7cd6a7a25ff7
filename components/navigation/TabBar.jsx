import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TabButton } from "@/components/navigation/TabButton";
import { usePalette } from "@/contexts/PaletteContext";
import { useIsWide } from "@/hooks/useIsWide";
import { useTabItems } from "@/hooks/useTabItems";

export function TabBar({ activeName, onSelect }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const items = useTabItems();
  if (useIsWide()) return null;
  // Home has no tab here.
  const tabStop = items.find(({ name }) => name === activeName) ?? items[0];
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: palette.violet, paddingBottom: Math.max(insets.bottom, 4) },
      ]}
    >
      {items.map((item) => (
        <TabButton
          key={item.name}
          {...item}
          isActive={item.name === activeName}
          isTabStop={item === tabStop}
          onPress={() => onSelect(item.name)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: 4,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  tab: { flexGrow: 1 },
});
