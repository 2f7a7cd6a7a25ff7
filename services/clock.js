import { createStore } from "zustand/vanilla";
import { MINUTE_MS } from "@/rules/durations";
import { ignoreError } from "@/services/errors";

// Smaller differences are network delay.
const MIN_CORRECTION_MS = 15000;

/** The device's clock, corrected by its last known difference from the server's. */
export function createClock(storage, storageKey) {
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);
  const getMinuteStart = () => Math.floor(now().getTime() / MINUTE_MS) * MINUTE_MS;
  const store = createStore(() => ({ minuteStartMs: getMinuteStart() }));

  function tick() {
    store.setState({ minuteStartMs: getMinuteStart() });
  }

  return {
    store,
    now,
    tick,
    correctDeviceTime: (epochMs) => new Date(epochMs + offsetMs),
    async load() {
      offsetMs = Number(await storage.getItem(storageKey));
      tick();
    },
    synchronize(serverTimeMs, requestedAtMs) {
      // A suspended app can read a response days after the server sent it.
      if (Date.now() - requestedAtMs >= MIN_CORRECTION_MS) return;
      const measuredOffsetMs = serverTimeMs - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) < MIN_CORRECTION_MS) return;
      offsetMs = measuredOffsetMs;
      storage.setItem(storageKey, String(offsetMs)).catch(ignoreError);
      tick();
    },
  };
}
