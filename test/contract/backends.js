import { beforeEach, describe } from "node:test";
import WebSocket from "ws";
import { createClassroom, START_TIME } from "../standIns/classroom.js";
import { createFakeNetwork, FAKE_API_URL } from "../standIns/fakeNetwork.js";
import { createInMemoryServer } from "../standIns/inMemoryServer.js";
import { createTestSchool, signInUser, TEST_PASSWORD } from "../support/fixtures.js";
import { setUpServerSuite } from "../support/serverSuite.js";
import { waitUntil } from "../support/waitUntil.js";

const realServer = await setUpServerSuite();

export function createInMemoryBackend({ timezone } = {}) {
  const server = createInMemoryServer({ timezone, clock: { now: () => new Date(START_TIME) } });
  return { ...server, apiUrl: FAKE_API_URL, network: createFakeNetwork(server) };
}

export async function createRealBackend({ timezone } = {}) {
  const { admin } = await createTestSchool(realServer, { timezone });
  return {
    admin,
    apiUrl: realServer.url,
    network: { fetch, openSocket: (url) => new WebSocket(url) },
    async issuePassword(userId) {
      await signInUser(realServer, userId, "staff");
      return TEST_PASSWORD;
    },
  };
}

/** Runs `defineCases(context)` per backend. Before each test, `context` gets a new `backend` and classroom. */
export function describeOnBothBackends(defineCases) {
  const factories = { "in-memory server": createInMemoryBackend, "real server": createRealBackend };
  for (const [name, createBackend] of Object.entries(factories)) {
    describe(name, () => {
      const context = {};
      beforeEach(async () => {
        const backend = await createBackend();
        Object.assign(context, { backend }, await createClassroom(backend));
      });
      defineCases(context);
    });
  }
}

/** Opens a socket for `person`. `takeFrame(type)` resolves to the next unread frame of that type. */
export async function connectSocket({ apiUrl, network }, person) {
  const { token } = await person.send("POST", "/auth/socket-token");
  const socket = network.openSocket(`${apiUrl.replace("http", "ws")}/ws?token=${token}`);
  const frames = new Set();
  socket.onmessage = ({ data }) => frames.add(JSON.parse(data));

  async function takeFrame(type) {
    const frame = await waitUntil(() => [...frames].find((candidate) => candidate.type === type));
    frames.delete(frame);
    return frame;
  }

  await takeFrame("ready");
  return { takeFrame, sendFrame: (frame) => socket.send(JSON.stringify(frame)) };
}
