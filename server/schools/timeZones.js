import { DAY_MS, MINUTE_MS } from "@chalkpost/rules/durations.js";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { sql } from "../database/sql.js";

dayjs.extend(utc);
dayjs.extend(timezone);

const PAST_YEAR_COUNT = 5;
const FUTURE_YEAR_COUNT = 3;
// Shorter than the time between any two offset changes of one zone.
const SCAN_STEP_MS = 14 * DAY_MS;

const offsetTables = new Map();
let supportedZones = null;

function getOffsetMinutes(zone, epochMs) {
  return dayjs(epochMs).tz(zone).utcOffset();
}

/** Binary-searches the first minute after `startMs` whose offset differs from the one at `startMs`. */
function findOffsetChange(zone, startMs, endMs) {
  const startOffset = getOffsetMinutes(zone, startMs);
  let [low, high] = [startMs / MINUTE_MS, endMs / MINUTE_MS];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getOffsetMinutes(zone, middle * MINUTE_MS) === startOffset) low = middle;
    else high = middle;
  }
  return high * MINUTE_MS;
}

function buildOffsetTable(zone, year) {
  const startMs = Date.UTC(year - PAST_YEAR_COUNT, 0);
  const endMs = Date.UTC(year + FUTURE_YEAR_COUNT + 1, 0);
  const table = [{ from: startMs, minutes: getOffsetMinutes(zone, startMs) }];
  for (let epochMs = startMs + SCAN_STEP_MS; epochMs < endMs; epochMs += SCAN_STEP_MS) {
    const minutes = getOffsetMinutes(zone, epochMs);
    if (minutes !== table.at(-1).minutes) {
      table.push({ from: findOffsetChange(zone, epochMs - SCAN_STEP_MS, epochMs), minutes });
    }
  }
  return table;
}

/** The `utcOffsets` table that rules/schoolTime.js takes, for the years around `now`. */
export function getUtcOffsets(zone, now) {
  const year = now.getUTCFullYear();
  const key = `${zone} ${year}`;
  if (!offsetTables.has(key)) offsetTables.set(key, buildOffsetTable(zone, year));
  return offsetTables.get(key);
}

function isKnownToIntl(zone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone: zone }));
  } catch {
    return false;
  }
}

/** The IANA names that both Node and PostgreSQL know. */
export async function listTimeZones(db) {
  // PostgreSQL reads a bare name such as "CET" as a fixed offset, unlike Node.
  supportedZones ??= (
    await db.queryRows(
      sql`SELECT name FROM pg_timezone_names WHERE name ~ '^[A-Z].*/' OR name = 'UTC' ORDER BY name`,
    )
  )
    .map((row) => row.name)
    .filter(isKnownToIntl);
  return supportedZones;
}

export async function isSupportedTimeZone(db, zone) {
  return (await listTimeZones(db)).includes(zone);
}
