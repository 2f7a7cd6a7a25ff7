import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { DAY_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../../../server/database/sql.js";
import { buildMarks, buildRegisterKey } from "../../support/apiRequests.js";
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

/** `requestSave` marks everyone present in today's day register unless `fields` say otherwise. */
async function createRegister(options) {
  const classroom = await createTestClassroom(server, options);
  const { teacher, schoolClass, students } = classroom;
  const key = buildRegisterKey(schoolClass);
  return {
    ...classroom,
    readRegister: (fields) => teacher.client.read("/attendance", { ...key, ...fields }),
    requestSave: (fields) =>
      teacher.client.put("/attendance", { ...key, marks: buildMarks(students), ...fields }),
  };
}

const getStatuses = (register) => register.marks.map(({ status }) => status);

function listRevisions(schoolClass) {
  return server.db.queryRows(sql`
    SELECT revision.* FROM attendance_revisions revision JOIN attendance_sessions session ON session.id = session_id
    WHERE session.class_id = ${schoolClass.id} ORDER BY revision.saved_at`);
}

describe("a day register", () => {
  test("cannot be opened for a future date", async () => {
    const { teacher, schoolClass } = await createRegister({ studentCount: 1 });
    const key = buildRegisterKey(schoolClass, { date: "2027-01-12" });
    assertInvalidFields(await teacher.client.get("/attendance", key), "date");
  });

  test("lists the roster by roll number with no statuses until it is taken", async () => {
    const { readRegister } = await createRegister({ studentCount: 2 });
    const register = await readRegister();
    assertProperties(register, { saved_at: null, editable: true });
    assert.deepEqual(
      register.marks.map((mark) => [mark.roll_no, mark.full_name, mark.status]),
      [
        [1, "Amir Haddad", null],
        [2, "Bea Ortega", null],
      ],
    );
  });

  test("stores statuses and notes and returns the totals", async () => {
    const { students, requestSave, readRegister } = await createRegister();
    const [absentMark, ...presentMarks] = buildMarks(students, ["absent"]);
    const { body } = await requestSave({
      marks: [{ ...absentMark, note: "Dentist" }, ...presentMarks],
    });

    assertProperties(body, {
      saved_at: TEST_START_TIME,
      totals: { present: 2, absent: 1, late: 0, excused: 0 },
    });
    assert.equal(body.marks[0].note, "Dentist");
    assert.deepEqual(await readRegister(), body);
  });

  test("a second save overwrites the marks and keeps both as revisions", async () => {
    const { teacher, schoolClass, students, requestSave, readRegister } = await createRegister({
      studentCount: 1,
    });
    await requestSave({ marks: buildMarks(students, ["absent"]) });
    await server.setTime("2027-01-11T09:30Z");
    await requestSave({ marks: buildMarks(students, ["late"]) });

    const register = await readRegister();
    assert.deepEqual(
      [register.saved_at, getStatuses(register)],
      ["2027-01-11T09:30:00.000Z", ["late"]],
    );
    assert.deepEqual(
      (await listRevisions(schoolClass)).map((revision) => [
        revision.saved_by,
        ...getStatuses(revision),
      ]),
      [
        [teacher.id, "absent"],
        [teacher.id, "late"],
      ],
    );
  });

  test("a save must name exactly the roster", async () => {
    const { school, students, requestSave } = await createRegister({ studentCount: 2 });
    const otherStudent = await school.addStudent(await school.addClass("5A"), "Zoe Lund");
    for (const markedStudents of [
      [students[0]],
      [students[0], students[0]],
      [students[0], otherStudent],
      [...students, otherStudent],
    ]) {
      assertErrorCode(
        await requestSave({ marks: buildMarks(markedStudents) }),
        422,
        "roster_changed",
      );
    }
  });

  test("every student needs a status", async () => {
    const { students, requestSave } = await createRegister({ studentCount: 1 });
    assertInvalidFields(
      await requestSave({ marks: [{ student_id: students[0].id, status: null }] }),
      "marks.0.status",
    );
  });
});

describe("the editable dates", () => {
  test("follow the school's calendar day, not UTC or the server's", async () => {
    const { teacher, requestSave } = await createRegister({ timezone: "Pacific/Auckland" });
    await server.setTime("2027-03-01T20:00Z");

    assert.equal((await teacher.client.read("/me/home")).today, "2027-03-02");
    assertStatus(await requestSave({ date: "2027-03-02" }), 200);
    assertInvalidFields(await requestSave({ date: "2027-03-03" }), "date");
    assertStatus(await requestSave({ date: "2027-02-23" }), 200);
    assertErrorCode(await requestSave({ date: "2027-02-22" }), 422, "read_only_date");
  });

  test("count calendar days across a clock change", async () => {
    const { readRegister } = await createRegister();
    await server.setTime("2027-03-29T00:30+01:00");
    assert.equal((await readRegister({ date: "2027-03-22" })).editable, true);
    assert.equal((await readRegister({ date: "2027-03-21" })).editable, false);
  });
});

describe("the roster of a date", () => {
  test("a move on Wednesday changes neither class's Monday register", async () => {
    const { school, admin, teacher, students, requestSave, readRegister } = await createRegister();
    const newClass = await school.addClass("5A", { class_teacher_id: teacher.id });
    const { body: mondayRegister } = await requestSave({ marks: buildMarks(students, ["absent"]) });
    await server.setTime("2027-01-13T09:00Z");
    await admin.client.patch(`/admin/students/${students[0].id}`, { class_id: newClass.id });

    assert.deepEqual(await readRegister(), mondayRegister);
    assert.equal((await readRegister({ class_id: newClass.id })).marks.length, 0);
    assert.equal(
      (await readRegister({ class_id: newClass.id, date: "2027-01-13" })).marks.length,
      1,
    );
  });

  test("a leaving date recorded late hides no mark", async () => {
    const { admin, students, requestSave, readRegister } = await createRegister({
      studentCount: 1,
    });
    await requestSave({ marks: buildMarks(students, ["absent"]) });
    await admin.client.patch(`/admin/students/${students[0].id}`, {
      active: false,
      effective_on: "2027-01-04",
    });

    assert.deepEqual(getStatuses(await readRegister()), ["absent"]);
    assert.deepEqual(getStatuses(await readRegister({ date: "2027-01-08" })), []);
  });

  test("a joiner appears unmarked from their first day", async () => {
    const { school, schoolClass, requestSave, readRegister } = await createRegister({
      studentCount: 1,
    });
    await requestSave();
    await school.addStudent(schoolClass, "Zoe Lund", { joined_on: TEST_TODAY });

    assert.deepEqual(getStatuses(await readRegister()), ["present", null]);
    assert.equal((await readRegister({ date: "2027-01-08" })).marks.length, 1);
  });
});

describe("a repeated save", () => {
  test("sent twice concurrently and once more makes one revision", async () => {
    const { schoolClass, requestSave, readRegister } = await createRegister();
    const fields = { client_id: randomUUID(), base_saved_at: null };
    const responses = await Promise.all([requestSave(fields), requestSave(fields)]);
    responses.push(await requestSave(fields));

    const register = await readRegister();
    for (const { body } of responses) assert.deepEqual(body, register);
    assert.equal(register.marks.length, 3);
    assert.equal((await listRevisions(schoolClass)).length, 1);
  });

  test("returns its first result and leaves a later save in place", async () => {
    const { students, requestSave, readRegister } = await createRegister({ studentCount: 1 });
    const fields = { client_id: randomUUID() };
    const firstResponse = await requestSave(fields);
    await requestSave({ marks: buildMarks(students, ["absent"]) });

    assert.deepEqual((await requestSave(fields)).body, firstResponse.body);
    assert.deepEqual(getStatuses(await readRegister()), ["absent"]);
  });

  test("still succeeds after the date has become read-only", async () => {
    const { requestSave } = await createRegister();
    const fields = { client_id: randomUUID() };
    await requestSave(fields);
    await server.advanceTime(8 * DAY_MS);
    assertStatus(await requestSave(fields), 200);
  });
});

describe("a save with base_saved_at", () => {
  test("answers 409 with the current register instead of erasing another device's absence", async () => {
    const { students, requestSave, readRegister } = await createRegister();
    const { body: savedRegister } = await requestSave({ marks: buildMarks(students, ["absent"]) });
    const response = await requestSave({ base_saved_at: null });

    assertErrorCode(response, 409, "conflict");
    assert.deepEqual(response.body.error.current, {
      ...savedRegister,
      taken_by_name: "Maya Okafor",
    });
    assert.deepEqual(await readRegister(), savedRegister);
  });

  test("succeeds for only one of two concurrent saves with the same base", async () => {
    const { requestSave } = await createRegister();
    const { body } = await requestSave();
    const fields = { base_saved_at: body.saved_at };
    const responses = await Promise.all([requestSave(fields), requestSave(fields)]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });
});
