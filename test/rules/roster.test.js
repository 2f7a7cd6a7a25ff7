import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { compareByLabel, formatClassLabel } from "@chalkpost/rules/classes.js";
import { describeMembership } from "@chalkpost/rules/roster.js";
import fc from "fast-check";
import { checkProperty } from "../support/properties.js";

describe("formatClassLabel", () => {
  const EXAMPLES = [
    ["5", "B", "5B"],
    ["5B", "", "5B"],
    ["5B", null, "5B"],
    ["Year 5", "Blue", "Year 5 Blue"],
    ["Nursery", "A", "Nursery A"],
    ["1", "2", "1 2"],
  ];
  for (const [name, section, expectedLabel] of EXAMPLES) {
    test(`"${name}" with section ${JSON.stringify(section)} reads "${expectedLabel}"`, () => {
      assert.equal(formatClassLabel(name, section), expectedLabel);
    });
  }
});

test("compareByLabel orders numbers by value and ignores case", () => {
  const yearArbitrary = fc.integer({ min: 0, max: 120 });
  checkProperty(yearArbitrary, yearArbitrary, (firstYear, secondYear) => {
    assert.equal(
      compareByLabel({ label: `Year ${firstYear}A` }, { label: `year ${secondYear}a` }),
      Math.sign(firstYear - secondYear),
    );
  });
});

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
