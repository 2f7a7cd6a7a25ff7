import { hashToFraction } from "../hashToFraction.js";

export const WIDTH = 1200;
export const HEIGHT = 900;
export const INK = "#2B2340";
export const CREAM = "#FFF8E8";

const BRIGHT_COLORS = [
  "#EF6461",
  "#F59E4B",
  "#F7CE46",
  "#5DBB7A",
  "#3FB3C4",
  "#4F7FE0",
  "#8A63D8",
  "#E56FAE",
];
const SKIN_COLORS = ["#F3C9A5", "#8D5A3B", "#D9A06F", "#5E3B28", "#FAD9BE"];
const HAIR_COLORS = ["#3A2A22", "#17131C", "#A8542A"];

export const getBrightColor = (index) => BRIGHT_COLORS[index % BRIGHT_COLORS.length];

export const repeatShape = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index))
    .flat()
    .join("");

export const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const fillPath = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const strokePath = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawGroup = (transform, shapes) =>
  `<g transform="${transform}">${shapes.join("")}</g>`;

export function drawScene([topColor, bottomColor], shapes) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="background" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>
    ${drawRect(0, 0, WIDTH, HEIGHT, "url(#background)")}${shapes.join("")}</svg>`;
}

export function drawCloud(x, y) {
  return drawGroup(`translate(${x} ${y})`, [
    drawRect(-110, 0, 220, 56, "#FFF", 28),
    drawCircle(-30, 4, 48, "#FFF"),
    drawCircle(36, 12, 36, "#FFF"),
  ]);
}

export function drawStars(maxY) {
  return repeatShape(70, (index) =>
    drawCircle(
      hashToFraction("x", index) * WIDTH,
      hashToFraction("y", index) * maxY,
      2 + (index % 3),
      "#FFF6D8CC",
    ),
  );
}

export function drawBunting(y) {
  return repeatShape(12, (index) =>
    fillPath(`M${index * 100 + 6} ${y}h88l-44 76z`, getBrightColor(index)),
  );
}

/** A child whose feet are at `x`, `y`. `variant` selects colours and pose. */
export function drawChild(x, y, variant, scale = 1) {
  const skinColor = SKIN_COLORS[variant % SKIN_COLORS.length];
  const hairColor = HAIR_COLORS[variant % HAIR_COLORS.length];
  const isCheering = variant % 2 === 0;
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    strokePath("M-18 -70V-10M18 -70V-10", INK, 24),
    strokePath(
      isCheering ? "M-36 -140l-34 -50M36 -140l34 -50" : "M-38 -140l-20 62M38 -140l20 62",
      skinColor,
      18,
    ),
    drawRect(-42, -165, 84, 110, getBrightColor(variant * 3), 28),
    isCheering ? "" : drawCircle(-46, -232, 20, hairColor) + drawCircle(46, -232, 20, hairColor),
    drawCircle(0, -212, 48, hairColor),
    drawCircle(0, -200, 41, skinColor),
    drawCircle(-14, -204, 5, INK),
    drawCircle(14, -204, 5, INK),
    fillPath("M-14 -188a14 14 0 0 0 28 0z", "#FFF"),
  ]);
}
