import { render, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { createElement } from "react";
import { createApp } from "@/app/createApp";
import { createClassroom } from "../../standIns/classroom.js";
import { createFakeNetwork, FAKE_API_URL } from "../../standIns/fakeNetwork.js";
import { createInMemoryServer } from "../../standIns/inMemoryServer.js";
import { fillFields, flushUpdates, press, runAndFlush } from "./actions.js";
import { setAppState } from "./device.js";

export const UNREACHABLE_MESSAGE = "Can't reach Chalkpost. Check your connection and try again.";
export const DISK_FULL_MESSAGE =
  "This couldn't be saved on your device. Free some storage and try again.";

/** An in-memory school with one classroom, and a phone on which the app is not yet running. */
export async function createTestApp({ timezone, createPushChannel } = {}) {
  const server = createInMemoryServer({ timezone });
  const network = createFakeNetwork(server, { readFile: (uri) => new File(uri).bytes() });
  // The classroom's clients stand for other devices, so the phone's faults do not affect them.
  const classroom = await createClassroom({
    ...server,
    apiUrl: FAKE_API_URL,
    network: createFakeNetwork(server),
  });

  const getPhoneSession = () => server.db.sessions.list().at(-1);

  function launch() {
    render(createElement(createApp({ apiUrl: FAKE_API_URL, network, createPushChannel })));
    return flushUpdates();
  }

  function terminate() {
    screen.unmount();
    return flushUpdates();
  }

  async function signIn({ credentials } = classroom.teacher) {
    await fillFields({ "E-mail": credentials.email, Password: credentials.password });
    await press("Sign in");
  }

  return {
    ...classroom,
    db: server.db,
    network,
    launch,
    terminate,
    signIn,
    launchAndSignIn: (person) => launch().then(() => signIn(person)),
    restart: () => terminate().then(launch),
    setOnline: (isOnline) => runAndFlush(() => network.setOnline(isOnline)),
    getPhoneSession,
    async expireSignIn() {
      await setAppState("background");
      server.db.sessions.remove(getPhoneSession());
      await setAppState("active");
    },
    /** Kills the app, and launches it again at `instant` without a network. */
    async restartOfflineAt(instant) {
      await terminate();
      network.setOnline(false);
      jest.setSystemTime(new Date(instant));
      await launch();
    },
  };
}

/** A test app with the class teacher signed in, after pressing `controlNames` from Home. */
export async function startTeacherApp(...controlNames) {
  const app = await createTestApp();
  await app.launchAndSignIn();
  await press(...controlNames);
  return app;
}

/** A test app with the admin signed in, in which each route of `bodiesByRouteName` has that fixed response. */
export async function startAdminApp(bodiesByRouteName) {
  const app = await createTestApp();
  for (const [routeName, body] of Object.entries(bodiesByRouteName))
    app.network.setResponse(routeName, body);
  await app.launchAndSignIn(app.admin);
  return app;
}

export function openFirstChat() {
  return press("Chat", "New chat", "Amir Haddad", "Farah Haddad");
}

export async function sendFirstMessage(text) {
  await openFirstChat();
  await fillFields({ Message: text });
  await press("Send");
}
