import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { press, runAndFlush } from "./actions.js";
import { createPickerResult } from "./device.js";
import { androidDateTimePicker, imagePicker } from "./nativeModules.js";

/** Opens the platform's picker from the control `name` and picks `localDateTime`, in the phone's zone. */
export async function pickDateTime(name, localDateTime) {
  const date = new Date(localDateTime);
  if (Platform.OS === "android") {
    androidDateTimePicker.open.mockResolvedValue({
      action: "dateSetAction",
      timestamp: date.getTime(),
    });
    return press(name);
  }
  await press(name);
  const picker = screen.UNSAFE_getByType("RNDateTimePicker");
  await runAndFlush(() =>
    fireEvent(picker, "change", { nativeEvent: { timestamp: date.getTime() } }),
  );
  await press("Done");
}

/** `photos` are those of createPickerResult. */
export function pickFromLibrary(...photos) {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(...photos));
  return press("Add photo", "Choose from library");
}
