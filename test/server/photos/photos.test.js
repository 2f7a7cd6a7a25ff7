import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { describe, test } from "node:test";
import { DAY_MS } from "@chalkpost/rules/durations.js";
import { MAX_PHOTO_BYTES } from "@chalkpost/rules/photos.js";
import sharp from "sharp";
import { enqueueJob } from "../../../server/jobs/enqueueJob.js";
import {
  buildActivity,
  buildEntry,
  createActivity,
  createEntry,
  createImage,
  createThread,
  listFieldValues,
  sendParentMessage,
  sendStaffMessage,
  uploadPhoto,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

const requestPhoto = (person, photoKey) => person.client.get(`/photos/${photoKey}`);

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
    assertStatus(await requestUpload(Buffer.concat([jpeg], MAX_PHOTO_BYTES)), 201);

    const response = await requestUpload(Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1));
    assertStatus(response, 413);
    assert.equal(response.body.error.message, "Photo too large");
  });
});

async function createUpload() {
  const classroom = await createTestClassroom(server, { studentCount: 2 });
  const colleague = await classroom.school.addStaff("Tom Reid");
  await classroom.school.assignTeacher(colleague, classroom.schoolClass, "subject");
  return { ...classroom, colleague, photoKey: await uploadPhoto(classroom.teacher) };
}

describe("photo access", () => {
  test("only the uploader can attach a key", async () => {
    const { colleague, schoolClass, photoKey } = await createUpload();
    const response = await colleague.client.post(
      "/diary",
      buildEntry(schoolClass, { photo_keys: [photoKey] }),
    );

    assertErrorCode(response, 422, "photo_missing");
    assert.deepEqual(
      await listFieldValues(colleague, "/diary", "id", { class_id: schoolClass.id }),
      [],
    );
  });

  test("a published photo is served only to the class's teachers and parents", async () => {
    const { admin, teacher, colleague, guardians, schoolClass, photoKey } = await createUpload();
    const otherSchool = await createTestClassroom(server, { studentCount: 1 });
    await createEntry(teacher, schoolClass, { photo_keys: [photoKey] });

    assert.equal(
      (await requestPhoto(colleague, photoKey)).headers.get("Content-Type"),
      "image/jpeg",
    );
    assertStatus(await requestPhoto(guardians[0], photoKey), 200);
    assertStatus(await server.anonymous.get(`/photos/${photoKey}`), 401);
    assertStatus(await requestPhoto(admin, photoKey), 403);
    assertStatus(await requestPhoto(otherSchool.teacher, photoKey), 404);
    assertStatus(await requestPhoto(otherSchool.guardians[0], photoKey), 404);
  });

  test("a draft's photo is served only to its author", async () => {
    const { teacher, colleague, guardians, schoolClass, photoKey } = await createUpload();
    await createEntry(teacher, schoolClass, { status: "draft", photo_keys: [photoKey] });

    assertStatus(await requestPhoto(teacher, photoKey), 200);
    assertStatus(await requestPhoto(colleague, photoKey), 403);
    assertStatus(await requestPhoto(guardians[0], photoKey), 404);
  });

  test("a chat photo is served only to the two sides of its thread", async () => {
    const { teacher, colleague, guardians } = await createUpload();
    const photoKey = await uploadPhoto(guardians[0]);
    await sendParentMessage(guardians[0], await createThread(teacher, guardians[0]), {
      photo_key: photoKey,
    });

    assertStatus(await requestPhoto(teacher, photoKey), 200);
    assertStatus(await requestPhoto(guardians[0], photoKey), 200);
    assertStatus(await requestPhoto(colleague, photoKey), 403);
    assertStatus(await requestPhoto(guardians[1], photoKey), 404);
  });

  test("a photo is not served after its activity is deleted", async () => {
    const { teacher, guardians, schoolClass, photoKey } = await createUpload();
    const activity = await createActivity(teacher, schoolClass, { photo_keys: [photoKey] });
    assertStatus(await requestPhoto(guardians[0], photoKey), 200);

    await teacher.client.delete(`/activities/${activity.id}`);
    assertStatus(await requestPhoto(guardians[0], photoKey), 404);
  });
});

describe("upload cleanup", () => {
  async function runCleanupAfter(dayCount) {
    await server.advanceTime(dayCount * DAY_MS);
    await enqueueJob(server.db, "delete_unattached_uploads", {});
    await server.runDueJobs();
  }

  async function countFiles(photoKey) {
    const paths = await readdir(server.environment.PHOTO_DIR, { recursive: true });
    return paths.filter((path) => path.includes(photoKey)).length;
  }

  test("deletes an unattached upload after 30 days", async () => {
    const { teacher, schoolClass, photoKey } = await createUpload();
    await runCleanupAfter(29);
    assert.equal(await countFiles(photoKey), 2);

    await runCleanupAfter(1);
    assert.equal(await countFiles(photoKey), 0);
    assertErrorCode(
      await teacher.client.post(
        "/activities",
        buildActivity(schoolClass, { photo_keys: [photoKey] }),
      ),
      422,
      "photo_missing",
    );
  });

  test("keeps the photos of drafts, activities and messages", async () => {
    const { teacher, guardians, schoolClass, photoKey: draftKey } = await createUpload();
    const activityKey = await uploadPhoto(teacher);
    const messageKey = await uploadPhoto(teacher);
    await createEntry(teacher, schoolClass, { status: "draft", photo_keys: [draftKey] });
    await createActivity(teacher, schoolClass, { photo_keys: [activityKey] });
    await sendStaffMessage(teacher, await createThread(teacher, guardians[0]), {
      photo_key: messageKey,
    });

    await runCleanupAfter(31);
    assert.deepEqual(
      await Promise.all([draftKey, activityKey, messageKey].map(countFiles)),
      [2, 2, 2],
    );
  });
});
