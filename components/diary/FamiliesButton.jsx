import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { usePalette } from "@/contexts/PaletteContext";

// The narrowest window, at the default text size, whose header has room for the label.
const MIN_LABELLED_WIDTH = 375;

export function FamiliesButton() {
  const navigation = useNavigation();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const openFamilies = () => navigation.navigate("Families");

  if (width < MIN_LABELLED_WIDTH * fontScale)
    return <IconButton icon="people-outline" label="Families" onPress={openFamilies} />;
  return (
    <Button
      label="Families"
      variant="text"
      isCompact
      onPress={openFamilies}
      style={[styles.button, { backgroundColor: palette.card }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 14, borderRadius: 24 },
});
