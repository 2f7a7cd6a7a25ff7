import { StyleSheet, Text } from "react-native";
import { TEXT_VARIANTS } from "@/constants/typography";
import { usePalette } from "@/contexts/PaletteContext";

/** `variant` is a key of TEXT_VARIANTS and `color` a key of the palette. */
export function AppText({
  variant = "body",
  color = "ink",
  isCentered = false,
  style,
  ...textProps
}) {
  const palette = usePalette();
  return (
    <Text
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, textAlign: "left" },
  centered: { textAlign: "center" },
});
