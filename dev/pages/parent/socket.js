const RECONNECT_DELAY_MS = 2000;

/** A socket that reconnects until it is closed. Subscribers catch up on each `ready` frame. */
export function openParentSocket(api) {
  const frameEvents = new EventTarget();
  let webSocket = null;
  let isClosed = false;

  async function connectSocket() {
    if (isClosed) return;
    const response = await api.post("/auth/socket-token").catch(() => null);
    if (isClosed) return;
    if (!response) return scheduleReconnect();

    webSocket = new WebSocket(`ws://${window.location.host}/ws?token=${response.token}`);
    webSocket.onclose = scheduleReconnect;
    webSocket.onmessage = ({ data }) => {
      const frame = JSON.parse(data);
      frameEvents.dispatchEvent(new CustomEvent(frame.type, { detail: frame }));
    };
  }

  function scheduleReconnect() {
    setTimeout(connectSocket, RECONNECT_DELAY_MS);
  }

  connectSocket();
  return {
    subscribe(frameType, handler) {
      const listener = (event) => handler(event.detail);
      frameEvents.addEventListener(frameType, listener);
      return () => frameEvents.removeEventListener(frameType, listener);
    },
    /** Drops `frame` while disconnected. */
    send(frame) {
      if (webSocket?.readyState === WebSocket.OPEN) webSocket.send(JSON.stringify(frame));
    },
    close() {
      isClosed = true;
      webSocket?.close();
    },
  };
}
