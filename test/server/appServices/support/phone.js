import { setMaxListeners } from "node:events";
import { endSession } from "../../../../server/accounts/sessions.js";
import { createImage } from "../../../support/apiRequests.js";
import { TEST_PASSWORD } from "../../../support/fixtures.js";
import { createServices, observeQuery, queries, registers } from "./appModules.js";
import { createFaultyNetwork } from "./faultyNetwork.js";
import { createDisk, createMemoryDevice } from "./memoryDevice.js";
import { mockTime } from "./mockTime.js";

const PHOTO_BYTES = await createImage().jpeg().toBuffer();
export const PHOTO_URI = `data:image/jpeg;base64,${PHOTO_BYTES.toString("base64")}`;

/** The app's real services, used as the screens use them. Each action resolves once they are idle. */
export function createPhone(server) {
  const disk = createDisk();
  const network = createFaultyNetwork();
  const { waitForIdle } = network;
  let killController = null;

  const phone = {
    disk,
    network,
    waitForIdle,
    services: null,

    get session() {
      return phone.services.sessionManager.store.getState().session;
    },
    isOffline: () => phone.services.connectivity.isOffline(),
    listUnsentItems: () => Object.values(phone.session.outbox.store.getState()),
    listUnsentStates: () => phone.listUnsentItems().map((item) => item.state),
    getQueryData: ({ queryKey }) => phone.session.cache.queryClient.getQueryData(queryKey),
    advanceTime: (durationMs) => mockTime.advance(durationMs, waitForIdle),

    async launch() {
      killController = new AbortController();
      setMaxListeners(Infinity, killController.signal);
      phone.services = createServices({
        apiUrl: server.url,
        device: createMemoryDevice(phone.disk, killController.signal),
        network: network.createAppInterface(killController.signal),
        createPushChannel: phone.createPushChannel,
      });
      await phone.services.start();
      await waitForIdle();
    },

    /** Cuts the app off from disk and network at once, so work under way is never completed. */
    async kill() {
      killController.abort();
      await phone.services.stop();
      await waitForIdle();
    },

    restart: () => phone.kill().then(phone.launch),

    signIn: ({ email }) =>
      phone.services.sessionManager.signIn({ email, password: TEST_PASSWORD }).then(waitForIdle),

    signOut: () => phone.services.sessionManager.signOut().then(waitForIdle),

    /** Ends this phone's sign-in on the server, as a password reset would. */
    async revokeSignIn() {
      const [refreshToken] = phone.disk.secrets.values();
      const { sid } = server.instance.context.tokens.verifyToken(refreshToken, ["refresh"]);
      await endSession(server.db, sid);
    },

    goOffline(handleRequest) {
      network.disconnect(handleRequest);
      return waitForIdle();
    },

    goOnline() {
      network.restore();
      return waitForIdle();
    },

    setActive(isActive) {
      phone.services.device.appState.setState({ isActive });
      return waitForIdle();
    },

    /** Uses `query` as a mounted screen does. Resolves to a function that unmounts it. */
    async mountQuery(query) {
      const unmount = observeQuery(phone.session.cache.queryClient, query);
      await waitForIdle();
      return unmount;
    },

    /** What a screen that is opened now shows for `query`. */
    async loadQuery(query) {
      const unmount = await phone.mountQuery(query);
      unmount();
      return phone.getQueryData(query);
    },

    async sendMessage(guardian, text, { hasPhoto = false } = {}) {
      const { photos, sendMessage } = phone.session;
      await sendMessage({
        guardianId: guardian.id,
        title: `Message to ${guardian.name}`,
        text,
        photos: hasPhoto ? [await photos.addPhoto(PHOTO_URI)] : [],
      });
      await waitForIdle();
    },

    async loadRegister(registerKey) {
      const register = await phone.loadQuery(queries.getRegisterQuery(registerKey));
      const roster = phone.getQueryData(queries.getRosterQuery(registerKey.class_id));
      return register ?? registers.buildBlankRegister(roster, registerKey.date);
    },

    /** Opens the register, taps `marks` (`{ student_id, status, note? }`) and saves. */
    async saveRegister(registerKey, marks) {
      const register = await phone.loadRegister(registerKey);
      const edits = Object.fromEntries(marks.map(({ student_id, ...edit }) => [student_id, edit]));
      await phone.session.saveRegister({ registerKey, register, edits, title: "Attendance" });
      await waitForIdle();
    },

    retryItem: (item) => phone.session.outbox.retry(item.id).then(waitForIdle),
  };
  return phone;
}
