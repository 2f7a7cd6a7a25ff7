import { connectClient } from "../database/connectClient.js";
import { CLOSE_CODES } from "./connectionRegistry.js";
import { EVENT_CHANNEL } from "./publishEvent.js";

const CHECK_INTERVAL_MS = 1000;
const QUERY_TIMEOUT_MS = 10000;

/**
 * Runs `handlers[type](context, payload)` for each published event. Whenever an event may have
 * been missed, all sockets are closed, so that their clients reconnect and catch up.
 */
export async function startEventListener(context, handlers) {
  const { settings, logger, connections } = context;
  const lastEventsByType = new Map();
  let client = null;
  let pendingCheck = null;

  function handleFailure(error) {
    logger.error({ err: error }, "event handler failed");
    connections.closeAll(CLOSE_CODES.restart);
  }

  // Events of one type run one after another, so sockets get them in commit order. All wait for
  // earlier access changes, so that nothing reaches a socket whose session has already ended.
  function dispatchEvent(notification) {
    const { type, payload } = JSON.parse(notification.payload);
    const previousEvents = Promise.all([
      lastEventsByType.get(type),
      lastEventsByType.get("access.changed"),
    ]);
    lastEventsByType.set(
      type,
      previousEvents.then(() => handlers[type]?.(context, payload)).catch(handleFailure),
    );
  }

  async function dropClient(failedClient, error) {
    if (client === failedClient) {
      logger.warn({ err: error }, "event listener disconnected");
      client = null;
      connections.closeAll(CLOSE_CODES.restart);
    }
    await failedClient.end();
  }

  async function subscribe() {
    const newClient = await connectClient(settings.databaseUrl, {
      application_name: "chalkpost-events",
      query_timeout: QUERY_TIMEOUT_MS,
    });
    newClient.on("notification", dispatchEvent);
    newClient.on("error", (error) => dropClient(newClient, error));
    try {
      await newClient.query(`LISTEN ${EVENT_CHANNEL}`);
    } catch (error) {
      await newClient.end();
      throw error;
    }
    client = newClient;
  }

  // A half-open TCP connection raises no error until something is sent on it.
  async function checkConnection() {
    const checkedClient = client;
    try {
      await (checkedClient ? checkedClient.query("SELECT 1") : subscribe());
    } catch (error) {
      if (checkedClient) await dropClient(checkedClient, error);
    }
    pendingCheck = null;
  }

  await subscribe();
  const checkTimer = setInterval(() => {
    pendingCheck ??= checkConnection();
  }, CHECK_INTERVAL_MS);

  async function close() {
    clearInterval(checkTimer);
    await pendingCheck;
    await client?.end();
    await Promise.all(lastEventsByType.values());
  }

  return { isSubscribed: () => client !== null, close };
}
