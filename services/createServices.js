import { ENDPOINTS } from "@/config/endpoints";
import { createHttpClient } from "@/services/api/httpClient";
import { createClock } from "@/services/clock";
import { createConnectivity } from "@/services/connectivity";
import { ignoreError } from "@/services/errors";
import { createSessionManager } from "@/services/sessionManager";
import { getServerPrefix, toSafeName } from "@/services/storage/keys";

const CLOCK_TICK_MS = 5000;

/**
 * The services that exist before anyone signs in. `device` and `network` have the shapes built in
 * services/device; nothing else under services/ touches the platform.
 */
export function createServices({ apiUrl, device, network, createPushChannel }) {
  const serverPrefix = getServerPrefix(apiUrl);
  const clock = createClock(device.storage, `${serverPrefix}clock-offset`);
  const connectivity = createConnectivity(() =>
    sendRequest({ method: "GET", path: ENDPOINTS.health }),
  );
  const sendRequest = createHttpClient({ apiUrl, network, connectivity, clock });
  const tokenStorage = device.openTokenStorage(toSafeName(`${serverPrefix}refresh-token`));
  const services = {
    apiUrl,
    device,
    network,
    createPushChannel,
    clock,
    connectivity,
    sendRequest,
    tokenStorage,
  };
  const sessionManager = createSessionManager(services);
  let stopFunctions = [];

  async function start() {
    const clockTimer = setInterval(clock.tick, CLOCK_TICK_MS);
    stopFunctions = [
      () => clearInterval(clockTimer),
      device.appState.subscribe(clock.tick),
      network.onNetworkChange(connectivity.probe),
      connectivity.stop,
    ];
    await clock.load().catch(ignoreError);
    await sessionManager.restoreSession();
  }

  function stop() {
    stopFunctions.forEach((stopFunction) => stopFunction());
    return sessionManager.stop();
  }

  return { ...services, sessionManager, start, stop };
}
