import Ionicons from "@expo/vector-icons/Ionicons";
import { usePalette } from "@/contexts/PaletteContext";

export const ICON_FONT = Ionicons.font;

export function Icon({ name, size = 22, color = "ink" }) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
