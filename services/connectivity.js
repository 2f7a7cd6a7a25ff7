import { createStore } from "zustand/vanilla";
import { getRetryDelayMs } from "@/rules/retries";
import { ignoreError } from "@/services/errors";

// A failure this soon after recovering continues the backoff, so one failing route cannot cause a tight loop.
const STABLE_AFTER_MS = 5000;

/** Our own requests decide `isOffline`. While offline, `checkHealth` is retried with backoff. */
export function createConnectivity(checkHealth) {
  const store = createStore(() => ({ isOffline: false }));
  let failureCount = 0;
  let recoveredAt = 0;
  let probeTimer = null;
  let isStopped = false;

  function cancelProbe() {
    clearTimeout(probeTimer);
    probeTimer = null;
  }

  async function probe() {
    cancelProbe();
    if (!isStopped) await checkHealth().catch(ignoreError);
  }

  const isOffline = () => store.getState().isOffline;

  return {
    store,
    isOffline,
    probe,
    /** Returns a function that unsubscribes. */
    onReconnect: (handler) => store.subscribe((state) => state.isOffline || handler()),
    reportFailure() {
      if (!isOffline()) {
        if (Date.now() - recoveredAt > STABLE_AFTER_MS) failureCount = 0;
        store.setState({ isOffline: true });
      }
      if (probeTimer || isStopped) return;
      failureCount += 1;
      probeTimer = setTimeout(probe, getRetryDelayMs(failureCount));
    },
    reportSuccess() {
      if (!isOffline()) return;
      cancelProbe();
      recoveredAt = Date.now();
      store.setState({ isOffline: false });
    },
    stop() {
      isStopped = true;
      cancelProbe();
    },
  };
}
