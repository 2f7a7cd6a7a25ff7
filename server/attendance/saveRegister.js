import { applyMarks, matchesRoster } from "@chalkpost/rules/attendance.js";
import { emptySql, joinSql, sql } from "../database/sql.js";
import { HttpError, ValidationError } from "../http/errors.js";
import { buildAbsenceNoticeJobsSql } from "../office/absenceNoticeJobs.js";
import { buildDataChangeSql } from "../realtime/publishEvent.js";
import { requireEditableRegister, toRegisterResponse } from "./loadRegister.js";

// A first save has no marks to replace, and a plain insert is cheaper.
const REPLACE_MARKS_SQL = sql`
  ON CONFLICT (session_id, student_id) DO UPDATE SET status = excluded.status, note = excluded.note
  WHERE (existing.status, existing.note) IS DISTINCT FROM (excluded.status, excluded.note)`;

/**
 * Writes the session, its marks, a revision and any jobs in one statement, provided that saved_at is
 * still the one loaded. Returns false when another save came first.
 */
async function writeRegister(db, actor, register, { marks, client_id: clientId }, savedAt) {
  const sideEffects = [
    buildDataChangeSql({
      schoolId: actor.schoolId,
      classId: register.class_id,
      topics: ["attendance"],
    }),
    ...buildAbsenceNoticeJobsSql(actor, register, marks, savedAt),
  ];
  const rowCount = await db.execute(sql`
    WITH input AS (SELECT ${JSON.stringify(marks)}::jsonb AS marks),
    session AS (
      INSERT INTO attendance_sessions AS existing
        (school_id, class_id, date, mode, period_id, period_index, subject, taken_by, saved_at)
      VALUES (${actor.schoolId}, ${register.class_id}, ${register.date}, ${register.mode}, ${register.period_id},
              ${register.period_index}, ${register.subject}, ${actor.userId}, ${savedAt})
      ON CONFLICT ON CONSTRAINT attendance_sessions_key
      DO UPDATE SET taken_by = excluded.taken_by, saved_at = excluded.saved_at
      WHERE existing.saved_at = ${register.saved_at}
      RETURNING id, taken_by, saved_at
    ),
    written_marks AS (
      INSERT INTO attendance_marks AS existing (session_id, student_id, status, note)
      SELECT session.id, mark.student_id, mark.status, mark.note
      FROM session, input, jsonb_to_recordset(input.marks) AS mark (student_id uuid, status text, note text)
      ${register.saved_at ? REPLACE_MARKS_SQL : emptySql}
    ),
    revision AS (
      INSERT INTO attendance_revisions (session_id, saved_at, saved_by, client_id, marks)
      SELECT id, saved_at, taken_by, ${clientId}, marks FROM session, input
    )
    SELECT ${joinSql(sideEffects)} FROM session`);
  return rowCount === 1;
}

function isBaseStale(register, baseSavedAt) {
  return baseSavedAt !== undefined && baseSavedAt !== (register.saved_at?.toISOString() ?? null);
}

async function buildConflictError(db, actor, register) {
  const staff = await db.queryRow(
    sql`SELECT display_name FROM staff_users WHERE id = ${register.taken_by}`,
  );
  return new HttpError(409, "conflict", "This register was changed on another device", {
    current: { ...toRegisterResponse(actor, register), taken_by_name: staff?.display_name ?? null },
  });
}

function toSavedResponse(actor, register, { marks, saved_at: savedAt, saved_by: savedBy }) {
  return toRegisterResponse(actor, {
    ...register,
    marks: applyMarks(register.marks, marks),
    saved_at: new Date(savedAt),
    taken_by: savedBy,
  });
}

export async function saveRegister({ db, loadRegister }, actor, input) {
  const register = await loadRegister(actor, input);
  if (register.repeated_save) return toSavedResponse(actor, register, register.repeated_save);

  requireEditableRegister(actor, register);
  if (isBaseStale(register, input.base_saved_at))
    throw await buildConflictError(db, actor, register);
  if (!matchesRoster(input.marks, register.marks)) {
    throw new ValidationError(
      { marks: "The class list has changed. Check the marks and save again." },
      "roster_changed",
    );
  }

  // saved_at is the register's version, so it increases even if the clock does not.
  const savedAt = new Date(Math.max(actor.now.getTime(), (register.saved_at?.getTime() ?? 0) + 1));
  if (!(await writeRegister(db, actor, register, input, savedAt)))
    return saveRegister({ db, loadRegister }, actor, input);
  return toSavedResponse(actor, register, {
    marks: input.marks,
    saved_at: savedAt,
    saved_by: actor.userId,
  });
}
