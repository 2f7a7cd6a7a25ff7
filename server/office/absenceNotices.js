import { sql } from "../database/sql.js";
import { recordNotifications } from "../notifications/recordNotifications.js";
import { publishDataChange } from "../realtime/publishEvent.js";

// A notice starts as "held". It becomes "sent" at once unless most of the class is absent, when the
// office makes it "sent" or "dismissed". A sent notice becomes "cleared" when the student is at school.

/** Locks a day register against saves and other changes to its notices. Returns undefined if it is not taken. */
export function lockDayRegister(tx, classId, date) {
  return tx.queryRow(sql`
    SELECT session.*, school.absence_notices AS are_notices_enabled
    FROM attendance_sessions session JOIN schools school ON school.id = session.school_id
    WHERE session.class_id = ${classId} AND session.date = ${date} AND session.mode = 'day'
    FOR NO KEY UPDATE OF session`);
}

/** Whether the absence_notices row `notice` belongs to `session` and its student's mark is one of `statuses`. */
function buildHasMarkSql(session, statuses) {
  return sql`notice.class_id = ${session.class_id} AND notice.date = ${session.date} AND notice.student_id IN (
    SELECT student_id FROM attendance_marks WHERE session_id = ${session.id} AND status = ANY (${statuses}))`;
}

/** Returns the ids of the notices that it changed. */
async function updateNoticeStatus(tx, session, { from, to, markStatuses, now }) {
  const notices = await tx.queryRows(sql`
    UPDATE absence_notices notice SET status = ${to}, updated_at = ${now}
    WHERE notice.status = ${from} AND ${buildHasMarkSql(session, markStatuses)}
    RETURNING id`);
  return notices.map((notice) => notice.id);
}

function buildRecipientsSql(noticeIds, now) {
  return sql`
    SELECT parent_user_id AS user_id, 'parent' AS role, item_id
    FROM absence_audience(${now}) audience WHERE item_id = ANY (${noticeIds})`;
}

/** Returns the ids of the notices sent. */
export async function sendHeldNotices(tx, session, now) {
  const noticeIds = await updateNoticeStatus(tx, session, {
    from: "held",
    to: "sent",
    markStatuses: ["absent"],
    now,
  });
  await recordNotifications(tx, {
    kind: "absence",
    recipients: buildRecipientsSql(noticeIds, now),
    now,
  });
  return noticeIds;
}

/** Returns the ids of the notices dismissed. */
export function dismissHeldNotices(tx, session, now) {
  return updateNoticeStatus(tx, session, {
    from: "held",
    to: "dismissed",
    markStatuses: ["absent"],
    now,
  });
}

export function publishNoticeChange(tx, session) {
  return publishDataChange(tx, {
    schoolId: session.school_id,
    classId: session.class_id,
    topics: ["absence_notices"],
  });
}

async function sendAllClears(tx, session, now) {
  const noticeIds = await updateNoticeStatus(tx, session, {
    from: "sent",
    to: "cleared",
    markStatuses: ["present", "late"],
    now,
  });
  const recipients = sql`${buildRecipientsSql(noticeIds, now)} AND EXISTS (
    SELECT FROM notifications WHERE user_id = audience.parent_user_id AND item_id = audience.item_id)`;
  await recordNotifications(tx, { kind: "absence_cleared", recipients, now });
}

function deleteObsoleteNotices(tx, session) {
  return tx.execute(sql`
    DELETE FROM absence_notices notice
    WHERE notice.status IN ('held', 'dismissed') AND ${buildHasMarkSql(session, ["present", "late", "excused"])}`);
}

/** Holds a notice for each student who is absent in every revision from `absentSince` on. */
function holdDueNotices(tx, session, absentSince, now) {
  return tx.execute(sql`
    INSERT INTO absence_notices AS notice (school_id, class_id, student_id, date, status, updated_at)
    SELECT ${session.school_id}, ${session.class_id}, mark.student_id, ${session.date}, 'held', ${now}
    FROM attendance_marks mark
    WHERE mark.session_id = ${session.id} AND mark.status = 'absent' AND NOT EXISTS (
      SELECT FROM attendance_revisions revision
      WHERE revision.session_id = mark.session_id AND revision.saved_at >= ${absentSince}
        AND NOT revision.marks @> jsonb_build_array(jsonb_build_object('student_id', mark.student_id, 'status', 'absent')))
    ON CONFLICT (class_id, date, student_id) DO UPDATE SET status = 'held', updated_at = excluded.updated_at
    WHERE notice.status = 'cleared'`);
}

async function isMajorityAbsent(tx, session) {
  const row = await tx.queryRow(sql`
    SELECT 2 * count(*) FILTER (WHERE status = 'absent') > count(*) AS is_majority
    FROM attendance_marks WHERE session_id = ${session.id}`);
  return row.is_majority;
}

/**
 * Brings a day register's notices in line with its current marks; safe to repeat. `absentSince` is
 * the saved_at of the revision whose delay has elapsed, and is undefined for a correction.
 */
export function syncAbsenceNotices({ db, clock }, { classId, date, absentSince }) {
  return db.runTransaction(async (tx) => {
    const now = clock.now();
    const session = await lockDayRegister(tx, classId, date);
    await sendAllClears(tx, session, now);
    await deleteObsoleteNotices(tx, session);
    if (session.are_notices_enabled) {
      if (absentSince) await holdDueNotices(tx, session, absentSince, now);
      if (!(await isMajorityAbsent(tx, session))) await sendHeldNotices(tx, session, now);
    }
    await publishNoticeChange(tx, session);
  });
}
