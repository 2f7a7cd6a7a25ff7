import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FieldFrame, useFieldBoxStyle } from "@/components/form/FieldFrame";
import { PickerTrigger } from "@/components/form/PickerTrigger";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatDate } from "@/rules/schoolTime";

function PickerField({
  mode,
  icon,
  label,
  hint,
  error,
  value,
  valueText,
  placeholder = "Choose",
  defaultValue,
  max,
  isClearable = false,
  onChange,
  style,
}) {
  const boxStyle = useFieldBoxStyle({ error });
  const displayText = value ? valueText : placeholder;
  const hasClearButton = isClearable && Boolean(value);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={styles.control}>
        <PickerTrigger
          mode={mode}
          label={label}
          displayText={displayText}
          value={value}
          defaultValue={defaultValue}
          max={max}
          onChange={onChange}
          style={boxStyle}
        >
          <AppText
            color={value ? "ink" : "muted"}
            style={[styles.value, hasClearButton && styles.clearableValue]}
          >
            {displayText}
          </AppText>
          {!hasClearButton && <Icon name={icon} size={20} color="muted" />}
        </PickerTrigger>
        {hasClearButton && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            color="muted"
            background={null}
            onPress={() => onChange(null)}
            style={styles.clearButton}
          />
        )}
      </View>
    </FieldFrame>
  );
}

/** `value` is YYYY-MM-DD or null. */
export function DateField(props) {
  const { today } = useSchoolTime();
  return (
    <PickerField
      mode="date"
      icon="calendar-outline"
      defaultValue={today}
      valueText={props.value && formatDate(props.value, "ddd D MMM YYYY")}
      {...props}
    />
  );
}

/** `value` is HH:MM or null. */
export function TimeField(props) {
  const { time } = useSchoolTime();
  return (
    <PickerField
      mode="time"
      icon="time-outline"
      defaultValue={time}
      valueText={props.value}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: "center" },
  value: { flex: 1, paddingVertical: 8 },
  clearableValue: { marginRight: 28 },
  clearButton: { position: "absolute", right: 2 },
});
