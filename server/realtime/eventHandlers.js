import { isAssignedToClass } from "../access/policy.js";
import { CLOSE_CODES, sendFrameToAll } from "./connectionRegistry.js";

/** Reloads the connection's actor, and closes the socket if its session has ended. */
export async function revalidateConnection({ loadActor }, connection) {
  const actor = await loadActor(connection.actor.sessionId);
  if (actor) connection.actor = actor;
  else connection.socket.close(CLOSE_CODES.unauthorized);
}

export function handleAccessChange(context, { userId, schoolId }) {
  const { connections } = context;
  const affected = userId ? connections.getByUser(userId) : connections.getStaffBySchool(schoolId);
  return Promise.all(affected.map((connection) => revalidateConnection(context, connection)));
}

export function handleDataChange({ connections }, { schoolId, classId, userId, topics }) {
  const candidates = userId
    ? connections.getByUser(userId, "staff")
    : connections.getStaffBySchool(schoolId);
  const recipients = candidates.filter(
    ({ actor }) => classId === null || actor.isAdmin || isAssignedToClass(actor, classId),
  );
  sendFrameToAll(recipients, { type: "data.changed", topics });
}
