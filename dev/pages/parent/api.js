async function sendRequest(method, path, body, accessToken) {
  const isJson = body !== undefined && !(body instanceof Blob);
  const headers = new Headers();
  if (accessToken) headers.set("Authorization", `Bearer ${accessToken}`);
  if (isJson) headers.set("Content-Type", "application/json");
  try {
    return await fetch(path, { method, headers, body: isJson ? JSON.stringify(body) : body });
  } catch (error) {
    throw new Error("Can't reach the server. Is npm run dev running?", { cause: error });
  }
}

async function readResponseBody(response) {
  const isJson = response.headers.get("Content-Type")?.includes("json");
  const body = await (isJson ? response.json() : response.blob());
  if (response.ok) return body;
  const message = Object.values(body.error.fields ?? {})[0] ?? body.error.message;
  throw Object.assign(new Error(message), { status: response.status });
}

export async function postAnonymously(path, body) {
  return readResponseBody(await sendRequest("POST", path, body));
}

/** Returns an API client for the parent. Each method resolves to the response's JSON or Blob. */
export async function signInParent(credentials) {
  let tokens = await postAnonymously("/parent/auth/login", credentials);
  let refreshPromise = null;

  // Concurrent requests share one refresh, because reuse of an old refresh token ends the session.
  async function refreshTokens() {
    refreshPromise ??= postAnonymously("/auth/refresh", { refresh_token: tokens.refresh_token });
    try {
      tokens = await refreshPromise;
    } finally {
      refreshPromise = null;
    }
  }

  async function requestBody(method, path, body) {
    const response = await sendRequest(method, path, body, tokens.access_token);
    if (response.status !== 401) return readResponseBody(response);
    await refreshTokens();
    return readResponseBody(await sendRequest(method, path, body, tokens.access_token));
  }

  return {
    get: (path) => requestBody("GET", path),
    post: (path, body) => requestBody("POST", path, body),
    put: (path, body) => requestBody("PUT", path, body),
  };
}
