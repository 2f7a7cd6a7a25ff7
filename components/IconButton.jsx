import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { usePalette } from "@/contexts/PaletteContext";

/** Pass a null `background` for a bare icon. */
export function IconButton({
  icon,
  label,
  color = "link",
  background = "card",
  size = 22,
  isBusy = false,
  disabled = false,
  style,
  onPress,
}) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: palette[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} aria-hidden />
      ) : (
        <Icon name={icon} color={color} size={size} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: 32 },
  disabled: { opacity: 0.35 },
});
