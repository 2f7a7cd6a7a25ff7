import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { FieldFrame } from "@/components/form/FieldFrame";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/layout/Row";
import { Touchable } from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

/** Chooses any number of short `options`. `value` is the array of chosen values. */
export function ChipsField({ options, value, onChange, label, hint, error }) {
  const palette = usePalette();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row role="group" aria-label={label}>
        {options.map((option) => {
          const isSelected = value.includes(option.value);
          return (
            <Touchable
              key={option.value}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? value.filter((other) => other !== option.value)
                    : [...value, option.value],
                )
              }
              style={[
                styles.chip,
                {
                  backgroundColor: isSelected ? palette.violet : palette.field,
                  borderColor: isSelected ? palette.violet : palette.fieldBorder,
                },
              ]}
            >
              {isSelected && <Icon name="checkmark" size={16} color="onViolet" />}
              <AppText variant="strong" color={isSelected ? "onViolet" : "ink"}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
});
