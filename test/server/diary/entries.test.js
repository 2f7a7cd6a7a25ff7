import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../../../server/database/sql.js";
import { PAGE_SIZE } from "../../../server/http/pagination.js";
import {
  buildEntry,
  createEntry,
  listFieldValues,
  readAllPages,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME, TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();

async function createDiary() {
  const classroom = await createTestClassroom(server, { studentCount: 1 });
  const { school, teacher, schoolClass, guardians } = classroom;
  const colleague = await school.addStaff("Tom Reid");
  await school.assignTeacher(colleague, schoolClass, "subject");
  return {
    ...classroom,
    colleague,
    guardian: guardians[0],
    addEntry: (fields) => createEntry(teacher, schoolClass, fields),
    requestUpdate: (entry, changes) => teacher.client.patch(`/diary/${entry.id}`, changes),
    listTitles: (person, query) =>
      listFieldValues(person, "/diary", "title", { class_id: schoolClass.id, ...query }),
    listNotifiedIds: () => listFieldValues(guardians[0], "/parent/notifications", "item_id"),
  };
}

describe("publishing", () => {
  test("returns the entry and notifies the class's parents", async () => {
    const { teacher, schoolClass, listNotifiedIds } = await createDiary();
    const input = buildEntry(schoolClass, { due_date: "2027-01-15", requires_ack: true });
    const response = await teacher.client.post("/diary", input);

    assertStatus(response, 201);
    assertProperties(response.body, {
      ...input,
      author_id: teacher.id,
      seen_count: 0,
      guardian_count: 1,
    });
    assert.deepEqual(await listNotifiedIds(), [response.body.id]);
  });

  test("stores a title and body at their limits in code points", async () => {
    const { addEntry } = await createDiary();
    const fields = { title: "🍎".repeat(120), body: "🍎".repeat(5000) };
    assertProperties(await addEntry(fields), fields);
  });

  test("names the field that breaks a limit", async () => {
    const { teacher, schoolClass } = await createDiary();
    const invalidValues = {
      title: "a".repeat(121),
      body: "a".repeat(5001),
      due_date: "2027-01-10",
      photo_keys: [..."abcdef"],
    };
    for (const [fieldName, value] of Object.entries(invalidValues)) {
      const response = await teacher.client.post(
        "/diary",
        buildEntry(schoolClass, { [fieldName]: value }),
      );
      assertErrorCode(response, 422, "invalid_input");
      assertInvalidFields(response, fieldName);
    }
  });

  test("twice with one client_id makes one entry and one notification", async () => {
    const { addEntry, listNotifiedIds } = await createDiary();
    const fields = { client_id: randomUUID() };
    const [firstEntry, secondEntry] = await Promise.all([addEntry(fields), addEntry(fields)]);

    assert.deepEqual(secondEntry, firstEntry);
    assert.deepEqual(await listNotifiedIds(), [firstEntry.id]);
  });
});

describe("a draft", () => {
  test("is visible only to its author", async () => {
    const { teacher, colleague, guardian, addEntry, listTitles, listNotifiedIds } =
      await createDiary();
    const draft = await addEntry({ status: "draft" });

    assert.deepEqual(await listTitles(teacher), ["Fractions"]);
    assert.deepEqual(await listTitles(colleague), []);
    assertStatus(await colleague.client.get(`/diary/${draft.id}`), 403);
    assertStatus(await guardian.client.post(`/parent/diary/${draft.id}/seen`), 404);
    assert.deepEqual(await listNotifiedIds(), []);
  });

  test("notifies once when it is published, even if the request is repeated", async () => {
    const { addEntry, requestUpdate, listNotifiedIds } = await createDiary();
    const draft = await addEntry({ status: "draft" });
    const changes = { status: "published", title: "Decimals" };
    await requestUpdate(draft, changes);

    assertProperties((await requestUpdate(draft, changes)).body, { ...changes, edited_at: null });
    assert.deepEqual(await listNotifiedIds(), [draft.id]);
  });
});

describe("editing a published entry", () => {
  test("sets edited_at, keeps the receipts and the earlier text, and notifies nobody", async () => {
    const { teacher, guardian, addEntry, requestUpdate, listNotifiedIds } = await createDiary();
    const entry = await addEntry({ due_date: "2027-01-15" });
    await guardian.client.create(`/parent/diary/${entry.id}/seen`);
    const { body } = await requestUpdate(entry, { body: "Page 13" });

    assertProperties(body, {
      body: "Page 13",
      due_date: "2027-01-15",
      edited_at: TEST_START_TIME,
      seen_count: 1,
    });
    assert.deepEqual(await listFieldValues(teacher, `/diary/${entry.id}/revisions`, "body"), [
      "Page 12",
    ]);
    assert.deepEqual(await listNotifiedIds(), [entry.id]);
  });

  test("checks a changed date against the stored one", async () => {
    const { addEntry, requestUpdate } = await createDiary();
    const entry = await addEntry({ due_date: "2027-01-15" });
    assertInvalidFields(await requestUpdate(entry, { entry_date: "2027-01-16" }), "due_date");
  });

  test("cannot unpublish it or move it to another class", async () => {
    const { school, teacher, addEntry, requestUpdate } = await createDiary();
    const otherClass = await school.addClass("5A", { class_teacher_id: teacher.id });
    const entry = await addEntry();

    assertInvalidFields(await requestUpdate(entry, { status: "draft" }), "status");
    assertInvalidFields(await requestUpdate(entry, { class_id: otherClass.id }), "class_id");
  });

  test("accepts the unchanged entry as the body", async () => {
    const { addEntry, requestUpdate } = await createDiary();
    const entry = await addEntry();
    assert.deepEqual((await requestUpdate(entry, entry)).body, entry);
  });
});

test("a colleague can read an entry but not edit or delete it", async () => {
  const { colleague, addEntry } = await createDiary();
  const entryPath = `/diary/${(await addEntry()).id}`;

  assertStatus(await colleague.client.get(entryPath), 200);
  assertStatus(await colleague.client.patch(entryPath, { title: "Decimals" }), 403);
  assertStatus(await colleague.client.delete(entryPath), 403);
});

test("a deleted entry is hidden but keeps its receipts", async () => {
  const { teacher, guardian, addEntry, listTitles } = await createDiary();
  const entry = await addEntry();
  await guardian.client.create(`/parent/diary/${entry.id}/seen`);
  assertStatus(await teacher.client.delete(`/diary/${entry.id}`), 204);

  assert.deepEqual(await listTitles(teacher), []);
  assert.deepEqual(await listFieldValues(guardian, "/parent/diary", "id"), []);
  assert.deepEqual(
    await server.db.queryRows(
      sql`SELECT guardian_id FROM diary_receipts WHERE entry_id = ${entry.id}`,
    ),
    [{ guardian_id: guardian.id }],
  );
});

describe("the list", () => {
  test("is ordered by entry date, then creation time, newest first", async () => {
    const { teacher, addEntry, listTitles } = await createDiary();
    for (const [title, entryDate] of [
      ["Earlier", TEST_TODAY],
      ["Later", TEST_TODAY],
      ["Friday", "2027-01-08"],
    ]) {
      await server.advanceTime(MINUTE_MS);
      await addEntry({ title, entry_date: entryDate });
    }
    assert.deepEqual(await listTitles(teacher), ["Later", "Earlier", "Friday"]);
  });

  test("pages through entries with equal timestamps without gaps or repeats", async () => {
    const { teacher, guardian, schoolClass, addEntry } = await createDiary();
    const entryIds = [];
    for (let index = 0; index <= PAGE_SIZE; index += 1) entryIds.push((await addEntry()).id);

    for (const [person, path] of [
      [teacher, "/diary"],
      [guardian, "/parent/diary"],
    ]) {
      const pages = await readAllPages(person, path, { class_id: schoolClass.id });
      assert.equal(pages.length, 2);
      assert.deepEqual(
        pages
          .flat()
          .map(({ id }) => id)
          .sort(),
        entryIds.toSorted(),
      );
    }
  });

  test("matches search text literally and ignores its case", async () => {
    const { teacher, addEntry, listTitles } = await createDiary();
    await addEntry({ title: "Percentages", body: "Find 10% of 50" });
    await addEntry({ body: "Find 10 tenths of 50" });
    assert.deepEqual(await listTitles(teacher, { search: "10% OF" }), ["Percentages"]);
  });
});
