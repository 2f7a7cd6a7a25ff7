import { sql } from "../database/sql.js";
import { sendFrameToAll } from "../realtime/connectionRegistry.js";
import { BROADCAST_COLUMNS, buildBroadcastRecipientsSql } from "./queries.js";

export async function deliverBroadcast({ db, clock, connections }, { broadcastId }) {
  const [broadcast, recipients] = await Promise.all([
    db.queryRow(sql`SELECT ${BROADCAST_COLUMNS} FROM broadcasts b WHERE b.id = ${broadcastId}`),
    db.queryRows(buildBroadcastRecipientsSql(broadcastId, clock.now())),
  ]);
  sendFrameToAll(
    recipients.flatMap((recipient) => connections.getByUser(recipient.user_id, recipient.role)),
    { type: "broadcast.new", broadcast },
  );
}
