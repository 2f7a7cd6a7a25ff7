import { useContext } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/layout";
import { ButtonWidthContext } from "@/contexts/ButtonWidthContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useIsTextOversized } from "@/hooks/useIsTextOversized";

const VARIANTS = {
  primary: { background: "apricot", border: "apricot", content: "onApricot" },
  secondary: { background: "card", border: "link", content: "link" },
  danger: { background: "dangerTint", border: "danger", content: "danger" },
  text: { content: "link" },
  disabled: { background: "field", border: "outline", content: "muted" },
};

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const maxWidth = useContext(ButtonWidthContext);
  const isTextOversized = useIsTextOversized();
  const { background, border, content } = VARIANTS[disabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        !isCompact && styles.regular,
        maxWidth && { maxWidth },
        background && [
          styles.filled,
          { backgroundColor: palette[background], borderColor: palette[border] },
        ],
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[content]} aria-hidden />
      ) : (
        icon && !isTextOversized && <Icon name={icon} size={20} color={content} />
      )}
      <AppText variant={isCompact ? "label" : "button"} color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The sentence under a button that says why it is disabled. Renders nothing without `text`. */
export function ButtonHint({ text }) {
  const isButtonFullWidth = !useContext(ButtonWidthContext);
  if (!text) return null;
  return (
    <AppText variant="caption" color="muted" isCentered={isButtonFullWidth}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    gap: 8,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
  regular: { minHeight: 50 },
  filled: { borderWidth: 1, paddingHorizontal: 16 },
});
