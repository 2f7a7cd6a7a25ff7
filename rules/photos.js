export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_TOO_LARGE_MESSAGE = "Photo too large";

/** The one dimension to resize to, or null when the photo is small enough. */
export function getResizeTarget({ width, height }) {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE_PX) return null;
  return width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
}
