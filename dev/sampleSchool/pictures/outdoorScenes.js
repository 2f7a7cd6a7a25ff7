import {
  CREAM,
  drawChild,
  drawCircle,
  drawCloud,
  drawGroup,
  drawRect,
  drawScene,
  drawStars,
  fillPath,
  getBrightColor,
  HEIGHT,
  INK,
  repeatShape,
  strokePath,
  WIDTH,
} from "./shapes.js";

const DAY_SKY = ["#7CC6F0", "#E4F6FF"];
const NIGHT_SKY = ["#191545", "#54399B"];
const DAY_BACKDROP = drawCircle(990, 150, 80, "#FFD95E") + drawCloud(250, 130) + drawCloud(720, 90);

function drawBridge({ sky, backdrop, spanCount, bookCount }) {
  const spanWidth = 760 / spanCount;
  return drawScene(sky, [
    backdrop,
    fillPath("M0 600Q260 430 560 590T1200 520V900H0z", "#8FD19E"),
    drawRect(0, 700, WIDTH, 200, "#4AA6DB"),
    repeatShape(4, (index) =>
      strokePath(`M${390 + index * 110} ${760 + (index % 2) * 70}q22 -18 44 0t44 0`, "#CDEBFB", 8),
    ),
    fillPath("M0 600H270Q340 760 350 900H0zM1200 600H930Q860 760 850 900H1200z", "#4C9F67"),
    repeatShape(spanCount, (index) =>
      strokePath(
        `M${220 + index * spanWidth} 585l${spanWidth / 2} -180l${spanWidth / 2} 180`,
        getBrightColor(index + bookCount),
        16,
      ),
    ),
    strokePath(`M${220 + spanWidth / 2} 405H${980 - spanWidth / 2}M205 590H995`, CREAM, 20),
    repeatShape(bookCount, (index) =>
      drawRect(500 + (index % 2) * 16, 361 - index * 36, 190, 33, getBrightColor(index * 3), 7),
    ),
    drawChild(115, 800, spanCount, 1.15),
    drawChild(1085, 800, spanCount + 3, 1.15),
  ]);
}

function drawPlanets() {
  const planets = [
    { orbit: 300, angle: -25, radius: 26, color: "#C9B8A8" },
    { orbit: 400, angle: 24, radius: 42, color: "#F2B56B" },
    { orbit: 520, angle: -12, radius: 50, color: "#4FA8E8" },
    { orbit: 630, angle: 25, radius: 36, color: "#E8684A" },
    { orbit: 780, angle: -19, radius: 100, color: "#E3A877" },
    { orbit: 920, angle: 11, radius: 78, color: "#F3D58A", hasRing: true },
    { orbit: 1060, angle: -12, radius: 52, color: "#8FE0DE" },
    { orbit: 1160, angle: 17, radius: 48, color: "#5B78EE" },
  ];
  return drawScene(NIGHT_SKY, [
    drawStars(HEIGHT),
    drawCircle(0, 450, 240, "#FFB84A55"),
    drawCircle(0, 450, 195, "#FFC93F"),
    ...planets.map(({ orbit }) =>
      strokePath(`M0 ${450 - orbit}a${orbit} ${orbit} 0 0 1 0 ${orbit * 2}`, "#FFFFFF30", 3),
    ),
    ...planets.map(({ orbit, angle, radius, color, hasRing }) =>
      drawGroup(`translate(0 450) rotate(${angle}) translate(${orbit} 0)`, [
        drawCircle(0, 0, radius, color),
        strokePath(
          `M${-radius * 0.6} ${-radius * 0.35}h${radius * 0.8}M${-radius * 0.3} ${radius * 0.2}h${radius * 0.9}`,
          "#FFFFFF55",
          radius / 5,
        ),
        hasRing ? strokePath("M-76 -22C-250 50 250 50 76 -22", CREAM, 14) : "",
      ]),
    ),
  ]);
}

function drawRocket() {
  return drawScene(
    ["#12305E", "#2F7FB0"],
    [
      drawStars(HEIGHT),
      drawCircle(230, 210, 110, "#F1ECD9"),
      drawCircle(195, 180, 26, "#D9D1B8"),
      drawCircle(270, 250, 18, "#D9D1B8"),
      drawCircle(1100, 980, 330, "#5DBB7A"),
      drawGroup("translate(620 420) rotate(32)", [
        fillPath("M-62 190Q-70 320 0 430Q70 320 62 190z", "#F59E4B"),
        fillPath("M-34 190Q-36 270 0 340Q36 270 34 190z", "#FFE27A"),
        fillPath("M-80 30Q-190 120 -170 250L0 140L170 250Q190 120 80 30z", "#EF6461"),
        fillPath("M0 -330Q170 -130 80 200H-80Q-170 -130 0 -330z", CREAM),
        fillPath("M0 -330Q56 -264 84 -184H-84Q-56 -264 0 -330z", "#EF6461"),
        drawCircle(0, -60, 62, INK),
        drawCircle(0, -60, 46, "#8FD8F5"),
      ]),
    ],
  );
}

function drawMuseum() {
  return drawScene(DAY_SKY, [
    DAY_BACKDROP,
    drawRect(0, 660, WIDTH, 240, "#8FD19E"),
    drawRect(270, 340, 660, 300, "#D8BE94"),
    fillPath("M220 345L600 160L980 345z", "#C9694F"),
    drawCircle(600, 275, 38, CREAM),
    repeatShape(6, (index) => drawRect(292 + index * 112, 365, 56, 270, CREAM, 8)),
    repeatShape(3, (index) =>
      drawRect(245 - index * 30, 625 + index * 26, 710 + index * 60, 24, "#EFE2C4", 6),
    ),
    repeatShape(6, (index) => drawChild(210 + index * 156, 875, index, 0.82)),
  ]);
}

function drawSunflower(index) {
  return drawGroup(`translate(${160 + index * 220} ${230 + ((index * 2 + 2) % 3) * 95})`, [
    strokePath("M0 0V700", "#3E8E57", 16),
    fillPath(
      "M0 240q20 -100 115 -90q-15 95 -115 90M0 300q-20 -100 -115 -90q15 95 115 90",
      "#5DBB7A",
    ),
    repeatShape(14, (petalIndex) =>
      drawGroup(`rotate(${(petalIndex * 360) / 14})`, [
        fillPath("M0 -30q-42 -50 0 -98q42 48 0 98", petalIndex % 2 ? "#FFC93F" : "#F7AE2F"),
      ]),
    ),
    drawCircle(0, 0, 50, "#6B4226"),
  ]);
}

export const OUTDOOR_SCENES = {
  trussBridge: drawBridge({ sky: DAY_SKY, backdrop: DAY_BACKDROP, spanCount: 4, bookCount: 3 }),
  sunsetBridge: drawBridge({
    sky: ["#F58F7C", "#FFE3A3"],
    backdrop: drawCircle(330, 300, 150, "#FFF1C2"),
    spanCount: 3,
    bookCount: 5,
  }),
  nightBridge: drawBridge({ sky: NIGHT_SKY, backdrop: drawStars(500), spanCount: 5, bookCount: 8 }),
  longBridge: drawBridge({
    sky: ["#B79AE8", "#FBE3F1"],
    backdrop: DAY_BACKDROP,
    spanCount: 7,
    bookCount: 2,
  }),
  planets: drawPlanets(),
  rocket: drawRocket(),
  museum: drawMuseum(),
  sunflowers: drawScene(DAY_SKY, [
    drawCloud(980, 90),
    repeatShape(5, drawSunflower),
    drawRect(0, 790, WIDTH, 110, "#B9744A"),
  ]),
};
