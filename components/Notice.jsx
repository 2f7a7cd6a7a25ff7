import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout/Row";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { useErrorAnnouncement } from "@/hooks/useErrorAnnouncement";

export const TONE_ICONS = {
  success: "checkmark-circle",
  danger: "alert-circle",
  warning: "warning",
  info: "information-circle",
};

/** An inline message, with optional buttons as children. Renders nothing without `message`. */
export function Notice({ message, title, tone = "danger", children }) {
  const palette = usePalette();
  useErrorAnnouncement(tone === "danger" && message);
  if (!message) return null;
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <Icon name={TONE_ICONS[tone]} size={20} color={tone} />
      <View style={styles.content}>
        {Boolean(title) && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={tone}>
          {message}
        </AppText>
        {Boolean(children) && <Row style={styles.actions}>{children}</Row>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 8, padding: 12, borderRadius: CONTROL_RADIUS },
  content: { flex: 1, justifyContent: "center" },
  actions: { marginTop: 8 },
});
