import NetInfo from "@react-native-community/netinfo";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { ENDPOINTS } from "@/config/endpoints";

function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error("Request aborted while reading the response body"));
    if (signal?.aborted) handleAbort();
    signal?.addEventListener("abort", handleAbort);
    promise.then(resolve, reject);
  });
}

// On Android, Expo's fetch never settles a body read once the connection drops or the request is aborted.
async function fetchFromPhone(url, options) {
  const response = await fetch(url, { ...options, credentials: "omit" });
  const { ok, status, headers } = response;
  return {
    ok,
    status,
    headers,
    json: () => rejectOnAbort(response.json(), options.signal),
    text: () => rejectOnAbort(response.text(), options.signal),
    arrayBuffer: () => rejectOnAbort(response.arrayBuffer(), options.signal),
  };
}

function fetchFromBrowser(url, options) {
  return fetch(url, { ...options, credentials: "include" });
}

async function uploadFromPhone(url, { uri, headers, signal, onProgress }) {
  const result = await new File(uri).upload(url, {
    headers,
    signal,
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return new Response(result.body, { status: result.status, headers: result.headers });
}

// fetch reports no upload progress.
async function uploadFromBrowser(url, { uri, headers, signal, onProgress }) {
  const blob = await (await fetch(uri)).blob();
  const request = new XMLHttpRequest();
  request.open("POST", url);
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
  signal.addEventListener("abort", () => request.abort());
  await new Promise((resolve, reject) => {
    request.onload = resolve;
    request.onerror = request.onabort = reject;
    request.send(blob);
  });
  const responseHeaders = [...request.getAllResponseHeaders().matchAll(/^(.+?): (.*)$/gm)].map(
    ([, name, value]) => [name, value],
  );
  return new Response(request.responseText, { status: request.status, headers: responseHeaders });
}

/** NetInfo repeats its state at launch, and each report would cost a request. */
function subscribeToNetInfo(handler) {
  let previousState = null;
  return NetInfo.addEventListener(({ type, isConnected, details }) => {
    const state = JSON.stringify({ type, isConnected, details });
    if (state !== previousState) handler();
    previousState = state;
  });
}

/** The real network. `uploadFile` resolves to a Response, as `fetch` does. */
export function createNetwork(apiUrl) {
  const isBrowser = Platform.OS === "web";
  // NetInfo only prompts a retry. By default it would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: apiUrl + ENDPOINTS.health,
    reachabilityShouldRun: () => false,
  });

  function onNetworkChange(handler) {
    const unsubscribe = subscribeToNetInfo(handler);
    if (!isBrowser) return unsubscribe;

    // In Chromium NetInfo watches only navigator.connection, which can miss these events.
    const controller = new AbortController();
    for (const type of ["online", "offline"])
      window.addEventListener(type, () => handler(), { signal: controller.signal });
    return () => {
      unsubscribe();
      controller.abort();
    };
  }

  return {
    fetch: isBrowser ? fetchFromBrowser : fetchFromPhone,
    uploadFile: isBrowser ? uploadFromBrowser : uploadFromPhone,
    openSocket: (url) => new WebSocket(url),
    onNetworkChange,
  };
}
