import { Pressable, StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "@/constants/layout";

/** The base of every control: at least 44 points, dimmed while pressed. `onPress` gets no arguments. */
export function Touchable({ role = "button", style, onPress, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});
