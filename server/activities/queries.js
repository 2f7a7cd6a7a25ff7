import { requireClassRow } from "../access/policy.js";
import { buildSearchSql } from "../database/search.js";
import { emptySql, sql } from "../database/sql.js";
import { PAGE_SIZE, toPage } from "../http/pagination.js";

const SELECT_ACTIVITIES = sql`
  SELECT a.*,
         (SELECT label FROM classes WHERE id = a.class_id) AS class_label,
         (SELECT display_name FROM staff_users WHERE id = a.author_id) AS author_name
  FROM activities a
  WHERE NOT a.deleted`;

/** Upcoming activities run soonest first; past ones, and the unfiltered list, latest first. */
async function listActivities(db, scopeSql, { when, search, cursor }, now) {
  const isUpcoming = when === "upcoming";
  const [direction, comparison] = isUpcoming ? [sql`ASC`, sql`>`] : [sql`DESC`, sql`<`];
  const rows = await db.queryRows(sql`
    ${SELECT_ACTIVITIES} AND ${scopeSql}
      AND ${buildSearchSql(sql`a.title || ' ' || a.description`, search)}
      ${when ? sql`AND (coalesce(a.ends_at, a.starts_at) > ${now}) = ${isUpcoming}` : emptySql}
      ${cursor ? sql`AND (a.starts_at, a.id) ${comparison} (${new Date(cursor[0])}, ${cursor[1]})` : emptySql}
    ORDER BY a.starts_at ${direction}, a.id ${direction}
    LIMIT ${PAGE_SIZE + 1}`);
  return toPage(rows, (activity) => [activity.starts_at, activity.id]);
}

/** The caller checks access to the class. */
export function listClassActivities(db, actor, query) {
  return listActivities(db, sql`a.class_id = ${query.class_id}`, query, actor.now);
}

export function listParentActivities(db, parent, query) {
  const scopeSql = sql`a.id IN (SELECT item_id FROM activity_audience(${parent.now}) WHERE parent_user_id = ${parent.userId})`;
  return listActivities(db, scopeSql, query, parent.now);
}

export async function getActivity(db, actor, activityId, { forUpdate = false } = {}) {
  return requireClassRow(
    actor,
    await db.queryRow(
      sql`${SELECT_ACTIVITIES} AND a.id = ${activityId} ${forUpdate ? sql`FOR NO KEY UPDATE` : emptySql}`,
    ),
  );
}
