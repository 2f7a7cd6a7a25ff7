import {
  CREAM,
  drawBunting,
  drawChild,
  drawCircle,
  drawGroup,
  drawRect,
  drawScene,
  fillPath,
  getBrightColor,
  INK,
  repeatShape,
  strokePath,
  WIDTH,
} from "./shapes.js";

function drawMusicNote(x, y, color) {
  return drawGroup(`translate(${x} ${y})`, [
    drawCircle(0, 0, 20, color),
    strokePath("M16 0V-70l32 18", color, 9),
  ]);
}

function drawStage({ backdrop, curtainColor, singerCount }) {
  return drawScene(backdrop, [
    fillPath("M330 0L130 740H700zM870 0L500 740H1070z", "#FFF3C42E"),
    drawRect(0, 720, WIDTH, 180, "#C98B55"),
    fillPath(
      "M0 0H230Q210 380 70 520L120 790H0zM1200 0H970Q990 380 1130 520L1080 790H1200z",
      curtainColor,
    ),
    drawRect(0, 0, WIDTH, 60, curtainColor),
    drawBunting(60),
    repeatShape(5, (index) => drawMusicNote(330 + index * 130, 290 + (index % 2) * 60, "#FFE27A")),
    repeatShape(singerCount, (index) =>
      drawChild(600 + (index - (singerCount - 1) / 2) * 185, 800, index + singerCount, 1.35),
    ),
  ]);
}

function drawXylophone() {
  return drawScene(
    ["#FFE9C2", "#FAC98B"],
    [
      strokePath("M150 270L1050 380M150 690L1050 580", "#8A5A36", 30),
      repeatShape(8, (index) => [
        drawRect(
          180 + index * 108,
          200 + index * 16,
          90,
          560 - index * 32,
          getBrightColor(index),
          24,
        ),
        drawCircle(225 + index * 108, 279 + index * 13, 11, CREAM),
        drawCircle(225 + index * 108, 681 - index * 13, 11, CREAM),
      ]),
      strokePath("M550 480L380 850M770 490L900 850", CREAM, 18),
      drawCircle(550, 480, 40, INK),
      drawCircle(770, 490, 40, INK),
      repeatShape(3, (index) => drawMusicNote(680 + index * 140, 150 + index * 25, "#8A63D8")),
    ],
  );
}

function drawPaintings() {
  return drawScene(
    ["#D8F0E6", "#A9DCCB"],
    [
      strokePath("M0 90H1200M0 490H1200", "#8A5A36", 6),
      repeatShape(6, (index) =>
        drawGroup(
          `translate(${230 + (index % 3) * 370} ${255 + Math.floor(index / 3) * 400}) rotate(${index % 2 ? 3 : -3})`,
          [
            drawRect(-155, -155, 310, 310, "#FFF", 6),
            drawRect(-138, -138, 276, 276, getBrightColor(index)),
            repeatShape(4, (ringIndex) =>
              drawCircle(
                ringIndex * 3,
                0,
                120 - ringIndex * 29,
                getBrightColor(index + 2 + ringIndex * 3),
              ),
            ),
            drawRect(-10, -185, 20, 56, "#C98B55", 5),
          ],
        ),
      ),
    ],
  );
}

function drawWorksheet(content) {
  return drawScene(
    ["#D9A873", "#C48A55"],
    [drawGroup("rotate(-2 600 450)", [drawRect(90, 60, 1020, 780, "#FFFDF6", 12), content])],
  );
}

function drawFractionCircle([numerator, denominator], index) {
  const radius = 115;
  const angle = (2 * Math.PI) / denominator;
  const sectorPath = `M0 0V${-radius}A${radius} ${radius} 0 0 1 ${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}z`;
  return drawGroup(`translate(${280 + (index % 3) * 320} ${235 + Math.floor(index / 3) * 370})`, [
    repeatShape(denominator, (sectorIndex) =>
      drawGroup(`rotate(${(sectorIndex * 360) / denominator})`, [
        fillPath(sectorPath, sectorIndex < numerator ? getBrightColor(index) : "#FFF"),
        strokePath(sectorPath, INK, 5),
      ]),
    ),
    strokePath("M-60 185H60", "#B7AEC8", 5),
  ]);
}

function drawFractionRow(rowIndex) {
  const cellWidth = 900 / (rowIndex + 1);
  return repeatShape(rowIndex + 1, (index) =>
    drawRect(
      154 + index * cellWidth,
      115 + rowIndex * 85,
      cellWidth - 8,
      76,
      getBrightColor(rowIndex),
      10,
    ),
  );
}

const FRACTIONS = [
  [1, 2],
  [2, 3],
  [3, 4],
  [2, 5],
  [4, 6],
  [3, 8],
];

export const INDOOR_SCENES = {
  choir: drawStage({ backdrop: ["#2A1B54", "#6C47C2"], curtainColor: "#B8324F", singerCount: 5 }),
  encore: drawStage({ backdrop: ["#0F3A52", "#2C8C99"], curtainColor: "#7B3FA8", singerCount: 3 }),
  xylophone: drawXylophone(),
  paintings: drawPaintings(),
  fractions: drawWorksheet(FRACTIONS.map(drawFractionCircle).join("")),
  fractionWall: drawWorksheet(repeatShape(8, drawFractionRow)),
};
