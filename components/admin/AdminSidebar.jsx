import { StyleSheet, View } from "react-native";
import { listMenuGroups } from "@/components/admin/AdminMenu";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

function SidebarItem({ screen: { title, menu }, isActive, onPress }) {
  const palette = usePalette();
  return (
    <Touchable
      aria-current={isActive}
      onPress={onPress}
      style={[styles.item, isActive && { backgroundColor: palette.lilac }]}
    >
      <Icon name={menu.icon} size={20} color={isActive ? "ink" : "link"} />
      <AppText variant={isActive ? "bold" : "body"}>{title}</AppText>
    </Touchable>
  );
}

/** The wide layout's admin menu, which stays beside the open screen. */
export function AdminSidebar({ screens, activeName, onOpen }) {
  return (
    <Card style={styles.card}>
      {listMenuGroups(screens).map((group) => (
        <View key={group.title}>
          <AppText
            variant="label"
            color="plum"
            role="heading"
            aria-level={2}
            style={styles.heading}
          >
            {group.title}
          </AppText>
          {group.screens.map((screen) => (
            <SidebarItem
              key={screen.name}
              screen={screen}
              isActive={screen.name === activeName}
              onPress={() => onOpen(screen.name)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingBottom: 8 },
  heading: { paddingHorizontal: 12, marginBottom: 4 },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
  },
});
