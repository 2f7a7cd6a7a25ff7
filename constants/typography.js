import { Fredoka_500Medium } from "@expo-google-fonts/fredoka/500Medium";
import { Fredoka_600SemiBold } from "@expo-google-fonts/fredoka/600SemiBold";

export const FONT_FILES = { Fredoka_500Medium, Fredoka_600SemiBold };

// Fredoka lacks most scripts, so names and typed text use the variants with the system font.
// Android ignores a custom font when fontWeight is set, so each weight is its own family.
export const TEXT_VARIANTS = {
  brand: { fontFamily: "Fredoka_600SemiBold", fontSize: 40, lineHeight: 48 },
  title: { fontFamily: "Fredoka_600SemiBold", fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: "Fredoka_600SemiBold", fontSize: 19, lineHeight: 24 },
  button: { fontFamily: "Fredoka_600SemiBold", fontSize: 17, lineHeight: 22 },
  label: { fontFamily: "Fredoka_500Medium", fontSize: 15, lineHeight: 20 },
  badge: { fontFamily: "Fredoka_500Medium", fontSize: 13, lineHeight: 16 },
  headline: { fontSize: 19, lineHeight: 25, fontWeight: "700" },
  bold: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "500" },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 19 },
  footnote: { fontSize: 12, lineHeight: 16 },
};
