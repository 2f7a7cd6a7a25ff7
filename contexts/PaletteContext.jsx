import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { PALETTES } from "@/constants/palette";

const PaletteContext = createContext(PALETTES.light);

export function PaletteProvider({ children }) {
  const palette = useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}
