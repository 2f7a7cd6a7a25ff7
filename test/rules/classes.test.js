import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { compareByLabel, formatClassLabel } from "@chalkpost/rules/classes.js";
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
