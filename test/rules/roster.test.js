import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { describeMembership } from "@chalkpost/rules/roster.js";

describe("describeMembership", () => {
  const STUDENT = { class_label: "5B", active: true };
  const OPEN_ENROLMENT = { class_label: "5B", starts_on: "2027-02-01", ends_on: null };
  const ENDING_ENROLMENT = { ...OPEN_ENROLMENT, ends_on: "2027-02-28" };
  const NEXT_ENROLMENT = { class_label: "5A", starts_on: "2027-03-01", ends_on: null };
  const EXAMPLES = [
    [{ enrolments: [OPEN_ENROLMENT] }, "5B"],
    [{ enrolments: [OPEN_ENROLMENT], active: false }, "joins 5B on 1 Feb 2027"],
    [{ enrolments: [ENDING_ENROLMENT] }, "5B, leaves on 1 Mar 2027"],
    [{ enrolments: [ENDING_ENROLMENT, NEXT_ENROLMENT] }, "5B, moves to 5A on 1 Mar 2027"],
    [{ enrolments: [], ends_on: "2027-02-28", active: false }, "left 5B on 1 Mar 2027"],
  ];
  for (const [fields, expectedText] of EXAMPLES) {
    test(`returns "${expectedText}"`, () => {
      assert.equal(describeMembership({ ...STUDENT, ...fields }), expectedText);
    });
  }
});
