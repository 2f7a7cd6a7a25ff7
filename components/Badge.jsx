import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { usePalette } from "@/contexts/PaletteContext";

/** `tone` is "success", "danger", "warning", "info" or "muted". */
export function Badge({ label, icon, tone = "muted", style }) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }, style]}>
      {Boolean(icon) && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

export function CountBadge({ count, style }) {
  const palette = usePalette();
  if (!count) return null;
  return (
    <View style={[styles.count, { backgroundColor: palette.apricot }, style]}>
      <AppText variant="badge" color="onApricot" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > 99 ? "99+" : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
  },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
  },
});
