import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { describe, test } from "node:test";
import sharp from "sharp";
import { createActivity, createImage, uploadPhoto } from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const TEN_MEGABYTES = 10 * 1024 * 1024;

const server = await setUpServerSuite();

describe("an upload", async () => {
  const { teacher, schoolClass } = await createTestClassroom(server, { studentCount: 0 });
  const requestUpload = (bytes, contentType = "image/jpeg") =>
    teacher.client.post("/uploads", bytes, { "Content-Type": contentType });

  /** Uploads and attaches `image`, and returns the bytes served at each size. */
  async function publishImage(image) {
    const photoKey = await uploadPhoto(teacher, await image.toBuffer());
    await createActivity(teacher, schoolClass, { photo_keys: [photoKey] });
    return {
      full: await teacher.client.read(`/photos/${photoKey}`),
      thumb: await teacher.client.read(`/photos/${photoKey}`, { size: "thumb" }),
    };
  }

  async function getBrightness(bytes, left, top) {
    const [brightness] = await sharp(bytes)
      .extract({ left, top, width: 1, height: 1 })
      .greyscale()
      .raw()
      .toBuffer();
    return brightness;
  }

  test("of 4032 × 3024 with orientation 6 is served upright at both sizes", async () => {
    // The stored image's left half is black; orientation 6 turns that edge to the top.
    const image = createImage({ width: 2016, height: 3024, background: "black" })
      .extend({ right: 2016, background: "white" })
      .withMetadata({ orientation: 6 })
      .jpeg();
    const { full, thumb } = await publishImage(image);

    for (const [bytes, width, height] of [
      [full, 1200, 1600],
      [thumb, 300, 400],
    ]) {
      assertProperties(await sharp(bytes).metadata(), { width, height, orientation: undefined });
      assert.equal(await getBrightness(bytes, width - 1, 0), 0);
      assert.equal(await getBrightness(bytes, 0, height - 1), 255);
    }
  });

  test("loses its metadata", async () => {
    const image = createImage()
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
      .jpeg();
    assert.ok((await sharp(await image.toBuffer()).metadata()).exif);

    for (const bytes of Object.values(await publishImage(image))) {
      assert.equal((await sharp(bytes).metadata()).exif, undefined);
    }
  });

  test("with transparency is flattened on white", async () => {
    const { full } = await publishImage(createImage({ background: "transparent" }).png());
    assert.equal(await getBrightness(full, 0, 0), 255);
  });

  test("of a small WebP becomes a JPEG of the same size", async () => {
    const { full } = await publishImage(createImage({ width: 64, height: 48 }).webp());
    assertProperties(await sharp(full).metadata(), { format: "jpeg", width: 64, height: 48 });
  });

  test("is judged by its content, whatever its Content-Type", async () => {
    const bytes = await createImage().png().toBuffer();
    for (const contentType of ["image/jpeg", "application/octet-stream", "application/json"])
      assertStatus(await requestUpload(bytes, contentType), 201);
  });

  const REFUSED_FILES = {
    "a text file": () => Buffer.from("Spelling list for Friday"),
    "an empty file": () => Buffer.alloc(0),
    "an SVG": () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
    "a GIF": () => createImage().gif().toBuffer(),
    "a TIFF": () => createImage().tiff().toBuffer(),
    "a truncated JPEG": async () =>
      (await createImage({ width: 800, height: 600 }).jpeg().toBuffer()).subarray(0, 1000),
    "a PNG over 50 megapixels": () =>
      createImage({ width: 7100, height: 7100 }).png({ compressionLevel: 1 }).toBuffer(),
  };
  for (const [description, createBytes] of Object.entries(REFUSED_FILES)) {
    test(`of ${description} sent as image/jpeg is refused`, async () => {
      assertErrorCode(await requestUpload(await createBytes()), 422, "invalid_photo");
    });
  }

  test("is accepted at 10 MB and answers 413 above it", async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    assertStatus(await requestUpload(Buffer.concat([jpeg], TEN_MEGABYTES)), 201);

    const response = await requestUpload(Buffer.concat([jpeg], TEN_MEGABYTES + 1));
    assertStatus(response, 413);
    assert.equal(response.body.error.message, "Photo too large");
  });

  test("that is too large answers 413 to a client that reads only after it has sent everything", async () => {
    const byteCount = 3 * TEN_MEGABYTES;
    const socket = connect(server.environment.PORT, "127.0.0.1");
    const headerLines = [
      "POST /uploads HTTP/1.1",
      "Host: 127.0.0.1",
      `Authorization: Bearer ${teacher.client.getAccessToken()}`,
      `Content-Length: ${byteCount}`,
    ];
    socket.write(`${headerLines.join("\r\n")}\r\n\r\n`);
    socket.write(Buffer.alloc(byteCount));
    await once(socket, "drain");

    const [responseBytes] = await once(socket, "data");
    socket.destroy();
    assert.match(responseBytes.toString(), /^HTTP\/1.1 413/);
  });
});
