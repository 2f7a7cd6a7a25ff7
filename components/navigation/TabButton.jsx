import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { CountBadge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

export function TabButton({ name, icon, unreadCount, isActive, style, ...touchableProps }) {
  const palette = usePalette();
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={unreadCount ? `${name}, ${unreadCount} unread` : name}
      style={[styles.tab, style]}
      {...touchableProps}
    >
      <View style={styles.icon}>
        {isActive && (
          <View style={[styles.highlight, { backgroundColor: palette.violetHighlight }]} />
        )}
        <Icon name={isActive ? icon : `${icon}-outline`} color="onViolet" />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <AppText variant="badge" color="onViolet" maxFontSizeMultiplier={1.1} style={styles.label}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: "center", gap: 2, paddingVertical: 8, borderRadius: CONTROL_RADIUS },
  icon: { width: 44, height: 30, alignItems: "center", justifyContent: "center" },
  highlight: { position: "absolute", top: 0, left: -4, width: 52, height: 30, borderRadius: 15 },
  badge: { position: "absolute", top: -4, right: -3 },
  label: { fontSize: 12 },
});
