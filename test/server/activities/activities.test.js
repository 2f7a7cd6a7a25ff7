import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { toInstant, toSchoolTime } from "@chalkpost/rules/schoolTime.js";
import { PAGE_SIZE } from "../../../server/http/pagination.js";
import {
  createActivity,
  listFieldValues,
  readAllPages,
  uploadPhoto,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import { assertInvalidFields, assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME } from "../../support/testServer.js";

const server = await setUpServerSuite();

async function createFeed() {
  const classroom = await createTestClassroom(server, { studentCount: 1 });
  const { teacher, schoolClass } = classroom;
  return {
    ...classroom,
    addActivity: (fields) => createActivity(teacher, schoolClass, fields),
    listTitles: (when) =>
      listFieldValues(teacher, "/activities", "title", { class_id: schoolClass.id, when }),
  };
}

test("an activity with three photos is in both feeds until it is deleted", async () => {
  const { teacher, guardians, addActivity, listTitles } = await createFeed();
  const listParentPhotoKeys = () =>
    listFieldValues(guardians[0], "/parent/activities", "photo_keys");
  const photoKeys = await Promise.all(Array.from({ length: 3 }, () => uploadPhoto(teacher)));
  const activity = await addActivity({ photo_keys: photoKeys });
  assert.deepEqual(await listTitles("upcoming"), ["Museum trip"]);
  assert.deepEqual(await listParentPhotoKeys(), [photoKeys]);

  assertStatus(await teacher.client.delete(`/activities/${activity.id}`), 204);
  assert.deepEqual(await listTitles("upcoming"), []);
  assert.deepEqual(await listParentPhotoKeys(), []);
  assertStatus(await teacher.client.get(`/activities/${activity.id}`), 404);
});

test("09:00 in London on the day the clocks change is stored as 08:00 UTC", async () => {
  const { teacher, addActivity } = await createFeed();
  const { school } = await teacher.client.read("/me");
  const activity = await addActivity({
    starts_at: toInstant(school.utc_offsets, "2027-03-28", "09:00"),
  });

  assert.equal(activity.starts_at, "2027-03-28T08:00:00.000Z");
  assert.equal(toSchoolTime(school.utc_offsets, activity.starts_at), "09:00");
});

test("upcoming activities run soonest first and include those in progress; past ones run latest first", async () => {
  const { addActivity, listTitles } = await createFeed();
  await addActivity({ title: "Next week" });
  await addActivity({
    title: "In progress",
    starts_at: "2027-01-11T08:00Z",
    ends_at: "2027-01-11T10:00Z",
  });
  await addActivity({ title: "Last week", starts_at: "2027-01-04T09:00Z" });
  await addActivity({ title: "Started, no end", starts_at: TEST_START_TIME });

  assert.deepEqual(await listTitles("upcoming"), ["In progress", "Next week"]);
  assert.deepEqual(await listTitles("past"), ["Started, no end", "Last week"]);
});

test("both filters page through equal start times without gaps or repeats", async () => {
  const { teacher, schoolClass, addActivity } = await createFeed();
  const activityIds = [];
  for (let index = 0; index <= PAGE_SIZE; index += 1) activityIds.push((await addActivity()).id);

  for (const [when, now] of [
    ["upcoming", TEST_START_TIME],
    ["past", "2027-02-01T09:00Z"],
  ]) {
    await server.setTime(now);
    const pages = await readAllPages(teacher, "/activities", { class_id: schoolClass.id, when });
    assert.deepEqual(
      pages
        .flat()
        .map(({ id }) => id)
        .sort(),
      activityIds.toSorted(),
    );
  }
});

test("an activity takes ten photos and no more", async () => {
  const { teacher, addActivity } = await createFeed();
  const photoKeys = [];
  for (let index = 0; index < 11; index += 1) photoKeys.push(await uploadPhoto(teacher));
  const activity = await addActivity({ photo_keys: photoKeys.slice(0, 10) });
  assertInvalidFields(
    await teacher.client.patch(`/activities/${activity.id}`, { photo_keys: photoKeys }),
    "photo_keys",
  );
});

test("a repeated client_id makes one activity and one notification", async () => {
  const { guardians, addActivity } = await createFeed();
  const fields = { client_id: randomUUID() };
  const activity = await addActivity(fields);

  assert.deepEqual(await addActivity(fields), activity);
  assert.deepEqual(await listFieldValues(guardians[0], "/parent/notifications", "item_id"), [
    activity.id,
  ]);
});

describe("editing", () => {
  async function createTrip() {
    const feed = await createFeed();
    const activity = await feed.addActivity({ ends_at: "2027-01-20T15:00:00Z" });
    return { ...feed, activity, activityPath: `/activities/${activity.id}` };
  }

  test("changes the named fields and can clear the end", async () => {
    const { teacher, activity, activityPath } = await createTrip();
    const changes = { title: "Farm trip", ends_at: null };
    await teacher.client.patch(activityPath, changes);
    assert.deepEqual(await teacher.client.read(activityPath), { ...activity, ...changes });
  });

  test("cannot put the start after the stored end", async () => {
    const { teacher, activityPath } = await createTrip();
    assertInvalidFields(
      await teacher.client.patch(activityPath, { starts_at: "2027-01-21T09:00:00Z" }),
      "ends_at",
    );
  });

  test("cannot move the activity to another class", async () => {
    const { school, teacher, activityPath } = await createTrip();
    const otherClass = await school.addClass("5A", { class_teacher_id: teacher.id });
    assertInvalidFields(
      await teacher.client.patch(activityPath, { class_id: otherClass.id }),
      "class_id",
    );
  });

  test("and deleting are refused for another teacher of the class", async () => {
    const { school, admin, schoolClass, activityPath } = await createTrip();
    await school.assignTeacher(admin, schoolClass, "subject");

    assertStatus(await admin.client.get(activityPath), 200);
    assertStatus(await admin.client.patch(activityPath, { title: "Farm trip" }), 403);
    assertStatus(await admin.client.delete(activityPath), 403);
  });
});
