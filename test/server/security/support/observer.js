// Loaded with --import into a server process and its children. It stops the clock at OBSERVER_TIME,
// and appends each outgoing connection and the peak memory to OBSERVER_FILE as JSON lines.
import { subscribe } from "node:diagnostics_channel";
import { appendFileSync } from "node:fs";
import { Socket } from "node:net";
import { mock } from "node:test";

function recordObservation(observation) {
  appendFileSync(
    process.env.OBSERVER_FILE,
    `${JSON.stringify({ pid: process.pid, ...observation })}\n`,
  );
}

mock.timers.enable({ apis: ["Date"], now: new Date(process.env.OBSERVER_TIME) });

// Every TCP and TLS client in Node, fetch included, connects through this method.
const { connect } = Socket.prototype;
Socket.prototype.connect = function connectAndRecord(...connectArguments) {
  const [target, host] = connectArguments.flat();
  const options = typeof target === "object" ? target : { port: target, host };
  recordObservation({ destination: options.path ?? `${options.host}:${options.port}` });
  return connect.apply(this, connectArguments);
};

subscribe("udp.socket", () => recordObservation({ destination: "udp" }));
process.on("exit", () =>
  recordObservation({ peakMegabytes: Math.round(process.resourceUsage().maxRSS / 1024) }),
);
