// Photographs the sample school for the README: npm run screenshots
import { mkdir } from "node:fs/promises";
import { resolve } from "node:path";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { PALETTES } from "../../constants/palette.js";
import { getLaunchOptions } from "../acceptance/support/browser.js";
import buildWebApp from "../acceptance/support/buildWebApp.js";
import { CATALOGUE } from "./catalogue.js";
import { openGroup } from "./openGroup.js";
import { startSampleSchool } from "./startSampleSchool.js";

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, "../../docs/images");
const OUTPUT_WIDTH = 2000;
const GAP = 56;
const CORNER_RADIUS = 48;

const IMAGES = {
  "screens.png": {
    viewport: { width: 390, height: 800 },
    shots: [
      { group: CATALOGUE.classTeacher, viewName: "Home" },
      { group: CATALOGUE.classTeacher, viewName: "Attendance" },
      { group: CATALOGUE.classTeacher, viewName: "Entry detail" },
      { group: CATALOGUE.classTeacher, viewName: "Chat" },
      { group: CATALOGUE.classTeacher, viewName: "Past activities", colorScheme: "dark" },
    ],
  },
  "office.png": {
    viewport: { width: 1100, height: 720 },
    shots: [
      { group: CATALOGUE.admin, viewName: "Today" },
      { group: CATALOGUE.admin, viewName: "Reports" },
    ],
  },
};

async function takeScreenshot(browser, school, { group, viewName, ...pageOptions }) {
  const page = await browser.newPage({ ...pageOptions, deviceScaleFactor: 2 });
  const showView = await openGroup(page, school, group);
  await showView(group.views.find(({ name }) => name === viewName));
  const screenshot = await page.screenshot();
  await page.close();
  return screenshot;
}

async function roundCorners(screenshot) {
  const { width, height } = await sharp(screenshot).metadata();
  const size = `width="${width}" height="${height}"`;
  const mask = Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER_RADIUS}"/></svg>`);
  return sharp(screenshot)
    .composite([{ input: mask, blend: "dest-in" }])
    .toBuffer();
}

async function writeComposite(screenshots, outputPath) {
  const background = PALETTES.dark.lilac;
  const row = await sharp(await Promise.all(screenshots.map(roundCorners)), {
    join: { across: screenshots.length, shim: GAP, background },
  })
    .flatten({ background })
    .extend({ top: GAP, right: GAP, bottom: GAP, left: GAP, background })
    .png()
    .toBuffer();
  await sharp(row).resize(OUTPUT_WIDTH).png({ palette: true, dither: 0 }).toFile(outputPath);
}

async function writeImages(school) {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const [fileName, { viewport, shots }] of Object.entries(IMAGES)) {
      const screenshots = [];
      for (const shot of shots)
        screenshots.push(await takeScreenshot(browser, school, { ...shot, viewport }));
      await writeComposite(screenshots, resolve(OUTPUT_DIRECTORY, fileName));
      console.log(`Wrote docs/images/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await buildWebApp();
const sampleSchool = await startSampleSchool();
await writeImages(sampleSchool).finally(sampleSchool.server.close);
