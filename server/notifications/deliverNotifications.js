import { sql } from "../database/sql.js";
import { enqueueFamilyMail } from "../familyMail/enqueueFamilyMail.js";
import { sendPushes } from "./sendPushes.js";

export async function deliverNotifications(context, { ids }) {
  const notifications = await context.db.queryRows(
    sql`SELECT id, role, kind FROM notifications WHERE id = ANY (${ids}) ORDER BY id`,
  );
  await enqueueFamilyMail(context, notifications);
  if (context.pushChannel) await sendPushes(context, notifications);
}
