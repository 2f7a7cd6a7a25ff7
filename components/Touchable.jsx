import { Platform, Pressable, StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "@/constants/layout";

/** The base of every control: at least 44 points, dimmed while pressed. `onPress` gets no arguments. */
export function Touchable({ role = "button", style, onPress, ...pressableProps }) {
  // A browser presses only buttons on Space, not radios, checkboxes, switches or tabs.
  const needsSpaceHandler = Platform.OS === "web" && role !== "button" && !pressableProps.disabled;

  function handleKeyDown(event) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      onKeyDown={needsSpaceHandler ? handleKeyDown : undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});
