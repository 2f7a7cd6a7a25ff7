import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@chalkpost/rules/durations.js";
import {
  addDays,
  countDaysBetween,
  getWeekday,
  getWeekdayName,
  isCalendarDate,
  toInstant,
  toSchoolDate,
  toSchoolTime,
} from "@chalkpost/rules/schoolTime.js";
import fc from "fast-check";
import { getUtcOffsets } from "../../server/schools/timeZones.js";
import { checkProperty } from "../support/properties.js";

// The results must not depend on the device's zone.
process.env.TZ = "America/Los_Angeles";

const ZONES = [
  "UTC",
  "Europe/London",
  "America/New_York",
  "America/St_Johns",
  "America/Havana",
  "America/Santiago",
  "Africa/Casablanca",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Auckland",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Antarctica/Troll",
];

const getOffsets = (zone) => getUtcOffsets(zone, new Date("2027-01-11"));
const LONDON = getOffsets("Europe/London");

const epochMsArbitrary = fc
  .integer({ min: Date.UTC(2023, 0) / MINUTE_MS, max: Date.UTC(2030, 0) / MINUTE_MS })
  .map((minuteCount) => minuteCount * MINUTE_MS);

for (const zone of ZONES) {
  describe(zone, () => {
    const offsets = getOffsets(zone);
    // The Swedish locale formats as YYYY-MM-DD HH:MM.
    const intlFormat = new Intl.DateTimeFormat("sv-SE", {
      timeZone: zone,
      dateStyle: "short",
      timeStyle: "short",
    });
    const getWallClock = (instant) => [
      toSchoolDate(offsets, instant),
      toSchoolTime(offsets, instant),
    ];
    const clockChangeInstants = offsets
      .slice(1)
      .flatMap(({ from }) => [-HOUR_MS, -MINUTE_MS, 0, HOUR_MS].map((shiftMs) => from + shiftMs));

    function checkInstants(assertInstant) {
      for (const epochMs of clockChangeInstants) assertInstant(epochMs);
      checkProperty(epochMsArbitrary, assertInstant);
    }

    test("the school's date and time match Intl", () => {
      checkInstants((epochMs) =>
        assert.equal(getWallClock(epochMs).join(" "), intlFormat.format(epochMs)),
      );
    });

    test("toInstant returns the first instant with a given date and time", () => {
      checkInstants((epochMs) => {
        const resolvedMs = Date.parse(toInstant(offsets, ...getWallClock(epochMs)));
        assert.equal(intlFormat.format(resolvedMs), intlFormat.format(epochMs));
        assert.ok(resolvedMs <= epochMs);
      });
    });
  });
}

describe("clock changes in London", () => {
  test("09:00 on the day the clocks go forward is 08:00 UTC", () => {
    assert.equal(toInstant(LONDON, "2027-03-28", "09:00"), "2027-03-28T08:00:00.000Z");
  });

  test("a skipped time moves forward by the gap", () => {
    assert.equal(toSchoolTime(LONDON, toInstant(LONDON, "2027-03-28", "01:30")), "02:30");
  });

  test("a repeated time resolves to its first occurrence", () => {
    assert.equal(toInstant(LONDON, "2027-10-31", "01:30"), "2027-10-31T00:30:00.000Z");
  });
});

describe("calendar dates", () => {
  test("countDaysBetween inverts addDays", () => {
    checkProperty(epochMsArbitrary, fc.integer({ min: -800, max: 800 }), (epochMs, dayCount) => {
      const date = toSchoolDate(LONDON, epochMs);
      assert.equal(countDaysBetween(date, addDays(date, dayCount)), dayCount);
    });
  });

  test("weekday 1 is Monday and 7 is Sunday", () => {
    assert.deepEqual(["2027-01-11", "2027-01-17"].map(getWeekday), [1, 7]);
    assert.deepEqual([1, 7].map(getWeekdayName), ["Monday", "Sunday"]);
  });

  test("isCalendarDate accepts only real dates in the supported range", () => {
    const dates = ["2028-02-29", "2027-02-29", "2027-04-31", "0027-01-11", "9999-01-01"];
    assert.deepEqual(dates.filter(isCalendarDate), ["2028-02-29"]);
  });
});

test("the null of a cleared date field is not a calendar date", () => {
  assert.equal(isCalendarDate(null), false);
});
