import { MAX_PHOTO_EDGE_PX } from "@chalkpost/rules/photos.js";
import sharp from "sharp";
import { ValidationError } from "../http/errors.js";

const MAX_INPUT_PIXELS = 50_000_000;
const THUMBNAIL_EDGE_PX = 400;

// Only these decoders may touch an upload; the default set includes SVG, TIFF and others.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});
sharp.cache(false);

function encodeJpeg(bytes, maxEdgePx) {
  return sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS, failOn: "error" })
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** Returns `{ full, thumb }`: upright JPEGs without metadata. */
export async function normalizePhoto(bytes) {
  try {
    const full = await encodeJpeg(bytes, MAX_PHOTO_EDGE_PX);
    return { full, thumb: await encodeJpeg(full, THUMBNAIL_EDGE_PX) };
  } catch {
    throw new ValidationError(
      {
        photo:
          "That file isn't a photo we can read. Use a JPEG, PNG or WebP of up to 50 megapixels.",
      },
      "invalid_photo",
    );
  }
}
