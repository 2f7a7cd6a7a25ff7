import { buildBroadcastRecipientsSql } from "../broadcasts/queries.js";
import { sql } from "../database/sql.js";

/** Selects the notifications `n` whose recipient may still see their item, with a title and a short body. */
export function buildVisibleNotificationsSql(now) {
  const matchesRecipient = sql`audience.item_id = n.item_id AND audience.parent_user_id = n.user_id`;
  return sql`
    SELECT n.*, item.class_id, item.thread_id, item.guardian_id, item.title, left(item.body, 140) AS body
    FROM notifications n, LATERAL (
      SELECT class_id, NULL::uuid AS thread_id, NULL::uuid AS guardian_id,
             CASE n.kind WHEN 'reminder' THEN 'Reminder: ' || title ELSE title END AS title, body
      FROM diary_entries
      WHERE n.kind IN ('diary', 'reminder') AND id = n.item_id
        AND EXISTS (SELECT FROM diary_audience(${now}) audience WHERE ${matchesRecipient})
      UNION ALL
      SELECT class_id, NULL, NULL, title, description
      FROM activities
      WHERE n.kind = 'activity' AND id = n.item_id
        AND EXISTS (SELECT FROM activity_audience(${now}) audience WHERE ${matchesRecipient})
      UNION ALL
      SELECT class_id, NULL, NULL, title, body
      FROM broadcasts
      WHERE n.kind = 'broadcast' AND id = n.item_id
        AND EXISTS (SELECT FROM (${buildBroadcastRecipientsSql(sql`n.item_id`, now)}) recipient
                    WHERE recipient.user_id = n.user_id AND recipient.role = n.role OFFSET 0)
      UNION ALL
      SELECT t.class_id, t.id, t.guardian_id,
             CASE n.role WHEN 'staff' THEN (SELECT name FROM guardians WHERE id = t.guardian_id)
                         ELSE (SELECT display_name FROM staff_users WHERE id = t.staff_id) END,
             coalesce(m.text, 'Photo')
      FROM chat_messages m
      JOIN chat_threads t ON t.id = m.thread_id
      JOIN thread_access(${now}) access ON access.thread_id = t.id
      WHERE n.kind = 'message' AND m.id = n.item_id
        AND n.user_id = CASE n.role WHEN 'staff' THEN access.staff_id ELSE access.parent_user_id END
      UNION ALL
      SELECT notice.class_id, NULL, NULL,
             s.full_name || CASE n.kind WHEN 'absence' THEN ' was marked absent' ELSE ' is no longer marked absent' END,
             to_char(notice.date, 'FMDay FMDD FMMonth')
      FROM absence_notices notice JOIN students s ON s.id = notice.student_id
      WHERE n.kind IN ('absence', 'absence_cleared') AND notice.id = n.item_id
        AND EXISTS (SELECT FROM absence_audience(${now}) audience WHERE ${matchesRecipient})
    ) item`;
}
