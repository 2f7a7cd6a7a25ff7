import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { LOOPBACK_ADDRESS } from "./network.js";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
const POLL_INTERVAL_MS = 250;

/** Runs `expo start dev` on the port of `settings.appUrl`. */
export function startMetro({ settings, isLan }) {
  const { hostname, port } = new URL(settings.appUrl);
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, "start", "dev", "--port", port, isLan ? "--lan" : "--localhost"],
    {
      cwd: join(import.meta.dirname, "../.."),
      stdio: "inherit",
      env: {
        ...process.env,
        EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
        // Otherwise Expo downloads a debugger and advertises itself over Bonjour.
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: settings.publicUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      },
    },
  );
  const exitCodePromise = once(child, "exit").then(([exitCode]) => exitCode ?? 0);
  const stop = () => child.kill();
  process.once("exit", stop);

  /** Resolves to false if Metro exits before it answers. */
  async function waitUntilReady() {
    while (child.exitCode === null && child.signalCode === null) {
      const response = await fetch(`http://${LOOPBACK_ADDRESS}:${port}/status`).catch(() => null);
      if (response?.ok) return true;
      await sleep(POLL_INTERVAL_MS);
    }
    return false;
  }

  return { stop, waitUntilReady, waitForExit: () => exitCodePromise };
}
