import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { describeMembership } from "@chalkpost/rules/roster.js";

describe("describeMembership", () => {
  const STUDENT = {
    class_label: "5B",
    next_class_label: null,
    active: true,
    joined_on: "2027-02-01",
    ends_on: null,
  };
  const EXAMPLES = [
    [{}, "5B"],
    [{ active: false }, "joins 5B on 1 Feb 2027"],
    [{ ends_on: "2027-02-28" }, "5B, leaves on 1 Mar 2027"],
    [{ ends_on: "2027-02-28", next_class_label: "5A" }, "5B, moves to 5A on 1 Mar 2027"],
    [{ ends_on: "2027-02-28", active: false }, "left 5B on 1 Mar 2027"],
  ];
  for (const [fields, expectedText] of EXAMPLES) {
    test(`returns "${expectedText}"`, () => {
      assert.equal(describeMembership({ ...STUDENT, ...fields }), expectedText);
    });
  }
});
