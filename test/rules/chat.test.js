import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { getLaterStatus } from "@chalkpost/rules/chat.js";
import { getRetryDelayMs } from "@chalkpost/rules/retries.js";
import fc from "fast-check";
import { checkProperty } from "../support/properties.js";

describe("getRetryDelayMs", () => {
  test("doubles from 2 seconds", () => {
    assert.deepEqual([1, 2, 3, 4, 5].map(getRetryDelayMs), [2000, 4000, 8000, 16000, 32000]);
  });

  test("stays at 60 seconds from the sixth failure on", () => {
    checkProperty(fc.integer({ min: 6 }), (failureCount) =>
      assert.equal(getRetryDelayMs(failureCount), 60000),
    );
  });
});

test("getLaterStatus never moves a status back", () => {
  for (const [earlier, later] of [
    ["sent", "delivered"],
    ["sent", "read"],
    ["delivered", "read"],
  ]) {
    assert.equal(getLaterStatus(earlier, later), later);
    assert.equal(getLaterStatus(later, earlier), later);
  }
});
