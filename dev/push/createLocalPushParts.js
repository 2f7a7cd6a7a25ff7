import { generateSecret } from "../../server/access/secrets.js";
import { sql } from "../../server/database/sql.js";
import { defineObject, STRING } from "../../server/http/responseSchemas.js";
import { sendFrameToAll } from "../../server/realtime/connectionRegistry.js";
import { publishEvent } from "../../server/realtime/publishEvent.js";
import { PUSH_FRAME_TYPE, PUSH_TOKEN_PATH } from "./protocol.js";

function deliverPush({ connections }, { userId, sessionId, push }) {
  const sessionConnections = connections
    .getByUser(userId)
    .filter(({ actor }) => actor.sessionId === sessionId);
  sendFrameToAll(sessionConnections, { type: PUSH_FRAME_TYPE, push });
}

/** The server's side of the local PushChannel, as `{ pushChannel, extraFeatures }` for createServer. */
export function createLocalPushParts() {
  // createServer takes the channel before it opens the database, so route registration supplies it.
  let db = null;

  function registerTokenRoute(app, context) {
    db = context.db;
    app.post(PUSH_TOKEN_PATH, {
      access: "user",
      schema: { hide: true, response: { 200: defineObject({ token: STRING }) } },
      handler: async () => ({ token: generateSecret() }),
    });
  }

  async function send(token, push) {
    const session = await db.queryRow(
      sql`SELECT id, user_id FROM sessions WHERE push_token = ${token}`,
    );
    if (!session) return;
    // A push's title and body are truncated, so the payload stays under NOTIFY's size limit.
    await publishEvent(db, PUSH_FRAME_TYPE, {
      userId: session.user_id,
      sessionId: session.id,
      push,
    });
  }

  return {
    pushChannel: { send },
    extraFeatures: [{ routes: [registerTokenRoute], events: { [PUSH_FRAME_TYPE]: deliverPush } }],
  };
}
