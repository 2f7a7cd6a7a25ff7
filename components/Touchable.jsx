import { Platform, Pressable, StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "@/constants/layout";
import { focusAdjacentOption } from "@/services/device/keyboardFocus";

/**
 * The base of every control: at least 44 points, dimmed while pressed. `onPress` gets no arguments.
 *
 * In a browser, the arrow keys move between the radios or tabs of a group, so only one of them needs
 * `isTabStop`. With `selectsOnArrow` they also press the one that they reach.
 */
export function Touchable({
  role = "button",
  isTabStop = true,
  selectsOnArrow = false,
  style,
  onPress,
  ...pressableProps
}) {
  // A browser handles the keys of buttons, but not of radios, checkboxes, switches or tabs.
  const needsKeyHandler = Platform.OS === "web" && role !== "button" && !pressableProps.disabled;

  function handleKeyDown(event) {
    const adjacentOption = focusAdjacentOption(event);
    if (selectsOnArrow) adjacentOption?.click();
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(needsKeyHandler && { tabIndex: isTabStop ? 0 : -1, onKeyDown: handleKeyDown })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});
