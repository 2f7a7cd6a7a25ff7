import { PUSH_FRAME_TYPE, PUSH_TOKEN_PATH } from "./protocol.js";

/** The app's PushChannel: the backend issues the token and delivers each push as a socket frame. */
export function createLocalPushChannel({ api, socket }) {
  return {
    register: async () => (await api.post(PUSH_TOKEN_PATH, {})).token,
    onReceive: (handler) => socket.subscribe(PUSH_FRAME_TYPE, (frame) => handler(frame.push)),
  };
}
