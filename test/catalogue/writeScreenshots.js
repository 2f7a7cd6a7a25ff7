// Photographs the sample school for the README: npm run screenshots
import { mkdir } from "node:fs/promises";
import { resolve } from "node:path";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { getLaunchOptions } from "../acceptance/support/browser.js";
import buildWebApp from "../acceptance/support/buildWebApp.js";
import { CATALOGUE } from "./catalogue.js";
import { openGroup } from "./openGroup.js";
import { startSampleSchool } from "./startSampleSchool.js";

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, "../../docs/images");
const OUTPUT_WIDTH = 2000;
const COMPOSITE_CSS = `
  main { display: flex; width: max-content; gap: 56px; padding: 56px; background: #3A3347; }
  img { border-radius: 48px; }`;

const IMAGES = {
  "screens.png": {
    viewport: { width: 390, height: 812 },
    shots: [
      { group: CATALOGUE.classTeacher, viewName: "Home" },
      { group: CATALOGUE.classTeacher, viewName: "Attendance" },
      { group: CATALOGUE.classTeacher, viewName: "Entry detail" },
      { group: CATALOGUE.classTeacher, viewName: "Chat" },
      { group: CATALOGUE.classTeacher, viewName: "Past activities", colorScheme: "dark" },
    ],
  },
  "office.png": {
    viewport: { width: 1180, height: 820 },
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

async function writeComposite(browser, screenshots, outputPath) {
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString("base64")}">`,
  );
  const page = await browser.newPage();
  await page.setContent(`<style>${COMPOSITE_CSS}</style><main>${images.join("")}</main>`);
  const composite = await page.getByRole("main").screenshot();
  await sharp(composite).resize(OUTPUT_WIDTH).png({ palette: true, dither: 0 }).toFile(outputPath);
}

async function writeImages(school) {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const [fileName, { viewport, shots }] of Object.entries(IMAGES)) {
      const screenshots = [];
      for (const shot of shots)
        screenshots.push(await takeScreenshot(browser, school, { ...shot, viewport }));
      await writeComposite(browser, screenshots, resolve(OUTPUT_DIRECTORY, fileName));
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
