import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { describeMembership } from "@chalkpost/rules/roster.js";
import { createTestSchool } from "../../support/fixtures.js";
import { assertInvalidFields, assertProperties } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();

/** One student of 5B and an empty 5A. The functions send what the Move or leave form sends. */
async function createStudent(fields) {
  const school = await createTestSchool(server);
  const { client } = school.admin;
  const classes = { "5A": await school.addClass("5A"), "5B": await school.addClass("5B") };
  const { id } = await school.addStudent(classes["5B"], "Zoe Lund", fields);
  const path = `/admin/students/${id}`;
  const updateStudent = (changes) => client.requestBody("PATCH", path, changes);
  const buildMove = (label, date) => ({
    class_id: classes[label].id,
    active: true,
    effective_on: date,
  });
  return {
    school,
    classes,
    updateStudent,
    requestMove: (label, date) => client.patch(path, buildMove(label, date)),
    moveStudent: (label, date) => updateStudent(buildMove(label, date)),
    withdrawStudent: (date) => updateStudent({ active: false, effective_on: date }),
    getStudent: () => client.read(path),
    getMembership: async () => describeMembership(await client.read(path)),
  };
}

describe("the student's page shows", () => {
  test("a leaver's planned return", async () => {
    const { withdrawStudent, moveStudent, getMembership } = await createStudent();
    await withdrawStudent("2026-12-01");
    await moveStudent("5A", "2027-02-01");
    assert.equal(await getMembership(), "joins 5A on 1 Feb 2027");
  });

  test("a leaving date that follows a planned move", async () => {
    const { withdrawStudent, moveStudent, getMembership } = await createStudent();
    await moveStudent("5A", "2027-02-01");
    await withdrawStudent("2027-03-01");
    assert.equal(await getMembership(), "5B, moves to 5A on 1 Feb 2027, leaves on 1 Mar 2027");
  });

  test("the gap between a leaving date and a return", async () => {
    const { withdrawStudent, moveStudent, getMembership } = await createStudent();
    await withdrawStudent("2027-02-01");
    await moveStudent("5A", "2027-03-01");
    assert.equal(await getMembership(), "5B, leaves on 1 Feb 2027, joins 5A on 1 Mar 2027");
  });

  test("a future joiner's leaving date", async () => {
    const { withdrawStudent, getMembership } = await createStudent({ joined_on: "2027-02-01" });
    await withdrawStudent("2027-03-01");
    assert.equal(await getMembership(), "joins 5B on 1 Feb 2027, leaves on 1 Mar 2027");
  });
});

describe("a later date", () => {
  test("corrects a move that was entered for today", async () => {
    const { moveStudent, getMembership } = await createStudent();
    await moveStudent("5A", TEST_TODAY);
    await moveStudent("5A", "2027-02-01");
    assert.equal(await getMembership(), "5B, moves to 5A on 1 Feb 2027");
  });

  test("corrects a first day that was entered as today", async () => {
    const { moveStudent, getMembership } = await createStudent({ joined_on: TEST_TODAY });
    await moveStudent("5B", "2027-02-01");
    assert.equal(await getMembership(), "joins 5B on 1 Feb 2027");
  });

  test("is refused for a class that the student joined before today", async () => {
    const { moveStudent, requestMove } = await createStudent();
    await moveStudent("5A", "2027-01-04");
    assertInvalidFields(await requestMove("5A", "2027-01-08"), "effective_on");
  });
});

test("an earlier first day keeps a future joiner's leaving date", async () => {
  const { withdrawStudent, moveStudent } = await createStudent({ joined_on: "2027-02-01" });
  await withdrawStudent("2027-03-01");
  assertProperties(await moveStudent("5B", "2027-01-25"), { ends_on: "2027-02-28" });
});

test("a future joiner who was withdrawn can join earlier, with no leaving date", async () => {
  const { withdrawStudent, moveStudent } = await createStudent({ joined_on: "2027-02-01" });
  await withdrawStudent(TEST_TODAY);
  assertProperties(await moveStudent("5B", "2027-01-25"), { ends_on: null });
});

test("a leaver who joins another class from before their leaving date is active", async () => {
  const { withdrawStudent, moveStudent } = await createStudent();
  await withdrawStudent("2027-01-08");
  assertProperties(await moveStudent("5A", "2027-01-04"), { class_label: "5A", active: true });
});

test("a roll number given to a returning leaver applies when they return", async () => {
  const { withdrawStudent, moveStudent, updateStudent, getStudent } = await createStudent();
  await withdrawStudent("2026-12-01");
  await moveStudent("5A", "2027-01-18");
  await updateStudent({ roll_no: 12 });
  await server.setTime("2027-01-18T12:00Z");
  assertProperties(await getStudent(), { class_label: "5A", roll_no: 12 });
});

test("a postponed move does not share a roll number with a joiner", async () => {
  const { school, classes, moveStudent } = await createStudent();
  await moveStudent("5A", "2027-02-01");
  const joiner = await school.addStudent(classes["5B"], "Yan Li", { joined_on: "2027-02-01" });
  const student = await moveStudent("5A", "2027-03-01");
  assert.notEqual(student.roll_no, joiner.roll_no);
});
