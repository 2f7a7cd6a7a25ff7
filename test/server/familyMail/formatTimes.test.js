import assert from "node:assert/strict";
import { test } from "node:test";
import { formatActivityTimes } from "../../../server/familyMail/formatTimes.js";

const UTC_OFFSETS = [{ from: 0, minutes: 60 }];

for (const [endsAt, expectedText] of [
  ["2027-01-20T14:00Z", "Wednesday 20 January at 09:00 until 15:00"],
  ["2027-01-20T22:59Z", "Wednesday 20 January at 09:00"],
  ["2027-01-21T22:59Z", "Wednesday 20 January at 09:00 to Thursday 21 January"],
  ["2027-01-21T14:00Z", "Wednesday 20 January at 09:00 to Thursday 21 January at 15:00"],
]) {
  test(`an activity that ends at ${endsAt} reads "${expectedText}"`, () => {
    const activity = { starts_at: "2027-01-20T08:00Z", ends_at: endsAt };
    assert.equal(formatActivityTimes(UTC_OFFSETS, activity), expectedText);
  });
}
