import { StyleSheet } from "react-native";
import { FieldFrame } from "@/components/form/FieldFrame";
import { TextBox } from "@/components/form/TextBox";
import { countCodePoints } from "@/rules/fields";

export const EMAIL_INPUT_PROPS = { inputMode: "email", autoCapitalize: "none", autoCorrect: false };

// A long text shows its counter only near the limit.
const COUNTER_THRESHOLD = 0.8;

/** `maxLength` shows a counter. It never truncates, so pasted text is not lost. */
export function TextField({ label, hint, error, maxLength, value, style, ...boxProps }) {
  const text = value ?? "";
  const count = countCodePoints(text);
  const hasCounter = maxLength && (!boxProps.multiline || count > maxLength * COUNTER_THRESHOLD);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      counter={hasCounter ? { count, max: maxLength } : null}
      style={style}
    >
      <TextBox
        label={label}
        error={error}
        value={text}
        inputStyle={boxProps.multiline && styles.multiline}
        {...boxProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 108, maxHeight: 240, textAlignVertical: "top" },
});
