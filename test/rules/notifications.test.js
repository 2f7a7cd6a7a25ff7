import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { addMilliseconds, MINUTE_MS } from "@chalkpost/rules/durations.js";
import { getQuietHoursEnd, shouldAlert } from "@chalkpost/rules/notifications.js";
import fc from "fast-check";
import { getUtcOffsets } from "../../server/schools/timeZones.js";
import { checkProperty } from "../support/properties.js";

const NOON = new Date("2027-01-11T12:00:00Z");
const LONDON = getUtcOffsets("Europe/London", NOON);

describe("getQuietHoursEnd", () => {
  const getEnd = (starts, ends, instant) =>
    getQuietHoursEnd({ quiet_starts: starts, quiet_ends: ends }, LONDON, new Date(instant));

  test("includes the start and excludes the end", () => {
    assert.equal(getEnd("12:00", "13:00", "2027-01-11T11:59Z"), null);
    assert.equal(getEnd("12:00", "13:00", "2027-01-11T12:00Z"), "2027-01-11T13:00:00.000Z");
    assert.equal(getEnd("12:00", "13:00", "2027-01-11T13:00Z"), null);
  });

  test("spans midnight", () => {
    assert.equal(getEnd("18:00", "07:30", "2027-01-11T23:00Z"), "2027-01-12T07:30:00.000Z");
    assert.equal(getEnd("18:00", "07:30", "2027-01-12T01:00Z"), "2027-01-12T07:30:00.000Z");
    assert.equal(getEnd("18:00", "07:30", NOON), null);
  });

  test("follows the school's clock across a clock change", () => {
    assert.equal(getEnd("18:00", "07:30", "2027-03-27T20:00Z"), "2027-03-28T06:30:00.000Z");
  });

  test("never returns a past instant on the night the clocks go back", () => {
    const endsArbitrary = fc.constantFrom("00:30", "01:00", "01:30", "02:00");
    checkProperty(endsArbitrary, fc.integer({ min: 0, max: 240 }), (ends, minuteCount) => {
      const now = addMilliseconds("2027-10-30T23:00Z", minuteCount * MINUTE_MS);
      const endsAt = getEnd("18:00", ends, now);
      assert.ok(endsAt === null || new Date(endsAt) > now);
    });
  });
});

describe("shouldAlert", () => {
  const NOTIFICATIONS = [
    { kind: "message", class_id: "5B" },
    { kind: "broadcast", class_id: null },
    { kind: "broadcast", class_id: "5B" },
  ];

  function getAlerts(overrides) {
    const settings = {
      notify_chat: true,
      notify_school_broadcasts: true,
      notify_class_broadcasts: true,
      quiet_starts: null,
      quiet_ends: null,
      ...overrides,
    };
    return NOTIFICATIONS.map((notification) => shouldAlert(notification, settings, LONDON, NOON));
  }

  test("each toggle silences one kind", () => {
    assert.deepEqual(getAlerts({ notify_chat: false }), [false, true, true]);
    assert.deepEqual(getAlerts({ notify_school_broadcasts: false }), [true, false, true]);
    assert.deepEqual(getAlerts({ notify_class_broadcasts: false }), [true, true, false]);
  });

  test("quiet hours silence every kind", () => {
    assert.deepEqual(getAlerts({ quiet_starts: "11:00", quiet_ends: "13:00" }), [
      false,
      false,
      false,
    ]);
  });
});
