import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { FieldFrame, useFieldBoxStyle } from "@/components/form/FieldFrame";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useDialogs } from "@/hooks/useDialogs";

/** `options` are those of OptionList. */
export function SelectField({
  label,
  hint,
  error,
  options,
  value,
  placeholder = "Choose",
  onChange,
  style,
}) {
  const { chooseOption } = useDialogs();
  const boxStyle = useFieldBoxStyle({ error });
  const selectedLabel = options.find((option) => option.value === value)?.label;

  async function openOptions() {
    const chosenValue = await chooseOption({ title: label, options, value });
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}, ${selectedLabel ?? placeholder}`}
        onPress={openOptions}
        style={boxStyle}
      >
        <AppText color={selectedLabel ? "ink" : "muted"} style={styles.value}>
          {selectedLabel ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={20} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: 8 },
});
