import { createStore } from "zustand/vanilla";
import { createAlerts } from "@/services/alerts";
import { createApiClient } from "@/services/api/apiClient";
import { createSocketClient } from "@/services/api/socketClient";
import { createBroadcastReads } from "@/services/broadcastReads";
import { createChatCache } from "@/services/cache/chatCache";
import { observeQuery } from "@/services/cache/observeQuery";
import { startOfflineDataSync } from "@/services/cache/offlineData";
import { PROFILE_QUERY } from "@/services/cache/queries";
import { createQueryCache } from "@/services/cache/queryCache";
import { ignoreError } from "@/services/errors";
import { startLiveUpdates } from "@/services/liveUpdates";
import { createMessageQueue } from "@/services/outbox/messageQueue";
import { createOutbox } from "@/services/outbox/outbox";
import { createRegisterQueue } from "@/services/outbox/registerQueue";
import { createPhotoService } from "@/services/photos";
import { connectPushChannel } from "@/services/pushChannel";
import { getUserPrefix, removeByPrefix, toSafeName } from "@/services/storage/keys";
import { openRecordStore } from "@/services/storage/recordStore";

/** Assembles and starts everything that belongs to one signed-in user. */
export async function openUserSession(
  services,
  { profile, accessToken, onExpired, onProfileChange },
) {
  const {
    apiUrl,
    device,
    network,
    sendRequest,
    tokenStorage,
    connectivity,
    clock,
    createPushChannel,
  } = services;
  const { storage, createId, appState, clearCachedFiles } = device;
  const userId = profile.user.id;
  const userPrefix = getUserPrefix(apiUrl, userId);
  const cachePrefix = `${userPrefix}cache/`;

  const api = createApiClient({ sendRequest, tokenStorage, userId, accessToken, onExpired });
  const socket = createSocketClient({ apiUrl, api, openSocket: network.openSocket });
  const cache = createQueryCache({ api, storage, prefix: cachePrefix });
  const openRecords = (name) =>
    openRecordStore({ storage, prefix: `${userPrefix}${name}/`, freeSpace: cache.freeSpace });
  const [outboxRecords, drafts, preferences] = await Promise.all(
    ["outbox", "drafts", "preferences"].map(openRecords),
  );

  const photoFiles = device.openPhotoFiles(toSafeName(userPrefix));
  const photos = createPhotoService({ api, photoFiles, createId });
  const chatCache = createChatCache({ api, cache });
  const outbox = createOutbox({ records: outboxRecords, clock });
  const { saveRegister } = createRegisterQueue({ api, cache, outbox, connectivity, createId });
  const { sendMessage } = createMessageQueue({ api, socket, outbox, chatCache, photos, createId });
  const broadcastReads = createBroadcastReads({ api, cache, preferences });
  const alerts = createAlerts({ cache, clock });

  cache.queryClient.setQueryData(PROFILE_QUERY.queryKey, profile, { updatedAt: 0 });
  const reloadDrafts = () => drafts.reload().catch(ignoreError);
  const stopFunctions = [
    observeQuery(cache.queryClient, PROFILE_QUERY, onProfileChange),
    startOfflineDataSync({ cache, preferences, clearCachedFiles }),
    startLiveUpdates({
      socket,
      cache,
      chatCache,
      outbox,
      broadcastReads,
      alerts,
      connectivity,
      clock,
      appState,
    }),
    appState.subscribe(({ isActive }) => isActive && reloadDrafts()),
    device.onStorageChange(`${userPrefix}drafts/`, reloadDrafts),
    outbox.stop,
    api.close,
    socket.stop,
  ];
  if (createPushChannel) {
    stopFunctions.push(
      connectPushChannel(createPushChannel({ api, socket }), {
        api,
        connectivity,
        onPush: alerts.handlePush,
      }),
    );
  }

  async function stop() {
    stopFunctions.forEach((stopFunction) => stopFunction());
    await Promise.all(
      [cache, outboxRecords, drafts, preferences].map((resource) => resource.close()),
    );
  }

  return {
    initialProfile: profile,
    createId,
    api,
    cache,
    chatCache,
    outbox,
    drafts,
    // By draft id, while the draft is being sent.
    submittedInputs: createStore(() => ({})),
    preferences,
    photos,
    alerts,
    broadcastReads,
    saveRegister,
    sendMessage,
    stop,
    clearCachedData: () => Promise.all([removeByPrefix(storage, cachePrefix), clearCachedFiles()]),
    clearAllData: () =>
      Promise.all([removeByPrefix(storage, userPrefix), photoFiles.clear(), clearCachedFiles()]),
  };
}
