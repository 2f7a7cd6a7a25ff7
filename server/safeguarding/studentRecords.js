import { sql } from "../database/sql.js";

/** A condition that attendance revision `r` holds a mark for `studentId`. */
export function buildRevisionMatchSql(studentId) {
  return sql`r.session_id IN (SELECT session_id FROM attendance_marks WHERE student_id = ${studentId})`;
}

/** A parent's message carries its account's address, because a guardian's address can be corrected. */
export function listConversations(db, studentId) {
  return db.queryRows(sql`
    SELECT staff.display_name AS staff_name, g.name AS guardian_name, g.relation,
           json_agg(json_build_object(
             'sender_role', m.sender_role, 'sender_email', sender.email, 'text', m.text,
             'photo_key', m.photo_key, 'created_at', m.created_at
           ) ORDER BY m.seq) AS messages
    FROM chat_threads t
    JOIN staff_users staff ON staff.id = t.staff_id
    JOIN guardians g ON g.id = t.guardian_id
    JOIN chat_messages m ON m.thread_id = t.id
    LEFT JOIN users sender ON sender.id = m.sender_id AND m.sender_role = 'parent'
    WHERE t.student_id = ${studentId}
    GROUP BY t.id, staff.id, g.id
    ORDER BY min(m.created_at), t.id`);
}

function listEnrolments(db, studentId) {
  return db.queryRows(sql`
    SELECT c.label AS class_label, e.roll_no, e.starts_on, e.ends_on
    FROM enrolments e JOIN classes c ON c.id = e.class_id
    WHERE e.student_id = ${studentId} ORDER BY e.starts_on`);
}

function listGuardians(db, studentId) {
  return db.queryRows(sql`
    SELECT g.name, g.relation, u.email, g.phone, g.restricted, g.archived_at AS removed_at
    FROM guardians g LEFT JOIN users u ON u.id = g.parent_user_id
    WHERE g.student_id = ${studentId} ORDER BY g.name, g.id`);
}

function listMarks(db, studentId) {
  return db.queryRows(sql`
    SELECT s.date, c.label AS class_label, s.period_index, s.subject, m.status, m.note
    FROM attendance_marks m
    JOIN attendance_sessions s ON s.id = m.session_id
    JOIN classes c ON c.id = s.class_id
    WHERE m.student_id = ${studentId} ORDER BY s.date, s.period_index NULLS FIRST`);
}

function listMarkRevisions(db, studentId) {
  return db.queryRows(sql`
    SELECT s.date, s.period_index, s.subject, mark.status, mark.note, r.saved_at, staff.display_name AS saved_by
    FROM attendance_revisions r
    JOIN attendance_sessions s ON s.id = r.session_id
    JOIN staff_users staff ON staff.id = r.saved_by,
    LATERAL jsonb_to_recordset(r.marks) AS mark (student_id uuid, status text, note text)
    WHERE ${buildRevisionMatchSql(studentId)} AND mark.student_id = ${studentId}
    ORDER BY s.date, s.period_index NULLS FIRST, r.saved_at`);
}

function listAbsenceNotices(db, studentId) {
  return db.queryRows(
    sql`SELECT date, status, updated_at FROM absence_notices WHERE student_id = ${studentId} ORDER BY date`,
  );
}

function listReceipts(db, studentId) {
  return db.queryRows(sql`
    SELECT d.entry_date, d.title, g.name AS guardian_name, r.seen_at, r.ack_at
    FROM diary_receipts r
    JOIN guardians g ON g.id = r.guardian_id
    JOIN diary_entries d ON d.id = r.entry_id
    WHERE g.student_id = ${studentId} ORDER BY d.entry_date, d.created_at, g.name`);
}

function listMails(db, studentId) {
  return db.queryRows(sql`
    SELECT m.created_at, m.kind, g.name AS guardian_name, u.email, m.sent_at
    FROM family_mails m
    JOIN guardians g ON g.id = m.guardian_id
    JOIN users u ON u.id = m.user_id
    WHERE g.student_id = ${studentId} ORDER BY m.id`);
}

function listAuditEntries(db, studentId) {
  return db.queryRows(sql`
    SELECT created_at, summary, reason, (SELECT display_name FROM staff_users WHERE id = staff_id) AS staff_name
    FROM audit_log WHERE student_id = ${studentId} ORDER BY id`);
}

/** Everything held on a student, with nothing about their classmates. */
export async function loadStudentRecords(db, studentId) {
  return {
    enrolments: await listEnrolments(db, studentId),
    guardians: await listGuardians(db, studentId),
    marks: await listMarks(db, studentId),
    mark_revisions: await listMarkRevisions(db, studentId),
    absence_notices: await listAbsenceNotices(db, studentId),
    receipts: await listReceipts(db, studentId),
    mails: await listMails(db, studentId),
    audit_entries: await listAuditEntries(db, studentId),
    conversations: await listConversations(db, studentId),
  };
}
