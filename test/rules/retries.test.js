import assert from "node:assert/strict";
import { describe, test } from "node:test";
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
