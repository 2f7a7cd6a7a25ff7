import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE } from "../../../rules/photos.js";
import { createValidationError, ResponseError } from "../errors.js";

export const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function addUploadRoutes(addRoute) {
  addRoute("POST /uploads 201", "user", ({ db, body: bytes }) => {
    if (bytes.length > MAX_PHOTO_BYTES)
      throw new ResponseError(413, "too_large", PHOTO_TOO_LARGE_MESSAGE);
    if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte))
      throw createValidationError(
        { photo: "That file isn't a photo we can read." },
        "invalid_photo",
      );
    return { photo_key: db.uploads.insert({}).id };
  });
}
