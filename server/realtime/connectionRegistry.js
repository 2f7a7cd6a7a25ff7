export const CLOSE_CODES = { restart: 1012, policyViolation: 1008, unauthorized: 4401 };

const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

function sendText(socket, text) {
  // A client that has stopped reading would otherwise grow the process's memory without bound.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(text);
}

export function sendFrame(connection, frame) {
  sendText(connection.socket, JSON.stringify(frame));
}

export function sendFrameToAll(connections, frame) {
  const text = JSON.stringify(frame);
  for (const connection of connections) sendText(connection.socket, text);
}

function addToIndex(index, key, connection) {
  index.set(key, [...(index.get(key) ?? []), connection]);
}

function removeFromIndex(index, key, connection) {
  const remaining = index.get(key).filter((candidate) => candidate !== connection);
  if (remaining.length > 0) index.set(key, remaining);
  else index.delete(key);
}

/** The sockets that this process holds. A connection is `{ socket, actor }`. */
export function createConnectionRegistry() {
  const byUserId = new Map();
  const staffBySchoolId = new Map();

  const getAll = () => [...byUserId.values()].flat();

  return {
    getAll,
    /** Pass `role` before sending content: one user can be both staff and a parent. */
    getByUser: (userId, role) =>
      (byUserId.get(userId) ?? []).filter(({ actor }) => !role || actor.role === role),
    getStaffBySchool: (schoolId) => staffBySchoolId.get(schoolId) ?? [],
    add(connection) {
      const { userId, schoolId } = connection.actor;
      addToIndex(byUserId, userId, connection);
      if (schoolId) addToIndex(staffBySchoolId, schoolId, connection);
    },
    remove(connection) {
      const { userId, schoolId } = connection.actor;
      removeFromIndex(byUserId, userId, connection);
      if (schoolId) removeFromIndex(staffBySchoolId, schoolId, connection);
    },
    closeAll(closeCode) {
      for (const { socket } of getAll()) socket.close(closeCode);
    },
  };
}
