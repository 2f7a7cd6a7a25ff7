import { once } from "node:events";
import { connect, createServer } from "node:net";

// The "close" event that follows every socket error does the cleanup.
const ignoreError = () => {};

/**
 * A loopback proxy to the host and port of `targetUrl`. Its `url` is `targetUrl` with the proxy's
 * address.
 */
export async function startTcpProxy(targetUrl, defaultPort) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  const links = new Set();
  let mode = "forward";

  function trackSocket(socket) {
    sockets.add(socket);
    return socket.on("error", ignoreError).on("close", () => sockets.delete(socket));
  }

  function closeLink(link) {
    if (!links.delete(link)) return;
    link.client.destroySoon();
    link.upstream.destroySoon();
  }

  const server = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (mode === "refuse") return client.resetAndDestroy();
    if (mode === "drop") return client.resume();

    const upstream = trackSocket(
      connect({ host: hostname, port: port || defaultPort, noDelay: true }),
    );
    const link = { client, upstream };
    links.add(link);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) socket.on("close", () => closeLink(link));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,

    /** The source ports of the open connections, as the target sees them. */
    listPorts: () => [...links].map(({ upstream }) => upstream.localPort),

    /** Closes the open connections and resets new ones. */
    refuseConnections() {
      mode = "refuse";
      links.forEach(closeLink);
    },

    /**
     * Discards all traffic. The open connections stay half-open permanently: neither end learns that
     * the other has closed.
     */
    dropTraffic() {
      mode = "drop";
      for (const { client, upstream } of links) {
        client.unpipe().resume();
        upstream.unpipe().resume();
      }
      links.clear();
    },

    forwardTraffic() {
      mode = "forward";
    },

    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

export const startDatabaseProxy = (databaseUrl) => startTcpProxy(databaseUrl, 5432);
