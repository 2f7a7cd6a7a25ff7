import { createStore } from "zustand/vanilla";
import { getRetryDelayMs } from "@/rules/retries";
import { ignoreError } from "@/services/errors";
import { createEmitter } from "@/utils/createEmitter";

// A reconnect repeats every request. This soon after one, only a probe starts the next, so that
// one failing route among working ones cannot cause a tight loop.
const STABLE_AFTER_MS = 5000;

/** Our own requests decide `isOffline`. After a failure, `checkHealth` is retried with backoff. */
export function createConnectivity(checkHealth) {
  const store = createStore(() => ({ isOffline: false }));
  const { subscribe, emit } = createEmitter();
  let isReconnectPending = false;
  let reconnectedAt = 0;
  let failureCount = 0;
  let probeTimer = null;
  let isStopped = false;

  const isOffline = () => store.getState().isOffline;
  const isStable = () => Date.now() - reconnectedAt > STABLE_AFTER_MS;

  function cancelProbe() {
    clearTimeout(probeTimer);
    probeTimer = null;
  }

  function emitReconnect() {
    if (!isReconnectPending || isOffline()) return;
    cancelProbe();
    isReconnectPending = false;
    reconnectedAt = Date.now();
    emit("reconnect");
  }

  async function probe() {
    cancelProbe();
    if (!isStopped) await checkHealth().then(emitReconnect, ignoreError);
  }

  return {
    store,
    isOffline,
    probe,
    /** Returns a function that unsubscribes. */
    onReconnect: (handler) => subscribe("reconnect", handler),
    reportFailure() {
      if (!isReconnectPending && isStable()) failureCount = 0;
      isReconnectPending = true;
      store.setState({ isOffline: true });
      if (probeTimer || isStopped) return;
      failureCount += 1;
      probeTimer = setTimeout(probe, getRetryDelayMs(failureCount));
    },
    reportSuccess() {
      store.setState({ isOffline: false });
      if (isStable()) emitReconnect();
    },
    stop() {
      isStopped = true;
      cancelProbe();
    },
  };
}
