import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { describe, test } from "node:test";
import { DAY_MS } from "@chalkpost/rules/durations.js";
import { enqueueJob } from "../../../server/jobs/enqueueJob.js";
import {
  buildActivity,
  buildEntry,
  createActivity,
  createEntry,
  createThread,
  listFieldValues,
  sendParentMessage,
  sendStaffMessage,
  uploadPhoto,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

const requestPhoto = (person, photoKey) => person.client.get(`/photos/${photoKey}`);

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

  test("only the uploader can send a key in a message", async () => {
    const { teacher, guardians, photoKey } = await createUpload();
    const thread = await createThread(teacher, guardians[0]);
    assertInvalidFields(
      await guardians[0].client.post(`/parent/threads/${thread.id}/messages`, {
        photo_key: photoKey,
      }),
      "photo_key",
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

  test("deletes the photos of deleted entries and activities", async () => {
    const { teacher, schoolClass, photoKey: entryKey } = await createUpload();
    const activityKey = await uploadPhoto(teacher);
    const entry = await createEntry(teacher, schoolClass, { photo_keys: [entryKey] });
    const activity = await createActivity(teacher, schoolClass, { photo_keys: [activityKey] });
    await teacher.client.delete(`/diary/${entry.id}`);
    await teacher.client.delete(`/activities/${activity.id}`);

    await runCleanupAfter(30);
    assert.deepEqual(await Promise.all([entryKey, activityKey].map(countFiles)), [0, 0]);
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
