import { createStore } from "zustand/vanilla";
import { ENDPOINTS } from "@/config/endpoints";
import { MINUTE_MS } from "@/rules/durations";
import { ApiError, ignoreError, StorageError } from "@/services/errors";

// Access tokens last 15 minutes.
const TOKEN_RENEWAL_AGE_MS = 14 * MINUTE_MS;

const createSignedOutError = () =>
  new ApiError(401, { code: "unauthorized", message: "Please sign in again" });

/** Requests made as `userId`. `onExpired` runs when the server refuses to renew their tokens. */
export function createApiClient({
  sendRequest,
  tokenStorage,
  userId,
  accessToken = null,
  onExpired,
}) {
  const tokenStore = createStore(() => ({ accessToken, issuedAt: Date.now() }));
  let pendingRefresh = null;
  let isClosed = false;

  async function requestTokens() {
    const refreshToken = await tokenStorage.read().catch((error) => {
      throw new StorageError({ cause: error });
    });
    try {
      const tokens = await sendRequest({
        method: "POST",
        path: ENDPOINTS.refresh,
        body: { refresh_token: refreshToken ?? undefined },
      });
      // In a browser, another tab may have replaced the cookie with someone else's.
      if (isClosed || tokens.user_id !== userId) throw createSignedOutError();
      // If this write fails, the stored token still works: its successor has not been used.
      await tokenStorage.write(tokens.refresh_token).catch(ignoreError);
      tokenStore.setState({ accessToken: tokens.access_token, issuedAt: Date.now() });
      return tokens.access_token;
    } catch (error) {
      if (error.status === 401 && !isClosed) onExpired();
      throw error;
    }
  }

  /** Concurrent callers share one refresh. */
  async function getAccessToken(rejectedToken = null) {
    if (isClosed) throw createSignedOutError();
    const current = tokenStore.getState();
    const isUsable =
      current.accessToken &&
      current.accessToken !== rejectedToken &&
      Date.now() - current.issuedAt < TOKEN_RENEWAL_AGE_MS;
    if (isUsable) return current.accessToken;

    pendingRefresh ??= requestTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function request(options) {
    const token = await getAccessToken();
    try {
      return await sendRequest({ ...options, accessToken: token });
    } catch (error) {
      if (error.status !== 401) throw error;
      return sendRequest({ ...options, accessToken: await getAccessToken(token) });
    }
  }

  return {
    tokenStore,
    getAccessToken,
    request,
    get: (path, query) => request({ method: "GET", path, query }),
    post: (path, body) => request({ method: "POST", path, body }),
    put: (path, body) => request({ method: "PUT", path, body }),
    patch: (path, body) => request({ method: "PATCH", path, body }),
    delete: (path) => request({ method: "DELETE", path }),
    close() {
      isClosed = true;
    },
  };
}
