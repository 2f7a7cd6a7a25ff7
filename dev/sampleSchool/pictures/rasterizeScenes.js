import sharp from "sharp";
import { INDOOR_SCENES } from "./indoorScenes.js";
import { OUTDOOR_SCENES } from "./outdoorScenes.js";

const entries = await Promise.all(
  Object.entries({ ...INDOOR_SCENES, ...OUTDOOR_SCENES }).map(async ([name, svg]) => [
    name,
    await sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer(),
  ]),
);
process.send(Object.fromEntries(entries), () => process.exit());
