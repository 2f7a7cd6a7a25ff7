import { afterEach, beforeEach } from "node:test";
import { sql } from "../../../../server/database/sql.js";
import { buildRegisterKey } from "../../../support/apiRequests.js";
import { createTestChat } from "../../../support/chatFixtures.js";
import { setUpServerSuite } from "../../../support/serverSuite.js";
import { TEST_START_TIME, TEST_TODAY } from "../../../support/testServer.js";
import { registers } from "./appModules.js";
import { mockTime } from "./mockTime.js";
import { createPhone } from "./phone.js";

/** One real server for a test file, on the same mocked clock as its phones. */
export async function setUpPhoneSuite() {
  const server = await setUpServerSuite({ clock: mockTime });
  const phones = [];
  beforeEach(() => mockTime.reset(TEST_START_TIME));
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.kill())));

  /** `overrides` may give the phone a `createPushChannel`, or another phone's `disk`. */
  async function launchPhone(overrides) {
    const phone = Object.assign(createPhone(server), overrides);
    phones.push(phone);
    await phone.launch();
    return phone;
  }

  /** createTestChat, with the teacher signed in on `phone`. `registerKey` is today's day register. */
  async function createSignedInTeacher(phoneOverrides) {
    const chat = await createTestChat(server);
    const { teacher, schoolClass } = chat;
    const phone = await launchPhone(phoneOverrides);
    await phone.signIn(teacher);
    const readRegister = (options) =>
      teacher.client.read("/attendance", buildRegisterKey(schoolClass, options));

    return {
      ...chat,
      phone,
      registerKey: registers.createRegisterKey(schoolClass.id, TEST_TODAY, null),
      readRegister,
      readStatuses: async (options) =>
        (await readRegister(options)).marks.map(({ status }) => status),
      countRevisions: () =>
        server.db.execute(sql`
          SELECT FROM attendance_revisions JOIN attendance_sessions session ON session.id = session_id
          WHERE class_id = ${schoolClass.id}`),
    };
  }

  return { server, launchPhone, createSignedInTeacher };
}
