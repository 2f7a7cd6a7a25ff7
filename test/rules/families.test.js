import assert from "node:assert/strict";
import { test } from "node:test";
import { isFamilyUnreached, listChartWeeks, toPhoneUrl } from "@chalkpost/rules/families.js";

test("on a Sunday, the chart ends with the week that began six days earlier", () => {
  const weeks = listChartWeeks("2027-01-10");
  assert.deepEqual([weeks[0], weeks.at(-1)], ["2026-11-16", "2027-01-04"]);
});

test("with no missed entry, a family is unreached only if nobody can be mailed", () => {
  assert.equal(isFamilyUnreached({ missed_count: 0, seen_count: 0, reachable_count: 1 }), false);
  assert.equal(isFamilyUnreached({ missed_count: 0, seen_count: 0, reachable_count: 0 }), true);
});

test("a family that reads entries without mail is reached", () => {
  assert.equal(isFamilyUnreached({ missed_count: 4, seen_count: 1, reachable_count: 0 }), false);
});

for (const [phone, expectedUrl] of [
  ["020 7946 0001", "tel:02079460001"],
  ["+44 (0)20 7946 0001", "tel:+442079460001"],
  ["(202) 555-0101 ext. 12", "tel:2025550101"],
  ["07700 900001 / 07700 900002", "tel:07700900001"],
  ["ask the office", null],
  [null, null],
]) {
  test(`toPhoneUrl(${JSON.stringify(phone)}) is ${expectedUrl}`, () => {
    assert.equal(toPhoneUrl(phone), expectedUrl);
  });
}
