import pino from "pino";
import { hashNewPassword } from "../../server/accounts/passwords.js";
import { createServer } from "../../server/createServer.js";
import { connectClient } from "../../server/database/connectClient.js";
import { sql } from "../../server/database/sql.js";
import { ConfigurationError } from "../../server/runCommand.js";
import { isSupportedTimeZone } from "../../server/schools/timeZones.js";
import { scheduleActivities } from "./activities.js";
import { scheduleAttendance } from "./attendance.js";
import { scheduleBroadcasts } from "./broadcasts.js";
import { createCalendar } from "./calendar.js";
import { scheduleChats } from "./chats.js";
import { scheduleDiary } from "./diary.js";
import { SAMPLE_PASSWORD } from "./logins.js";
import { ADMIN_NAME, EMPTY_SCHOOL_NAME, SCHOOL_NAME } from "./people.js";
import { renderPictures } from "./pictures/renderPictures.js";
import { createEmptySchool, createRoster, scheduleRosterChanges } from "./roster.js";
import { createTimeline } from "./timeline.js";

const DEFAULT_TIMEZONE = "Europe/London";
const ROSTER_CREATION_DAY = -14;
const SCHEDULERS = [
  scheduleRosterChanges,
  scheduleAttendance,
  scheduleDiary,
  scheduleActivities,
  scheduleBroadcasts,
  scheduleChats,
];

function discardQueuedJobs(db) {
  return db.execute(
    sql`SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`,
  );
}

/**
 * Returns whether the database needs seeding. A seed spans many transactions, so the marker table
 * `seed_in_progress` exists until its last one, and the rows of an interrupted seed are deleted.
 */
async function beginSeed(tx) {
  const state = await tx.queryRow(sql`
    SELECT to_regclass('seed_in_progress') IS NOT NULL AS was_interrupted, count(*) AS school_count FROM schools`);
  if (!state.was_interrupted) {
    if (state.school_count > 0) return false;
    await tx.execute(sql`CREATE TABLE seed_in_progress ()`);
    return true;
  }
  if (
    await tx.queryRow(
      sql`SELECT true FROM schools WHERE name <> ALL (${[SCHOOL_NAME, EMPTY_SCHOOL_NAME]})`,
    )
  ) {
    throw new ConfigurationError(
      "The database holds an interrupted seed and another school. Drop it, or set DATABASE_URL to a new database.",
    );
  }
  await tx.execute(sql`TRUNCATE schools, users, rate_limits CASCADE`);
  return true;
}

async function finishSeed(tx) {
  await tx.execute(sql`UPDATE users SET password_hash = ${await hashNewPassword(SAMPLE_PASSWORD)}`);
  await tx.execute(sql`DELETE FROM password_codes`);
  await tx.execute(sql`DELETE FROM sessions`);
  await discardQueuedJobs(tx);
  await tx.execute(sql`DROP TABLE seed_in_progress`);
}

async function populateSchool({ server, timeline, timezone, now }) {
  const calendar = createCalendar(timezone, now);
  timeline.setTime(calendar.getInstant(ROSTER_CREATION_DAY, "07:00"));
  const [roster, jpegsByName] = await Promise.all([
    createRoster(server, calendar, timezone),
    renderPictures(),
  ]);
  const uploadPictures = (client, names = []) =>
    Promise.all(names.map((name) => client.uploadPhoto(jpegsByName[name])));

  for (const scheduleActions of SCHEDULERS)
    scheduleActions({ ...roster, calendar, timeline, uploadPictures });
  await timeline.runUntil(now);
  await roster.staff.get(ADMIN_NAME).client.patch("/admin/school", { family_mail: true });
  await createEmptySchool(server, timezone);
}

/**
 * Migrates `settings.databaseUrl` and, unless it already holds a school, replays the three school
 * weeks before `now` through the server's routes. Sends no mail. Resolves to whether it seeded.
 */
export async function seedSampleSchool({
  settings,
  now = new Date(),
  timezone = DEFAULT_TIMEZONE,
  logger = pino({ level: "error" }, process.stderr),
}) {
  const timeline = createTimeline(now);
  const server = await createServer({
    settings,
    logger,
    clock: timeline.clock,
    mailer: { send: async () => {} },
  });
  const { db } = server.context;
  const lockClient = await connectClient(settings.databaseUrl);
  try {
    // Otherwise a second process would mistake this seed for an interrupted one.
    await lockClient.query("SELECT pg_advisory_lock(hashtext('seed_in_progress'))");
    if (!(await db.runTransaction(beginSeed))) return false;
    // Node reports some zones by legacy names, such as Asia/Calcutta, that PostgreSQL may lack.
    const schoolTimezone = (await isSupportedTimeZone(db, timezone)) ? timezone : DEFAULT_TIMEZONE;
    await populateSchool({ server, timeline, timezone: schoolTimezone, now });
    await db.runTransaction(finishSeed);
    return true;
  } finally {
    await server.close();
    await lockClient.end();
  }
}
