import assert from "node:assert/strict";
import { test } from "node:test";
import { createLocalPushChannel } from "../../../dev/push/createLocalPushChannel.js";
import { createLocalPushParts } from "../../../dev/push/createLocalPushParts.js";
import { createTestSchool, signInUser } from "../../support/fixtures.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await setUpServerSuite(createLocalPushParts());

async function registerDevice(client) {
  const { socket } = await client.openSocket();
  const subscribe = (type, handler) =>
    socket.on("message", (data) => {
      const frame = JSON.parse(data);
      if (frame.type === type) handler(frame);
    });
  const channel = createLocalPushChannel({ api: { post: client.create }, socket: { subscribe } });
  const titles = [];
  channel.onReceive((push) => titles.push(push.title));
  const token = await channel.register();
  await client.requestBody("PUT", "/me/push-token", { token });
  return { token, titles };
}

test("a school broadcast reaches a teacher through the local channel", async () => {
  const school = await createTestSchool(server);
  const device = await registerDevice((await school.addStaff("Maya Okafor")).client);

  await school.admin.client.create("/broadcasts", {
    class_id: null,
    title: "Snow day",
    body: "School is closed.",
  });
  await server.runDueJobs();

  await waitUntil(() => device.titles.length > 0);
  assert.deepEqual(device.titles, ["Snow day"]);
});

test("a push reaches only the session that registered its token", async () => {
  const { admin } = await createTestSchool(server);
  const phone = await registerDevice(admin.client);
  const tablet = await registerDevice(await signInUser(server, admin.id, "staff"));

  await server.parts.pushChannel.send(phone.token, { title: "For the phone" });
  await server.parts.pushChannel.send(tablet.token, { title: "For the tablet" });

  await waitUntil(() => tablet.titles.length > 0);
  assert.deepEqual(tablet.titles, ["For the tablet"]);
});
