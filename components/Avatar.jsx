import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { CONTROL_RADIUS, MIN_TARGET_SIZE } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { getInitials } from "@/utils/formatText";

export const MAX_CLASS_LABEL_LENGTH = 4;

/** Shows one of an `icon`, a person's `name` as initials, or a `classLabel`. */
export function Avatar({ icon, name, classLabel }) {
  const palette = usePalette();
  const isShortLabel = classLabel?.length <= MAX_CLASS_LABEL_LENGTH;
  return (
    <View
      aria-hidden={!isShortLabel}
      style={[
        styles.avatar,
        Boolean(classLabel) && styles.square,
        { backgroundColor: palette.lilac },
      ]}
    >
      {icon ? (
        <Icon name={icon} />
      ) : (
        <AppText
          variant="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={isShortLabel ? 2 : 1.1}
          style={styles.text}
        >
          {isShortLabel ? classLabel : getInitials(classLabel ?? name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  square: { padding: 2, borderRadius: CONTROL_RADIUS },
  text: { fontSize: 15 },
});
