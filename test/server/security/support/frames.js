import { once } from "node:events";
import { waitUntil } from "../../../support/waitUntil.js";

/** The HTTP status in the error with which a socket failed to open. */
export function getUpgradeStatus(error) {
  return Number(error.message.match(/Unexpected server response: (\d+)/)[1]);
}

/** Sends `data` and resolves, once `server` has handled it, to the `error` frame that refused it, if any. */
export async function sendFrameData(server, testSocket, data) {
  const { socket, getFrames } = testSocket;
  const connections = server.instance.context.connections.getAll();
  const errorCount = getFrames("error").length;

  function completeRoundTrip() {
    socket.ping();
    return once(socket, "pong", { signal: AbortSignal.timeout(15000) });
  }

  socket.send(data);
  await completeRoundTrip();
  // An accepted message.mark has no answer to wait for.
  await waitUntil(() => connections.every((connection) => connection.pendingFrameCount === 0));
  await completeRoundTrip();
  return getFrames("error")[errorCount];
}
