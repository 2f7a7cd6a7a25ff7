import { Readable } from "node:stream";
import { Zip, ZipPassThrough } from "fflate";

async function* generateZipChunks(files) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { path, bytes } of files) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}

/**
 * Streams `files`, an async iterable of `{ path, bytes }`, holding one in memory at a time.
 * Entries are not compressed, because most of the bytes are JPEG.
 */
export function createZipStream(files) {
  return Readable.from(generateZipChunks(files), { objectMode: false });
}
