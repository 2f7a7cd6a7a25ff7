import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  calculatePercent,
  getNextReminderTime,
  getReceiptStatus,
  summarizeInvolvement,
} from "@chalkpost/rules/diary.js";
import { addMilliseconds } from "@chalkpost/rules/durations.js";

describe("calculatePercent", () => {
  test("5 of 20 is 25, and 1 of 8 rounds up to 13", () => {
    assert.equal(calculatePercent(5, 20), 25);
    assert.equal(calculatePercent(1, 8), 13);
  });

  test("is null when the total is 0", () => {
    assert.equal(calculatePercent(0, 0), null);
  });

  test("equals exact integer arithmetic with halves rounded up", () => {
    for (let total = 1; total <= 400; total += 1) {
      for (let count = 0; count <= total; count += 1) {
        const expectedPercent = Number(BigInt(200 * count + total) / BigInt(2 * total));
        assert.equal(calculatePercent(count, total), expectedPercent, `${count} of ${total}`);
      }
    }
  });
});

describe("involvement", () => {
  const SEEN_AT = "2027-01-11T09:00:00.000Z";
  const RECEIPTS = [
    { seen_at: null, ack_at: null },
    { seen_at: SEEN_AT, ack_at: null },
    { seen_at: SEEN_AT, ack_at: SEEN_AT },
  ];

  test("each receipt has one status", () => {
    assert.deepEqual(RECEIPTS.map(getReceiptStatus), ["not_seen", "seen", "acknowledged"]);
  });

  test("an acknowledged receipt also counts as seen", () => {
    assert.deepEqual(summarizeInvolvement(RECEIPTS, true), {
      guardian_count: 3,
      seen_count: 2,
      ack_count: 1,
      seen_percent: 67,
      ack_percent: 33,
    });
  });

  test("ack_percent is null unless the entry requires acknowledgement", () => {
    assert.equal(summarizeInvolvement(RECEIPTS, false).ack_percent, null);
  });
});

describe("getNextReminderTime", () => {
  const NEXT_ALLOWED_AT = new Date("2027-01-11T21:00:00Z");

  test("allows a first reminder", () => {
    assert.equal(getNextReminderTime(null, NEXT_ALLOWED_AT), null);
  });

  test("allows the next reminder exactly 12 hours after the last", () => {
    const lastReminderAt = "2027-01-11T09:00:00Z";
    assert.deepEqual(
      getNextReminderTime(lastReminderAt, addMilliseconds(NEXT_ALLOWED_AT, -1)),
      NEXT_ALLOWED_AT,
    );
    assert.equal(getNextReminderTime(lastReminderAt, NEXT_ALLOWED_AT), null);
  });
});
