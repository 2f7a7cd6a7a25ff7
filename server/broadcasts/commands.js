import { requireClassAccess } from "../access/policy.js";
import { insertOnce } from "../database/insertOnce.js";
import { sql } from "../database/sql.js";
import { ForbiddenError } from "../http/errors.js";
import { recordNotifications } from "../notifications/recordNotifications.js";
import { publishDataChange, publishEvent } from "../realtime/publishEvent.js";
import { buildBroadcastRecipientsSql, getBroadcast } from "./queries.js";

function insertRead(tx, actor, broadcastId) {
  return tx.execute(sql`
    INSERT INTO broadcast_reads (broadcast_id, staff_id, read_at) VALUES (${broadcastId}, ${actor.userId}, ${actor.now})
    ON CONFLICT DO NOTHING`);
}

export async function sendBroadcast(tx, actor, input) {
  if (input.class_id !== null) await requireClassAccess(tx, actor, input.class_id);
  else if (!actor.isAdmin) throw new ForbiddenError("Only an admin can send to the whole school");

  const { id, isNew } = await insertOnce(tx, actor, "broadcasts", { ...input, sent_at: actor.now });
  if (isNew) {
    await insertRead(tx, actor, id);
    await recordNotifications(tx, {
      kind: "broadcast",
      now: actor.now,
      recipients: sql`
        SELECT user_id, role, ${id}::uuid AS item_id FROM (${buildBroadcastRecipientsSql(id, actor.now)}) recipient
        WHERE NOT (role = 'staff' AND user_id = ${actor.userId})`,
    });
    await publishEvent(tx, "broadcast.sent", { broadcastId: id });
  }
  return getBroadcast(tx, actor, id);
}

export async function markBroadcastRead(tx, actor, broadcastId) {
  const broadcast = await getBroadcast(tx, actor, broadcastId);
  if (broadcast.read_at) return broadcast;

  await insertRead(tx, actor, broadcastId);
  await publishDataChange(tx, {
    schoolId: actor.schoolId,
    userId: actor.userId,
    topics: ["broadcasts"],
  });
  return { ...broadcast, read_at: actor.now };
}
