// Renders the app's icons into assets/ from constants/logo.js: node scripts/drawIcons.js
import { resolve } from "node:path";
import sharp from "sharp";
import { LOGO } from "../constants/logo.js";
import { PALETTES } from "../constants/palette.js";

const palette = PALETTES.light;

const ICONS = [
  { fileName: "icon.png", sizePx: 1024, logoScale: 0.66, background: palette.violet },
  { fileName: "adaptive-icon.png", sizePx: 1024, logoScale: 0.48 },
  { fileName: "splash.png", sizePx: 512, logoScale: 0.7 },
  { fileName: "favicon.png", sizePx: 96, logoScale: 1 },
];

function drawLogoSvg(sizePx, logoScale) {
  const side = LOGO.width / logoScale;
  const viewBox = [(LOGO.width - side) / 2, (LOGO.height - side) / 2, side, side].join(" ");
  const paths = LOGO.paths.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${palette[fill] ?? "none"}" stroke="${palette[stroke]}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</svg>`;
}

for (const { fileName, sizePx, logoScale, background } of ICONS) {
  await sharp(Buffer.from(drawLogoSvg(sizePx, logoScale)))
    .flatten(background ? { background } : false)
    .png({ palette: true })
    .toFile(resolve(import.meta.dirname, "../assets", fileName));
}
