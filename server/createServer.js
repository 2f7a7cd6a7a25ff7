import { createActorLoader } from "./access/actors.js";
import { createTokenService } from "./access/tokens.js";
import { createMessageWriter } from "./chat/messageWriter.js";
import { openDatabase } from "./database/openDatabase.js";
import { FEATURES } from "./features.js";
import { createHttpApp } from "./http/createHttpApp.js";
import { createWorker } from "./jobs/worker.js";
import { createLogger } from "./logger.js";
import { preparePhotoDirectory } from "./photos/photoFiles.js";
import { createConnectionRegistry } from "./realtime/connectionRegistry.js";
import { startEventListener } from "./realtime/eventListener.js";
import { attachSocketServer } from "./realtime/socketServer.js";
import { ConfigurationError } from "./runCommand.js";
import { systemClock } from "./systemClock.js";

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

/**
 * Migrates the database and assembles one server process.
 *
 * `mailer` is `{ send(message) }`. `pushChannel` is null when the host has none.
 * `extraFeatures` have the shape described in features.js.
 */
export async function createServer({
  settings,
  mailer,
  pushChannel = null,
  clock = systemClock,
  logger = createLogger(),
  extraFeatures = [],
}) {
  const features = [...FEATURES, ...extraFeatures];
  await preparePhotoDirectory(settings.photoDirectory);
  const db = await openDatabase(settings.databaseUrl, logger);
  const context = {
    settings,
    mailer,
    pushChannel,
    clock,
    logger,
    db,
    tokens: createTokenService(settings.tokenSecret, clock),
    loadActor: createActorLoader(db, clock),
    connections: createConnectionRegistry(),
    sendMessage: createMessageWriter(db, clock),
  };

  const mergeTables = (property) =>
    Object.assign({}, ...features.map((feature) => feature[property]));
  const frames = mergeTables("frames");
  const app = await createHttpApp(
    context,
    features.flatMap((feature) => feature.routes ?? []),
  );
  const eventListener = await startEventListener(context, mergeTables("events"));
  const socketServer = attachSocketServer(context, {
    httpServer: app.server,
    frames,
    eventListener,
  });
  const worker = createWorker(context, {
    jobs: mergeTables("jobs"),
    schedules: mergeTables("schedules"),
  });

  async function listen() {
    const { host, port } = settings;
    try {
      return await app.listen({ host, port });
    } catch (error) {
      if (!error.syscall) throw error;
      throw new ConfigurationError(`Cannot listen on HOST=${host} PORT=${port}: ${error.code}`);
    }
  }

  // Fastify closes only the connections that are idle now. One with a request in flight would
  // stay open after its response, until the keep-alive timeout.
  function closeHttpApp() {
    const timer = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    );
    return app.close().finally(() => clearInterval(timer));
  }

  /** Refuses new work, and resolves once the requests, frames and jobs in flight have finished. */
  async function close() {
    await Promise.all([socketServer.close(), closeHttpApp(), worker.stop()]);
    await eventListener.close();
    await db.close();
  }

  return {
    app,
    context,
    frames,
    listen,
    close,
    startWorker: worker.start,
    runDueJobs: worker.runDueJobs,
  };
}
