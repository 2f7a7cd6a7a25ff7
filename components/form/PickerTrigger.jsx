import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState } from "react";
import { Platform, View } from "react-native";
import { ConfirmContent } from "@/components/dialog/ConfirmContent";
import { Touchable } from "@/components/Touchable";
import { useShowDialog } from "@/contexts/DialogContext";
import { usePalette } from "@/contexts/PaletteContext";

// Native pickers work in the device's zone, so values cross as wall-clock fields, away from clock changes.
const CONVERTERS = {
  date: { toDate: (value) => dayjs(`${value}T12:00`).toDate(), pattern: "YYYY-MM-DD" },
  time: { toDate: (value) => dayjs(`2020-01-15T${value}`).toDate(), pattern: "HH:mm" },
};

function IosPickerContent({ value: initialDate, onClose, ...pickerProps }) {
  const [date, setDate] = useState(initialDate);
  return (
    <ConfirmContent confirmLabel="Done" onClose={onClose} onConfirm={() => onClose(date)}>
      <DateTimePicker
        {...pickerProps}
        value={date}
        display={pickerProps.mode === "date" ? "inline" : "spinner"}
        accentColor={usePalette().link}
        onValueChange={(event, pickedDate) => setDate(pickedDate)}
      />
    </ConfirmContent>
  );
}

function PhonePickerTrigger({
  mode,
  label,
  displayText,
  value,
  defaultValue,
  max,
  onChange,
  style,
  children,
}) {
  const showDialog = useShowDialog();
  const { toDate, pattern } = CONVERTERS[mode];

  async function openPicker() {
    const pickerProps = {
      mode,
      value: toDate(value ?? defaultValue),
      maximumDate: max ? dayjs(max).endOf("day").toDate() : undefined,
    };
    const reportDate = (date) => date && onChange(dayjs(date).format(pattern));
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        ...pickerProps,
        is24Hour: true,
        onValueChange: (event, date) => reportDate(date),
      });
    } else {
      reportDate(
        await showDialog({
          title: label,
          renderContent: (close) => <IosPickerContent {...pickerProps} onClose={close} />,
        }),
      );
    }
  }

  return (
    <Touchable aria-label={`${label}, ${displayText}`} onPress={openPicker} style={style}>
      {children}
    </Touchable>
  );
}

const BROWSER_INPUT_STYLE = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  opacity: 0,
  border: 0,
  padding: 0,
  cursor: "pointer",
};

// Inset, because a scroll view would clip it.
const BROWSER_FOCUS_STYLE = { outlineStyle: "solid", outlineWidth: 2, outlineOffset: -2 };

// The browser's own input lies invisibly over `children`.
function BrowserPickerTrigger({ mode, label, value, max, onChange, style, children }) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[style, isFocused && { ...BROWSER_FOCUS_STYLE, outlineColor: palette.link }]}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ""}
        max={max}
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        onClick={({ target }) => target.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={BROWSER_INPUT_STYLE}
      />
    </View>
  );
}

/**
 * Opens the platform's picker when `children` are pressed. `mode` "date" trades in YYYY-MM-DD and "time"
 * in HH:MM. The picker starts at `defaultValue` while `value` is null.
 */
export const PickerTrigger = Platform.OS === "web" ? BrowserPickerTrigger : PhonePickerTrigger;
