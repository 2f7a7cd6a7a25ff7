import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { FEATURES } from "../../../server/features.js";
import {
  createBroadcast,
  createEntry,
  sendParentMessage,
  sendStaffMessage,
} from "../../support/apiRequests.js";
import { createTestSchool } from "../../support/fixtures.js";
import { waitUntil } from "../../support/waitUntil.js";
import { listAllowedNames, readAccessTable } from "./support/accessTable.js";
import { startChangeLog } from "./support/changeLog.js";
import { getUpgradeStatus, sendFrameData } from "./support/frames.js";
import { buildFrame } from "./support/requests.js";
import { createFullSchool, getPeople } from "./support/school.js";
import { setUpSecuritySuite } from "./support/suite.js";

const FRAME_TABLE = readAccessTable("Frames");
const EVENT_TABLE = readAccessTable("Events");

const server = await setUpSecuritySuite();
const { admin: otherAdmin } = await createTestSchool(server);
const earlySockets = new Map();
const school = await createFullSchool(server, "Oakfield", async (signedInSchool) => {
  for (const [personName, { client }] of Object.entries(getPeople(signedInSchool, otherAdmin))) {
    if (client) earlySockets.set(personName, await client.openSocket());
  }
});
const changeLog = await startChangeLog(server.db);
const { admin, classTeacher, parent, schoolClass, message } = school;

// A trigger is `{ event, cause(), matches(frame) }`, where `event` names the server's handler.

function defineMessageTrigger(sendMessage, sender, { thread_id: id }) {
  const text = `From ${sender.id}`;
  return {
    event: "messages.stored",
    cause: () => sendMessage(sender, { id }, { text }),
    matches: (frame) => frame.message.text === text,
  };
}

function defineReadTrigger(reader, threadsPath, messages) {
  return {
    event: "messages.marked",
    async cause() {
      for (const { thread_id: id, seq } of messages)
        await reader.client.create(`${threadsPath}/${id}/mark`, { seq, status: "read" });
    },
    matches: (frame) => frame.status === "read",
  };
}

function defineBroadcastTrigger(sender, recipientClass) {
  const title = `From ${sender.id}`;
  return {
    event: "broadcast.sent",
    cause: () => createBroadcast(sender, recipientClass, { title }),
    matches: (frame) => frame.broadcast.title === title,
  };
}

function defineChangeTrigger(topic, cause) {
  return { event: "data.changed", cause, matches: (frame) => frame.topics.includes(topic) };
}

const TRIGGERS = {
  "message.new from the class teacher": defineMessageTrigger(
    sendStaffMessage,
    classTeacher,
    message,
  ),
  "message.new from the parent": defineMessageTrigger(sendParentMessage, parent, message),
  "message.new from a classmate's parent": defineMessageTrigger(
    sendParentMessage,
    school.classmateParent,
    school.classmateMessage,
  ),
  "message.status when the parent reads each chat": defineReadTrigger(parent, "/parent/threads", [
    school.substituteMessage,
    message,
  ]),
  "message.status when the class teacher reads each chat": defineReadTrigger(
    classTeacher,
    "/threads",
    [school.restrictedMessage, message],
  ),
  "broadcast.new to 5B": defineBroadcastTrigger(classTeacher, schoolClass),
  "broadcast.new to the school": defineBroadcastTrigger(admin, null),
  "data.changed by an entry for 5B": defineChangeTrigger("diary", () =>
    createEntry(classTeacher, schoolClass),
  ),
  "data.changed by the class teacher's settings": defineChangeTrigger("profile", () =>
    classTeacher.client.patch("/me/notifications", { notify_chat: false }),
  ),
  "data.changed by a roster change": defineChangeTrigger("roster", () =>
    school.builder.addClass("3A"),
  ),
};

test("the table has a row for every frame, and for no other", () => {
  const types = Object.keys(FRAME_TABLE).map((label) => label.split(" ")[0]);
  assert.deepEqual(new Set(types), new Set(Object.keys(server.instance.frames)));
});

test("the table has a row for every event except access.changed, which only closes sockets", () => {
  const testedEvents = Object.keys(EVENT_TABLE).map((label) => TRIGGERS[label].event);
  const events = FEATURES.flatMap((feature) => Object.keys(feature.events ?? {}));
  assert.deepEqual(new Set([...testedEvents, "access.changed"]), new Set(events));
});

describe("an event reaches only the people in its row", () => {
  for (const [label, row] of Object.entries(EVENT_TABLE)) {
    test(label, async (testContext) => {
      testContext.after(changeLog.restoreSnapshot);
      const [type] = label.split(" ");
      const { cause, matches } = TRIGGERS[label];
      const sockets = [...earlySockets.values()];
      const earlierFrames = new Set(sockets.flatMap(({ getFrames }) => getFrames(type)));
      const hasReceived = (personName) =>
        earlySockets
          .get(personName)
          .getFrames(type)
          .some((frame) => !earlierFrames.has(frame) && matches(frame));

      await cause();
      await waitUntil(() => listAllowedNames(row).every(hasReceived));
      for (const { socket, flushFrames } of sockets) {
        if (socket.readyState === socket.OPEN) await flushFrames();
      }

      assert.deepEqual([...earlySockets.keys()].filter(hasReceived), listAllowedNames(row));
    });
  }
});

describe("each person's frame gets the table's answer, and a refused one changes nothing", () => {
  async function tryFrame(socket, frame) {
    const refusal = await sendFrameData(server, socket, JSON.stringify(frame));
    socket.close();
    if (refusal) assert.deepEqual(await changeLog.takeChangedTables(), []);
    else await changeLog.restoreSnapshot();
    return refusal?.status ?? "yes";
  }

  for (const [label, expectedAnswers] of Object.entries(FRAME_TABLE)) {
    test(label, async () => {
      const answers = {};
      for (const [personName, { client = server.anonymous }] of Object.entries(
        getPeople(school, otherAdmin),
      )) {
        answers[personName] = await client
          .openSocket()
          .then((socket) => tryFrame(socket, buildFrame(label, school)), getUpgradeStatus);
      }
      assert.deepEqual(answers, expectedAnswers);
    });
  }
});
