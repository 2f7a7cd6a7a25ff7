import { createStore } from "zustand/vanilla";
import { ENDPOINTS } from "@/config/endpoints";
import { createApiClient } from "@/services/api/apiClient";
import { ignoreError, StorageError } from "@/services/errors";
import { getServerPrefix } from "@/services/storage/keys";
import { openUserSession } from "@/services/userSession";
import { createMutex } from "@/utils/createMutex";

/**
 * Owns who is signed in. `store` holds `{ isRestoring, session, hasExpired }`.
 * The stored account is `{ profile }`, or `{ signedOutUserId }` until the server has heard of a sign-out.
 */
export function createSessionManager(services) {
  const { apiUrl, sendRequest, tokenStorage, connectivity } = services;
  const { storage } = services.device;
  const accountKey = `${getServerPrefix(apiUrl)}account`;
  const store = createStore(() => ({ isRestoring: true, session: null, hasExpired: false }));
  const runExclusive = createMutex();

  const readAccount = async () => JSON.parse(await storage.getItem(accountKey));
  const writeAccount = (account) => storage.setItem(accountKey, JSON.stringify(account));
  const removeAccount = () => Promise.all([storage.removeItem(accountKey), tokenStorage.clear()]);

  async function stopSession({ hasExpired }) {
    const { session } = store.getState();
    store.setState({ session: null, hasExpired });
    await session?.stop();
    return session;
  }

  async function expireSession() {
    if (!store.getState().session) return;
    const session = await stopSession({ hasExpired: true });
    await session.clearCachedData();
    await removeAccount();
  }

  async function startSession(profile, accessToken) {
    const session = await openUserSession(services, {
      profile,
      accessToken,
      onExpired: () => runExclusive(expireSession).catch(ignoreError),
      onProfileChange: (changedProfile) =>
        writeAccount({ profile: changedProfile }).catch(ignoreError),
    });
    store.setState({ session, hasExpired: false });
  }

  async function reportSignOut() {
    const userId = (await readAccount())?.signedOutUserId;
    if (!userId) return;
    try {
      await createApiClient({ sendRequest, tokenStorage, userId, onExpired: ignoreError }).post(
        ENDPOINTS.logout,
      );
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    await removeAccount();
  }

  function reportSignOutInBackground() {
    runExclusive(reportSignOut).catch(ignoreError);
  }

  async function restoreSession() {
    try {
      const account = await readAccount();
      if (account?.profile) await startSession(account.profile);
      // The iOS keychain outlives a reinstall.
      else if (!account) await tokenStorage.clear();
    } finally {
      store.setState({ isRestoring: false });
    }
    reportSignOutInBackground();
  }

  async function signIn({ email, password }) {
    await reportSignOut();
    const response = await sendRequest({
      method: "POST",
      path: ENDPOINTS.login,
      body: { email, password, use_cookie: tokenStorage.usesCookie },
    });
    const profile = {
      user: response.user,
      school: response.school,
      notifications: response.notifications,
    };
    try {
      await tokenStorage.write(response.refresh_token);
      await writeAccount({ profile });
    } catch (error) {
      throw new StorageError({ cause: error });
    }
    await startSession(profile, response.access_token);
  }

  async function signOut() {
    const session = await stopSession({ hasExpired: false });
    if (!session) return;
    await session
      .clearAllData()
      .finally(() => writeAccount({ signedOutUserId: session.initialProfile.user.id }));
    reportSignOutInBackground();
  }

  connectivity.onReconnect(reportSignOutInBackground);

  return {
    store,
    restoreSession: () => runExclusive(restoreSession),
    signIn: (credentials) => runExclusive(() => signIn(credentials)),
    signOut: () => runExclusive(signOut),
    stop: () => runExclusive(() => store.getState().session?.stop()),
  };
}
