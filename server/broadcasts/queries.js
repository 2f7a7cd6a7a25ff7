import { getStaffScope, requireClassRow, requireSchoolRow } from "../access/policy.js";
import { buildSearchSql } from "../database/search.js";
import { emptySql, sql } from "../database/sql.js";
import { PAGE_SIZE, toPage } from "../http/pagination.js";

// Older unread broadcasts stay unread in the list, but a new colleague does not start with a badge of hundreds.
const UNREAD_BADGE_WINDOW = sql`interval '30 days'`;

export const BROADCAST_COLUMNS = sql`
  b.id, b.school_id, b.class_id, b.author_id, b.title, b.body, b.sent_at,
  (SELECT label FROM classes WHERE id = b.class_id) AS class_label,
  (SELECT display_name FROM staff_users WHERE id = b.author_id) AS author_name`;

function buildReadAtSql({ userId }) {
  return sql`(SELECT read_at FROM broadcast_reads WHERE staff_id = ${userId} AND broadcast_id = b.id)`;
}

function buildStaffScopeSql({ schoolId, classIds }) {
  return sql`b.school_id = ${schoolId} AND (b.class_id IS NULL OR b.class_id = ANY (${classIds}))`;
}

export function buildStaffBroadcastsSql(scope) {
  return sql`SELECT ${BROADCAST_COLUMNS}, ${buildReadAtSql(scope)} FROM broadcasts b WHERE ${buildStaffScopeSql(scope)}`;
}

export function buildUnreadBroadcastCountSql(scope) {
  return sql`(
    SELECT count(*) FROM broadcasts b
    WHERE ${buildStaffScopeSql(scope)} AND b.sent_at > ${scope.now}::timestamptz - ${UNREAD_BADGE_WINDOW}
      AND ${buildReadAtSql(scope)} IS NULL)`;
}

function buildParentBroadcastsSql(parent) {
  return sql`
    SELECT ${BROADCAST_COLUMNS} FROM broadcasts b
    WHERE b.id IN (SELECT item_id FROM broadcast_audience(${parent.now}) WHERE parent_user_id = ${parent.userId})`;
}

/** Selects the (user_id, role) of everyone who may see the broadcast with `broadcastId`. */
export function buildBroadcastRecipientsSql(broadcastId, now) {
  return sql`
    SELECT parent_user_id AS user_id, 'parent' AS role FROM broadcast_audience(${now}) WHERE item_id = ${broadcastId}
    UNION
    SELECT staff.id, 'staff'
    FROM broadcasts sent JOIN staff_users staff ON staff.school_id = sent.school_id AND staff.active
    WHERE sent.id = ${broadcastId}
      AND (sent.class_id IS NULL
           OR EXISTS (SELECT FROM current_assignments(${now}) WHERE staff_id = staff.id AND class_id = sent.class_id))`;
}

export async function listBroadcasts(db, actor, { search, cursor }) {
  const rows = await db.queryRows(sql`
    ${actor.role === "staff" ? buildStaffBroadcastsSql(getStaffScope(actor)) : buildParentBroadcastsSql(actor)}
      AND ${buildSearchSql(sql`b.title || ' ' || b.body`, search)}
      ${cursor ? sql`AND (b.sent_at, b.id) < (${new Date(cursor[0])}, ${cursor[1]})` : emptySql}
    ORDER BY b.sent_at DESC, b.id DESC
    LIMIT ${PAGE_SIZE + 1}`);
  return toPage(rows, (broadcast) => [broadcast.sent_at, broadcast.id]);
}

export async function getBroadcast(db, actor, broadcastId) {
  const broadcast = await db.queryRow(sql`
    SELECT ${BROADCAST_COLUMNS}, ${buildReadAtSql(actor)} FROM broadcasts b WHERE b.id = ${broadcastId}`);
  return broadcast?.class_id
    ? requireClassRow(actor, broadcast)
    : requireSchoolRow(actor, broadcast);
}
