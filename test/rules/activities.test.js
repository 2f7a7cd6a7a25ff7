import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { isUpcoming } from "@chalkpost/rules/activities.js";
import { addMilliseconds } from "@chalkpost/rules/durations.js";

describe("isUpcoming", () => {
  const STARTS_AT = "2027-01-20T09:00:00Z";
  const ENDS_AT = "2027-01-20T15:00:00Z";

  for (const [description, endsAt, boundary] of [
    ["its end", ENDS_AT, ENDS_AT],
    ["its start if it has no end", null, STARTS_AT],
  ]) {
    test(`an activity is upcoming until ${description}`, () => {
      const activity = { starts_at: STARTS_AT, ends_at: endsAt };
      assert.equal(isUpcoming(activity, addMilliseconds(boundary, -1)), true);
      assert.equal(isUpcoming(activity, new Date(boundary)), false);
    });
  }
});
