import assert from "node:assert/strict";
import { test } from "node:test";
import { isDateInRange } from "@chalkpost/rules/roster.js";
import { addDays } from "@chalkpost/rules/schoolTime.js";
import fc from "fast-check";
import { createTestSchool } from "../../support/fixtures.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_TODAY } from "../../support/testServer.js";

const server = await setUpServerSuite();

const LABELS = ["5A", "5B", "5C"];
const TODAY_INDEX = 3;
// No change is dated on the first or last of these, which stand for all earlier and all later days.
const DATES = Array.from({ length: 9 }, (_, index) => addDays(TEST_TODAY, index - TODAY_INDEX));

// A null label means leaving the school.
const changeArbitrary = fc.record({
  label: fc.constantFrom(...LABELS, null),
  index: fc.integer({ min: 1, max: DATES.length - 2 }),
});

/** `days` holds the student's class label, or null, for each of DATES. */
function applyChange(days, { label, index }) {
  const leavingIndex = days.findLastIndex(Boolean) + 1;
  if (label === null) return days.fill(days[leavingIndex - 1], leavingIndex).fill(null, index);

  if (days[index] !== label) {
    const keepsLeavingDate = leavingIndex > Math.max(index, TODAY_INDEX);
    return days.fill(label, index, keepsLeavingDate ? leavingIndex : days.length);
  }

  const startIndex = days.slice(0, index).findLastIndex((day) => day !== label) + 1;
  const hasLaterPlan = days.slice(index).some((day) => day !== label);
  const isCorrectable = startIndex > TODAY_INDEX || (startIndex === TODAY_INDEX && !hasLaterPlan);
  return isCorrectable && startIndex < index
    ? days.fill(days[startIndex - 1], startIndex, index)
    : days.fill(label, index);
}

test("after any moves and leaving dates, each day's class lists match a per-day model", async () => {
  const school = await createTestSchool(server);
  const { client } = school.admin;
  const classes = {};
  for (const label of LABELS)
    classes[label] = await school.addClass(label, { class_teacher_id: school.admin.id });

  async function listClassesByDay(student) {
    const rosters = await Promise.all(
      LABELS.map((label) => client.read(`/classes/${classes[label].id}/roster`)),
    );
    const isListed = ({ enrolments }, date) =>
      enrolments.some((row) => row.student_id === student.id && isDateInRange(date, row));
    return DATES.map((date) => LABELS.find((_, index) => isListed(rosters[index], date)) ?? null);
  }

  const property = fc.asyncProperty(
    fc.array(changeArbitrary, { minLength: 2, maxLength: 6 }),
    async (changes) => {
      const student = await school.addStudent(classes["5B"], "Zoe Lund");
      const expectedDays = DATES.map(() => "5B");
      for (const change of changes) {
        await client.patch(`/admin/students/${student.id}`, {
          class_id: classes[change.label]?.id,
          active: change.label !== null,
          effective_on: DATES[change.index],
        });
        applyChange(expectedDays, change);
      }
      assert.deepEqual(await listClassesByDay(student), expectedDays);
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 30 });
});
