import { ApiError, NetworkError } from "@/services/errors";

const READ_TIMEOUT_MS = 10000;
const WRITE_TIMEOUT_MS = 20000;
const SERVER_TIME_HEADER = "chalkpost-time";

function buildUrl(apiUrl, path, query = {}) {
  const parameters = Object.entries(query).filter(([, value]) => (value ?? "") !== "");
  return parameters.length > 0
    ? `${apiUrl}${path}?${new URLSearchParams(parameters)}`
    : apiUrl + path;
}

/**
 * Returns `sendRequest({ method, path, query?, body?, formData?, file?, onProgress?, accessToken?,
 * timeoutMs?, responseType? })`, which resolves to the JSON body, or to bytes when `responseType`
 * is "bytes". Every outcome updates `connectivity` and `clock`.
 */
export function createHttpClient({ apiUrl, network, connectivity, clock }) {
  function startRequest(request, signal, restartTimeout) {
    const url = buildUrl(apiUrl, request.path, request.query);
    const headers = request.accessToken ? { Authorization: `Bearer ${request.accessToken}` } : {};
    if (request.file) {
      const onProgress = (fraction) => {
        restartTimeout();
        request.onProgress?.(fraction);
      };
      return network.uploadFile(url, {
        uri: request.file.uri,
        headers: { ...headers, "Content-Type": request.file.contentType },
        signal,
        onProgress,
      });
    }
    if (request.body) headers["Content-Type"] = "application/json";
    return network.fetch(url, {
      method: request.method,
      headers,
      signal,
      body: request.formData ?? JSON.stringify(request.body),
    });
  }

  async function readResponse(response, responseType, requestedAtMs) {
    const serverTimeMs = Number(response.headers.get(SERVER_TIME_HEADER));
    if (!serverTimeMs)
      throw new Error(
        `Response with status=${response.status} lacks the ${SERVER_TIME_HEADER} header`,
      );
    clock.synchronize(serverTimeMs, requestedAtMs);

    const { status, ok } = response;
    if (status === 204) return { status, ok, body: null };
    if (ok && responseType === "bytes")
      return { status, ok, body: new Uint8Array(await response.arrayBuffer()) };
    return { status, ok, body: await response.json() };
  }

  async function fetchWithTimeout(request) {
    const timeoutMs =
      request.timeoutMs ?? (request.method === "GET" ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
    const requestedAtMs = Date.now();
    const controller = new AbortController();
    let timer = null;
    const restartTimeout = () => {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), timeoutMs);
    };
    try {
      restartTimeout();
      return await readResponse(
        await startRequest(request, controller.signal, restartTimeout),
        request.responseType,
        requestedAtMs,
      );
    } catch (error) {
      connectivity.reportFailure();
      throw new NetworkError({ cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  return async function sendRequest(request) {
    const { status, ok, body } = await fetchWithTimeout(request);
    if (status >= 500) connectivity.reportFailure();
    else connectivity.reportSuccess();
    if (!ok) throw new ApiError(status, body.error);
    return body;
  };
}
