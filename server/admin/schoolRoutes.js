import { isDeepStrictEqual } from "node:util";
import { schoolChangesSchema } from "@chalkpost/rules/roster.js";
import { getWeekdayName } from "@chalkpost/rules/schoolTime.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { toSinglePage } from "../http/pagination.js";
import {
  BOOLEAN,
  defineArray,
  defineObject,
  definePage,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";
import { isSupportedTimeZone, listTimeZones } from "../schools/timeZones.js";
import { runRosterChange } from "./runRosterChange.js";

const schoolResponse = defineObject({
  id: UUID,
  name: STRING,
  timezone: STRING,
  family_mail: BOOLEAN,
  absence_notices: BOOLEAN,
  school_days: defineArray(INTEGER),
  counts: defineObject({
    staff: INTEGER,
    uninvited_staff: INTEGER,
    classes: INTEGER,
    assignments: INTEGER,
    students: INTEGER,
    guardians: INTEGER,
  }),
});

const CHANGE_SUMMARIES = {
  name: (name) => `Renamed the school to ${name}`,
  timezone: (timezone) => `Set the time zone to ${timezone}`,
  family_mail: (isOn) => `${isOn ? "Started" : "Stopped"} mailing families`,
  absence_notices: (isOn) => `Turned absence notices ${isOn ? "on" : "off"}`,
  school_days: (weekdays) => `Set the school days to ${weekdays.map(getWeekdayName).join(", ")}`,
};

function getSchool(db, actor) {
  return db.queryRow(sql`
    SELECT s.*, json_build_object(
      'staff', (SELECT count(*) FROM staff_users WHERE school_id = s.id AND active),
      'uninvited_staff', (SELECT count(*) FROM staff_users WHERE school_id = s.id AND active AND invited_at IS NULL),
      'classes', (SELECT count(*) FROM classes WHERE school_id = s.id AND archived_on IS NULL),
      'assignments', (SELECT count(*) FROM current_assignments(${actor.now}) WHERE school_id = s.id),
      'students', (SELECT count(*) FROM enrolments WHERE school_id = s.id AND dates @> ${actor.today}::date),
      'guardians', (SELECT count(*) FROM current_guardians(${actor.now}) WHERE school_id = s.id)
    ) AS counts
    FROM schools s WHERE s.id = ${actor.schoolId}`);
}

async function updateSchool(tx, actor, changes) {
  if (changes.timezone && !(await isSupportedTimeZone(tx, changes.timezone))) {
    throw new ValidationError({ timezone: "Choose a time zone from the list" });
  }
  const school = await getSchool(tx, actor);
  const updated = { ...school, ...changes };
  await tx.execute(sql`
    UPDATE schools
    SET name = ${updated.name}, timezone = ${updated.timezone}, family_mail = ${updated.family_mail},
        absence_notices = ${updated.absence_notices}, school_days = ${updated.school_days}
    WHERE id = ${school.id}`);
  for (const [field, value] of Object.entries(changes)) {
    if (isDeepStrictEqual(value, school[field])) continue;
    await recordAuditEntry(tx, actor, {
      action: "school.update",
      summary: CHANGE_SUMMARIES[field](value),
      targetId: school.id,
    });
  }
  return updated;
}

export function registerSchoolRoutes(app, { db }) {
  app.get("/admin/school", {
    access: "admin",
    schema: { summary: "Get the school's settings and size", response: { 200: schoolResponse } },
    handler: ({ actor }) => getSchool(db, actor),
  });

  app.patch("/admin/school", {
    access: "admin",
    schema: {
      summary: "Change the school's settings",
      body: schoolChangesSchema,
      response: { 200: schoolResponse },
    },
    handler: ({ actor, body }) => runRosterChange(db, actor, (tx) => updateSchool(tx, actor, body)),
  });

  app.get("/admin/time-zones", {
    access: "admin",
    schema: {
      summary: "List the time zones that a school can choose",
      response: { 200: definePage(STRING) },
    },
    handler: async () => toSinglePage(await listTimeZones(db)),
  });
}
