import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout/Row";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { useErrorAnnouncement } from "@/hooks/useErrorAnnouncement";

/** The style of the box that holds a field's value. */
export function useFieldBoxStyle({ error, isFocused = false, background = "field" }) {
  const palette = usePalette();
  const validBorderColor = isFocused ? palette.link : palette.fieldBorder;
  return [
    styles.box,
    (isFocused || Boolean(error)) && styles.thickBorder,
    {
      backgroundColor: isFocused ? palette.card : palette[background],
      borderColor: error ? palette.danger : validBorderColor,
    },
  ];
}

/** A field's label, counter, hint and error around its control. */
export function FieldFrame({ label, counter, hint, error, style, children }) {
  useErrorAnnouncement(error);
  return (
    <View style={[styles.frame, style]}>
      <Row isSpread>
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        {counter && (
          <AppText variant="label" color={counter.count > counter.max ? "danger" : "muted"}>
            {counter.count} / {counter.max}
          </AppText>
        )}
      </Row>
      {children}
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
      {Boolean(error) && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <AppText variant="caption" color="danger">
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 13,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  thickBorder: { paddingHorizontal: 12, paddingVertical: 0, borderWidth: 2 },
  error: { flexDirection: "row", gap: 4 },
});
