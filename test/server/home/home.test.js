import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@chalkpost/rules/durations.js";
import {
  buildMarks,
  buildRegisterKey,
  createBroadcast,
  saveRegister,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import { assertProperties } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();

const readHome = (person) => person.client.read("/me/home");
const getStatus = async (person) => (await readHome(person)).classes[0].attendance_status;

test("Home lists only the assigned classes", async () => {
  const { school, admin, teacher } = await createTestClassroom(server);
  await school.addClass("5A");

  assert.deepEqual(
    (await readHome(teacher)).classes.map(({ label }) => label),
    ["5B"],
  );
  assertProperties(await readHome(admin), {
    today: TEST_TODAY,
    classes: [],
    broadcasts: [],
    unread_chat_count: 0,
  });
});

test("Home shows the latest three broadcasts", async () => {
  const { admin, teacher } = await createTestClassroom(server, { studentCount: 0 });
  for (const title of ["First", "Second", "Third", "Fourth"]) {
    await server.advanceTime(MINUTE_MS);
    await createBroadcast(admin, null, { title });
  }

  const { broadcasts } = await readHome(teacher);
  assert.deepEqual(
    broadcasts.map(({ title }) => title),
    ["Fourth", "Third", "Second"],
  );
  assertProperties(broadcasts[0], { sent_at: "2027-01-11T09:04:00.000Z", read_at: null });
});

describe("attendance_status", () => {
  test("is done for the class teacher once the day register is saved, until the next day", async () => {
    const { teacher, schoolClass, students } = await createTestClassroom(server);
    assert.equal(await getStatus(teacher), "not_taken");
    await saveRegister(teacher, buildRegisterKey(schoolClass), buildMarks(students));
    assert.equal(await getStatus(teacher), "done");
    await server.advanceTime(DAY_MS);
    assert.equal(await getStatus(teacher), "not_taken");
  });

  test("goes through partial to done as a subject teacher saves their periods", async () => {
    const { school, schoolClass, students } = await createTestClassroom(server);
    const subjectTeacher = await school.addStaff("Tom Reid");
    const periods = [
      await school.addPeriod(schoolClass, subjectTeacher),
      await school.addPeriod(schoolClass, subjectTeacher, { index: 3 }),
    ];

    const statuses = [await getStatus(subjectTeacher)];
    for (const period of periods) {
      await saveRegister(
        subjectTeacher,
        buildRegisterKey(schoolClass, { period }),
        buildMarks(students),
      );
      statuses.push(await getStatus(subjectTeacher));
    }
    assert.deepEqual(statuses, ["not_taken", "partial", "done"]);
  });

  test("is null for a class with no students", async () => {
    const { teacher } = await createTestClassroom(server, { studentCount: 0 });
    assert.equal(await getStatus(teacher), null);
  });

  test("is null for a subject teacher with no period today", async () => {
    const { school, schoolClass } = await createTestClassroom(server);
    const subjectTeacher = await school.addStaff("Tom Reid");
    await school.addPeriod(schoolClass, subjectTeacher, { weekday: 2 });
    assert.equal(await getStatus(subjectTeacher), null);
  });
});

test("a session on Home has its register's saved_at", async () => {
  const { teacher, schoolClass, students } = await createTestClassroom(server, { studentCount: 1 });
  const register = await saveRegister(teacher, buildRegisterKey(schoolClass), buildMarks(students));
  const { classes } = await teacher.client.read("/me/home");
  assert.equal(classes[0].sessions[0].saved_at, register.saved_at);
});
