import { createStore } from "zustand/vanilla";
import { ENDPOINTS } from "@/config/endpoints";
import { createApiClient } from "@/services/api/apiClient";
import { ignoreError, StorageError } from "@/services/errors";
import { getServerPrefix } from "@/services/storage/keys";
import { openUserSession } from "@/services/userSession";
import { createMutex } from "@/utils/createMutex";

/**
 * Owns who is signed in. `store` holds `{ isRestoring, session, hasExpired, lastEmail }`, where
 * `lastEmail` prefills the account forms.
 * The stored account is `{ profile }`, or `{ signedOutUserId }` until the server has heard of a sign-out.
 */
export function createSessionManager(services) {
  const { apiUrl, sendRequest, tokenStorage, connectivity } = services;
  const { storage, appState } = services.device;
  const accountKey = `${getServerPrefix(apiUrl)}account`;
  const store = createStore(() => ({
    isRestoring: true,
    session: null,
    hasExpired: false,
    lastEmail: "",
  }));
  const runExclusive = createMutex();
  const runInBackground = (task) => runExclusive(task).catch(ignoreError);

  const readAccount = async () => JSON.parse(await storage.getItem(accountKey));
  const writeAccount = (account) => storage.setItem(accountKey, JSON.stringify(account));
  const removeAccount = () => Promise.all([storage.removeItem(accountKey), tokenStorage.clear()]);

  async function stopSession({ hasExpired }) {
    const { session } = store.getState();
    const lastEmail = hasExpired ? session.initialProfile.user.email : "";
    store.setState({ session: null, hasExpired, lastEmail });
    await session?.stop();
    return session;
  }

  /** Ends the session if another browser tab has signed out, or has signed in as someone else. */
  async function followStoredAccount() {
    const { session } = store.getState();
    if (!session || (await readAccount())?.profile?.user.id === session.initialProfile.user.id)
      return;
    await stopSession({ hasExpired: false });
    await session.clearCachedData();
  }

  async function saveProfile(profile) {
    await followStoredAccount();
    if (store.getState().session?.initialProfile.user.id === profile.user.id)
      await writeAccount({ profile });
  }

  async function expireSession() {
    await followStoredAccount();
    if (!store.getState().session) return;
    const session = await stopSession({ hasExpired: true });
    await session.clearCachedData();
    await removeAccount();
  }

  async function startSession(profile, accessToken) {
    const session = await openUserSession(services, {
      profile,
      accessToken,
      onExpired: () => runInBackground(expireSession),
      onProfileChange: (changedProfile) => runInBackground(() => saveProfile(changedProfile)),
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

  async function restoreSession() {
    try {
      const account = await readAccount();
      if (account?.profile) await startSession(account.profile);
      // The iOS keychain outlives a reinstall.
      else if (!account) await tokenStorage.clear();
    } finally {
      store.setState({ isRestoring: false });
    }
    runInBackground(reportSignOut);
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
    const signedOutUserId = session.initialProfile.user.id;
    // A full disk refuses the write, and the stored profile would sign the user in again.
    await session
      .clearAllData()
      .finally(() => writeAccount({ signedOutUserId }).catch(removeAccount));
    runInBackground(reportSignOut);
  }

  connectivity.onReconnect(() => runInBackground(followStoredAccount));
  connectivity.onReconnect(() => runInBackground(reportSignOut));
  appState.subscribe(() => runInBackground(followStoredAccount));

  return {
    store,
    setLastEmail: (lastEmail) => store.setState({ lastEmail }),
    restoreSession: () => runExclusive(restoreSession),
    signIn: (credentials) => runExclusive(() => signIn(credentials)),
    signOut: () => runExclusive(signOut),
    stop: () => runExclusive(() => store.getState().session?.stop()),
  };
}
