import { access, constants, mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { NotFoundError } from "../http/errors.js";
import { ConfigurationError } from "../runCommand.js";

export const PHOTO_SIZES = ["full", "thumb"];
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o750 };

function getPhotoPath(photoDirectory, photoKey, size) {
  return join(photoDirectory, photoKey.slice(0, 2), `${photoKey}.${size}.jpg`);
}

async function syncDirectory(directory) {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export async function preparePhotoDirectory(photoDirectory) {
  try {
    await mkdir(photoDirectory, DIRECTORY_OPTIONS);
    await access(photoDirectory, constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(`Cannot write to PHOTO_DIR=${photoDirectory}: ${error.code}`);
  }
}

/** Resolves once both sizes are on disk, so an acknowledged upload survives a power cut. */
export async function writePhotoFiles(photoDirectory, photoKey, bytesBySize) {
  const directory = dirname(getPhotoPath(photoDirectory, photoKey, "full"));
  await mkdir(directory, DIRECTORY_OPTIONS);
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      writeFile(getPhotoPath(photoDirectory, photoKey, size), bytesBySize[size], {
        flush: true,
        mode: 0o640,
      }),
    ),
  );
  await syncDirectory(directory);
}

/** Resolves to the JPEG's bytes, or to null if the file is missing. */
export async function readPhotoFile(photoDirectory, photoKey, size) {
  try {
    return await readFile(getPhotoPath(photoDirectory, photoKey, size));
  } catch (error) {
    if (error.code === "ENOENT") return null;
    throw error;
  }
}

export async function sendPhotoFile(reply, photoDirectory, photoKey, size) {
  const bytes = await readPhotoFile(photoDirectory, photoKey, size);
  if (!bytes) throw new NotFoundError();
  return reply.type("image/jpeg").send(bytes);
}

export function deletePhotoFiles(photoDirectory, photoKey) {
  return Promise.all(
    PHOTO_SIZES.map((size) => rm(getPhotoPath(photoDirectory, photoKey, size), { force: true })),
  );
}
