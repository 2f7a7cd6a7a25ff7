import { PALETTES } from "@/constants/palette";

const TONES = ["success", "danger", "warning", "info"];

const listPairs = (foreground, backgrounds) =>
  backgrounds.map((background) => [foreground, background]);

const TEXT_PAIRS = [
  ...listPairs("ink", ["paper", "card", "field", "raised", "lilac", "warningTint"]),
  ...listPairs("muted", ["paper", "card", "field", "lilac", "mutedTint", "warningTint"]),
  ...listPairs("link", ["paper", "card"]),
  ...listPairs("plum", ["paper", "card"]),
  ...listPairs("onViolet", ["violet", "slate", "viewer"]),
  ["onVioletMuted", "violet"],
  ["onApricot", "apricot"],
  ...TONES.flatMap((tone) => listPairs(tone, ["paper", "card", `${tone}Tint`])),
  // The chosen mark of a register.
  ...listPairs("card", TONES),
  // A toast.
  ["paper", "ink"],
];

const GRAPHIC_PAIRS = [
  ["fieldBorder", "card"],
  ...listPairs("link", ["field", "lilac"]),
  ["apricot", "violet"],
  // A toast's icon.
  ...TONES.map((tone) => [`${tone}Tint`, "ink"]),
];

// The formulas are WCAG's relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))("the %s palette", (themeName, palette) => {
  const listPairsBelow = (pairs, minContrast) =>
    pairs.filter(([first, second]) => getContrast(palette[first], palette[second]) < minContrast);

  it("gives text a contrast of 4.5", () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  it("gives shapes a contrast of 3", () => {
    expect(listPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});
