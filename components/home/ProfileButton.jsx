import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { usePalette } from "@/contexts/PaletteContext";
import { getInitials } from "@/utils/formatText";

export function ProfileButton({ name, onPress }) {
  return (
    <Touchable
      aria-label="Profile"
      onPress={onPress}
      style={[styles.button, { backgroundColor: usePalette().card }]}
    >
      <AppText variant="bold" color="link" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: 24 },
});
