import {
  countTotals,
  FUTURE_DATE_MESSAGE,
  isDateEditable,
  READ_ONLY_DATE_MESSAGE,
} from "@chalkpost/rules/attendance.js";
import { getWeekday } from "@chalkpost/rules/schoolTime.js";
import { getActingTeacherIds } from "../access/policy.js";
import { createBatcher } from "../database/createBatcher.js";
import { sql } from "../database/sql.js";
import { ForbiddenError, NotFoundError, ValidationError } from "../http/errors.js";

function selectRegisters(db, keys) {
  return db.queryRows(sql`
    SELECT session.saved_at, session.taken_by,
           coalesce(session.subject, period.subject) AS subject,
           period.id AS period_id, period.index AS period_index,
           CASE WHEN period.archived_at IS NULL THEN period.weekday END AS period_weekday,
           CASE WHEN period.id IS NULL THEN (SELECT class_teacher_id FROM class_teachers WHERE class_id = key.class_id)
                ELSE period.teacher_id END AS teacher_id,
           (SELECT to_json(revision) FROM attendance_revisions revision
            WHERE session_id = session.id AND client_id = key.client_id) AS repeated_save,
           (SELECT coalesce(json_agg(roster), '[]') FROM (
              SELECT student_id, (SELECT full_name FROM students WHERE id = student_id), roll_no, status, note
              FROM (SELECT student_id, roll_no FROM enrolments WHERE class_id = key.class_id AND dates @> key.date) member
              FULL JOIN (SELECT * FROM attendance_marks WHERE session_id = session.id) mark USING (student_id)
              ORDER BY roll_no, student_id
            ) roster) AS marks
    FROM ROWS FROM (
      json_to_recordset(${JSON.stringify(keys)}) AS (class_id uuid, date date, mode text, period_id uuid, client_id uuid)
    ) WITH ORDINALITY key
    LEFT JOIN LATERAL (SELECT * FROM periods WHERE id = key.period_id AND class_id = key.class_id LIMIT 1) period ON true
    LEFT JOIN LATERAL (
      SELECT * FROM attendance_sessions
      WHERE class_id = key.class_id AND date = key.date AND mode = key.mode AND period_id IS NOT DISTINCT FROM key.period_id
      LIMIT 1
    ) session ON true
    ORDER BY key.ordinality`);
}

/**
 * Returns `loadRegister(actor, key)`, which loads the register that `key` names, taken or not. Its
 * roster is that date's members plus anyone already marked. `repeated_save` is the revision that
 * `key.client_id` made, if any. The caller checks access to the class.
 */
export function createRegisterLoader(db) {
  const selectRegister = createBatcher((keys) => selectRegisters(db, keys));

  return async function loadRegister(actor, { class_id, date, mode, period_id, client_id }) {
    if (date > actor.today) throw new ValidationError({ date: FUTURE_DATE_MESSAGE });
    const row = await selectRegister({ class_id, date, mode, period_id, client_id });
    if (row.period_id !== period_id)
      throw new NotFoundError("That period is no longer on the timetable");
    return { ...row, class_id, date, mode };
  };
}

function findSaveBlocker(actor, register) {
  if (!getActingTeacherIds(actor, register.class_id).includes(register.teacher_id))
    return `${register.mode}_teacher`;
  if (!isDateEditable(register.date, actor.today)) return "date";
  if (register.mode === "period" && register.period_weekday !== getWeekday(register.date))
    return "timetable";
  return null;
}

const SAVE_ERRORS = {
  day_teacher: () => new ForbiddenError("Only the class teacher can take day attendance"),
  period_teacher: () => new ForbiddenError("Only the period's teacher can take its attendance"),
  date: () => new ValidationError({ date: READ_ONLY_DATE_MESSAGE }, "read_only_date"),
  timetable: () =>
    new ValidationError({ period_id: "That period isn't on the timetable for this day" }),
};

export function requireEditableRegister(actor, register) {
  const blocker = findSaveBlocker(actor, register);
  if (blocker) throw SAVE_ERRORS[blocker]();
}

export function toRegisterResponse(actor, register) {
  const { class_id, date, mode, period_id, subject, taken_by, saved_at, marks } = register;
  const editable = findSaveBlocker(actor, register) === null;
  return {
    class_id,
    date,
    mode,
    period_id,
    subject,
    taken_by,
    saved_at,
    marks,
    totals: countTotals(marks),
    editable,
  };
}
