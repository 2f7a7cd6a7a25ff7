import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { CONTENT_COLUMN } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { CLASSES_QUERY } from "@/services/cache/queries";
import { formatDayAndTime } from "@/utils/formatDates";

/** Says `message`, or how old the data is: as of `updatedAt`, or else of the last catch-up. */
export function OfflineBanner({ message, updatedAt, style }) {
  const palette = usePalette();
  const schoolTime = useSchoolTime();
  const { clock } = useServices();
  const { dataUpdatedAt: caughtUpAt } = useQuery({ ...CLASSES_QUERY, enabled: false });
  const dataTime = updatedAt ?? caughtUpAt;
  const ageMessage = dataTime
    ? `Last updated ${formatDayAndTime(clock.correctDeviceTime(dataTime), schoolTime)}`
    : "This hasn't loaded yet";

  return (
    <View
      role="status"
      aria-live="polite"
      style={[{ backgroundColor: palette.warningTint }, style]}
    >
      <View style={styles.content}>
        <Icon name="cloud-offline-outline" size={18} color="warning" />
        <AppText variant="label" color="warning" maxFontSizeMultiplier={1.3} style={styles.label}>
          Offline
        </AppText>
        <AppText variant="caption" color="warning" maxFontSizeMultiplier={1.3}>
          {message ?? ageMessage}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 8,
  },
  label: { flexShrink: 0 },
});
