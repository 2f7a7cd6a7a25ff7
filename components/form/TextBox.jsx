import { useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { useFieldBoxStyle } from "@/components/form/FieldFrame";
import { MIN_TARGET_SIZE } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

/** A text input in a field box, whose border shows focus. */
export function TextBox({
  label,
  error,
  background,
  leading,
  trailing,
  style,
  inputStyle,
  onChange,
  onSubmit,
  ...inputProps
}) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ error, isFocused, background });
  return (
    <View style={[boxStyle, style]}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        // Keeps the keyboard open while focus moves to the next field.
        submitBehavior={inputProps.enterKeyHint === "next" ? "submit" : undefined}
        onChangeText={onChange}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: palette.ink },
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 11,
    paddingHorizontal: 0,
    fontSize: 16,
    // A phone grows a multiline input with its text and draws no outline; a browser must be told.
    ...(Platform.OS === "web" && { fieldSizing: "content", outlineStyle: "none" }),
  },
  multiline: { lineHeight: 22 },
});
