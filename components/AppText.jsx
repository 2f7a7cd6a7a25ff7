import { useContext } from "react";
import { StyleSheet, Text } from "react-native";
import { addEmailBreaks } from "@/components/addEmailBreaks";
import { TEXT_VARIANTS } from "@/constants/typography";
import { MaxFontScaleContext } from "@/contexts/MaxFontScaleContext";
import { usePalette } from "@/contexts/PaletteContext";

/** `variant` is a key of TEXT_VARIANTS and `color` a key of the palette. */
export function AppText({
  variant = "body",
  color = "ink",
  isCentered = false,
  style,
  children,
  ...textProps
}) {
  const palette = usePalette();
  const maxFontScale = useContext(MaxFontScaleContext);
  const canWrap = typeof children === "string" && textProps.numberOfLines !== 1;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {canWrap ? addEmailBreaks(children, { isSelectable: textProps.selectable }) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // minWidth lets a browser shrink text below its longest word, as a phone does.
  text: { flexShrink: 1, minWidth: 0, textAlign: "left" },
  centered: { textAlign: "center" },
});
