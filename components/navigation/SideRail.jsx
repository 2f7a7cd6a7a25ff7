import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TabButton } from "@/components/navigation/TabButton";
import { usePalette } from "@/contexts/PaletteContext";
import { useTabItems } from "@/hooks/useTabItems";

const HOME_ITEM = { name: "Home", icon: "home" };

/** The wide layout's tab bar. It lives outside the stack, so it stays beside detail screens. */
export function SideRail({ navigationRef }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const items = [HOME_ITEM, ...useTabItems()];
  const [activeName, setActiveName] = useState(HOME_ITEM.name);

  useEffect(() => {
    function readActiveTab() {
      const tabState = navigationRef.isReady() && navigationRef.getRootState().routes[0].state;
      if (tabState) setActiveName(tabState.routes[tabState.index].name);
    }
    readActiveTab();
    return navigationRef.addListener("state", readActiveTab);
  }, [navigationRef]);

  return (
    <View
      role="navigation"
      style={[styles.rail, { backgroundColor: palette.violet, paddingTop: insets.top + 16 }]}
    >
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {items.map((item) => (
          <TabButton
            key={item.name}
            {...item}
            isActive={item.name === activeName}
            isTabStop={item.name === activeName}
            onPress={() => navigationRef.navigate("Tabs", { screen: item.name }, { pop: true })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 96, paddingHorizontal: 4 },
  tabs: { gap: 8 },
});
