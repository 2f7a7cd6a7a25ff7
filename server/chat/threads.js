import { CLOSED_THREAD_MESSAGE } from "@chalkpost/rules/chat.js";
import { getQuietHoursEnd } from "@chalkpost/rules/notifications.js";
import { buildMessageVisibilitySql } from "../access/messagePolicy.js";
import { requireClassRow, requireSchoolRow, requireThreadReader } from "../access/policy.js";
import { emptySql, sql } from "../database/sql.js";
import { ForbiddenError, NotFoundError, ValidationError } from "../http/errors.js";
import { getUtcOffsets } from "../schools/timeZones.js";
import { getOtherRole, SIDE_COLUMNS } from "./sides.js";

function buildUnreadCountSql(role) {
  return sql`(
    SELECT count(*) FROM chat_messages
    WHERE thread_id = t.id AND seq > t.${SIDE_COLUMNS[role].readSeq} AND sender_role = ${getOtherRole(role)})`;
}

export function buildUnreadChatsSql({ userId, now }) {
  return sql`
    WITH unread AS MATERIALIZED (
      SELECT t.id, t.student_id, ${buildUnreadCountSql("staff")} AS message_count
      FROM chat_threads t WHERE t.staff_id = ${userId} AND t.last_seq > t.staff_read_seq
    )
    SELECT coalesce(sum(message_count), 0)::integer AS unread_chat_count, count(DISTINCT student_id) AS unread_family_count
    FROM unread
    WHERE message_count > 0 AND (SELECT staff_id FROM thread_access(${now}) WHERE thread_id = unread.id) IS NOT NULL`;
}

/** The actor's readable threads, latest first; only `threadId` if given. */
export async function listThreads(db, actor, threadId = null) {
  const side = SIDE_COLUMNS[actor.role];
  const ownerColumn = actor.role === "staff" ? sql`t.staff_id` : sql`g.parent_user_id`;
  const rows = await db.queryRows(sql`
    SELECT t.id, t.staff_id, t.guardian_id, t.student_id, t.last_message_at, t.last_seq, access.is_open,
           t.${side.deliveredSeq} AS delivered_seq, ${buildUnreadCountSql(actor.role)} AS unread_count,
           c.id AS class_id, c.label AS class_label, s.full_name AS student_name,
           g.name AS guardian_name, g.relation, g.parent_user_id IS NOT NULL AS has_account,
           NOT access.is_open AND coalesce(
             (SELECT restricted FROM current_guardians(${actor.now}) WHERE guardian_id = g.id), g.restricted
           ) AS do_not_contact,
           staff.display_name AS staff_name, staff.quiet_starts, staff.quiet_ends, school.timezone,
           (SELECT json_build_object('sender_role', sender_role, 'text', left(text, 120), 'has_photo', photo_key IS NOT NULL)
            FROM chat_messages m
            WHERE thread_id = t.id AND seq = t.last_seq AND ${buildMessageVisibilitySql(actor)}) AS last_message
    FROM chat_threads t
    JOIN thread_access(${actor.now}) access ON access.thread_id = t.id
    JOIN guardians g ON g.id = t.guardian_id
    JOIN students s ON s.id = t.student_id
    JOIN classes c ON c.id = CASE WHEN access.is_open THEN access.current_class_id ELSE t.class_id END
    JOIN staff_users staff ON staff.id = t.staff_id
    JOIN schools school ON school.id = t.school_id
    WHERE ${ownerColumn} = ${actor.userId} AND access.${side.userId} = ${actor.userId}
      ${threadId ? sql`AND t.id = ${threadId}` : emptySql}
    ORDER BY t.last_message_at DESC NULLS LAST, t.id`);
  return rows.map((row) => ({
    ...row,
    staff_back_at: getQuietHoursEnd(row, getUtcOffsets(row.timezone, actor.now), actor.now),
  }));
}

export async function requireReadableThread(db, actor, threadId) {
  const threadAccess = await db.queryRow(sql`
    SELECT *, (SELECT last_seq FROM chat_threads WHERE id = thread_id)
    FROM thread_access(${actor.now}) WHERE thread_id = ${threadId}`);
  return requireThreadReader(actor, threadAccess);
}

/** `guardian` is a row of current_guardians. */
async function upsertThread(db, actor, staffId, guardian) {
  const { id } = await db.queryRow(sql`
    INSERT INTO chat_threads (school_id, staff_id, guardian_id, student_id, class_id)
    VALUES (${guardian.school_id}, ${staffId}, ${guardian.guardian_id}, ${guardian.student_id}, ${guardian.class_id})
    ON CONFLICT (staff_id, guardian_id) DO UPDATE SET class_id = excluded.class_id
    RETURNING id`);
  const [thread] = await listThreads(db, actor, id);
  return thread;
}

export async function openStaffThread(db, actor, { guardian_id: guardianId }) {
  requireSchoolRow(
    actor,
    await db.queryRow(sql`SELECT school_id FROM guardians WHERE id = ${guardianId}`),
  );
  const guardian = await db.queryRow(
    sql`SELECT * FROM current_guardians(${actor.now}) WHERE guardian_id = ${guardianId}`,
  );
  if (!guardian || requireClassRow(actor, guardian).restricted)
    throw new ForbiddenError(CLOSED_THREAD_MESSAGE, "thread_closed");
  return upsertThread(db, actor, actor.userId, guardian);
}

/** Without `staff_id` the thread is with the class teacher; with one child, the child may be left out. */
export async function openParentThread(db, parent, input) {
  const guardians = await db.queryRows(sql`
    SELECT * FROM current_guardians(${parent.now})
    WHERE parent_user_id = ${parent.userId} AND NOT restricted
      AND guardian_id = coalesce(${input.guardian_id}, guardian_id) AND student_id = coalesce(${input.student_id}, student_id)`);
  if (guardians.length === 0) throw new NotFoundError();
  if (guardians.length > 1)
    throw new ValidationError({ guardian_id: "Choose which child this is about" });

  const assignment = await db.queryRow(sql`
    SELECT staff_id FROM current_assignments(${parent.now}) a
    WHERE class_id = ${guardians[0].class_id}
      AND staff_id = coalesce(${input.staff_id}, (SELECT class_teacher_id FROM class_teachers WHERE class_id = a.class_id))`);
  if (!assignment) throw new NotFoundError("That teacher doesn't teach your child");
  return upsertThread(db, parent, assignment.staff_id, guardians[0]);
}
