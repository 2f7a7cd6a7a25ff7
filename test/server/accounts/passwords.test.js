import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@chalkpost/rules/durations.js";
import { sql } from "../../../server/database/sql.js";
import { extractPasswordCode, logIn, requestLogin } from "../../support/accountRequests.js";
import {
  createTestClassroom,
  createTestSchool,
  generateEmail,
  TEST_PASSWORD,
} from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();
const NEW_PASSWORD = "walnut harbour violin";

async function readLatestCode(email) {
  await server.runDueJobs();
  return extractPasswordCode(server.getMailsTo(email).at(-1));
}

async function requestResetCode(email) {
  await server.anonymous.create("/auth/forgot", { email });
  return readLatestCode(email);
}

function requestReset(code, password = NEW_PASSWORD) {
  return server.anonymous.post("/auth/reset", { code, password });
}

describe("forgot password", () => {
  test("answers alike for known and unknown addresses, and mails only the known one", async () => {
    const { admin } = await createTestSchool(server);
    const unknownEmail = generateEmail();
    for (const email of [admin.email, unknownEmail]) {
      assertProperties(await server.anonymous.post("/auth/forgot", { email }), {
        status: 202,
        body: {},
      });
    }

    await server.runDueJobs();
    assert.equal(server.getMailsTo(admin.email).length, 1);
    assert.equal(server.getMailsTo(unknownEmail).length, 0);
  });

  test("allows five requests an hour for one address", async () => {
    const email = generateEmail();
    for (let attempt = 0; attempt < 5; attempt += 1)
      await server.anonymous.create("/auth/forgot", { email });
    assertStatus(await server.anonymous.post("/auth/forgot", { email }), 429);
  });

  test("gives a guardian a first password", async () => {
    const { admin, students } = await createTestClassroom(server, { studentCount: 1 });
    const email = generateEmail();
    await admin.client.create("/admin/guardians", {
      student_id: students[0].id,
      name: "Omar Haddad",
      relation: "Father",
      email,
    });

    await requestReset(await requestResetCode(email));
    assertStatus(
      await server.anonymous.post("/parent/auth/login", { email, password: NEW_PASSWORD }),
      200,
    );
  });
});

describe("a reset code", () => {
  async function createResetCode() {
    const { admin } = await createTestSchool(server);
    return { admin, code: await requestResetCode(admin.email) };
  }

  test("replaces the password with an argon2id hash", async () => {
    const { admin, code } = await createResetCode();
    assertStatus(await requestReset(code), 204);

    assertStatus(await requestLogin(server, admin.email), 401);
    assertStatus(await requestLogin(server, admin.email, NEW_PASSWORD), 200);
    const user = await server.db.queryRow(
      sql`SELECT password_hash FROM users WHERE id = ${admin.id}`,
    );
    assert.match(user.password_hash, /^\$argon2id\$/);
  });

  test("names its account when checked, and stays usable", async () => {
    const { admin, code } = await createResetCode();
    const account = await server.anonymous.create("/auth/reset/check", { code });

    assert.deepEqual(account, { email: admin.email, is_staff: true });
    assertStatus(await requestReset(code), 204);
  });

  test("names no account once it has expired", async () => {
    const { code } = await createResetCode();
    await server.advanceTime(30 * MINUTE_MS);
    const response = await server.anonymous.post("/auth/reset/check", { code });
    assertErrorCode(response, 422, "invalid_code");
  });

  test("ends the user's sessions and sockets", async () => {
    const { admin, code } = await createResetCode();
    const socket = await admin.client.openSocket();

    await requestReset(code);
    assertStatus(await admin.client.get("/me"), 401);
    await socket.waitForClose();
  });

  test("works once, even when it is sent twice concurrently", async () => {
    const { code } = await createResetCode();
    const responses = await Promise.all([requestReset(code), requestReset(code)]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 422]);
  });

  test("invalidates the user's other codes when it is used", async () => {
    const { admin, code } = await createResetCode();
    await requestReset(await requestResetCode(admin.email));
    assertInvalidFields(await requestReset(code), "code");
  });

  test("expires after 30 minutes", async () => {
    const { code } = await createResetCode();
    await server.advanceTime(30 * MINUTE_MS);
    assertErrorCode(await requestReset(code), 422, "invalid_code");
  });

  test("is stored as a hash", async () => {
    const { admin, code } = await createResetCode();
    const rows = await server.db.queryRows(sql`
      SELECT user_id FROM password_codes WHERE code_hash = sha256(convert_to(${code}, 'UTF8'))`);
    assert.deepEqual(rows, [{ user_id: admin.id }]);
  });

  test("stays valid after a short, long or common password is refused", async () => {
    const { code } = await createResetCode();
    for (const password of [
      "nine char",
      NEW_PASSWORD.padEnd(129, "x"),
      "Basketball",
      "abababababab",
    ]) {
      assertInvalidFields(await requestReset(code, password), "password");
    }
    assertStatus(await requestReset(code, "ten charss"), 204);
  });

  test("sets a password that matches in either Unicode normalisation form", async () => {
    const { admin, code } = await createResetCode();
    const password = "café près du port";
    await requestReset(code, password.normalize("NFC"));
    assertStatus(await requestLogin(server, admin.email, password.normalize("NFD")), 200);
  });
});

describe("an invitation", () => {
  async function inviteTeacher(displayName = "Tom Reid") {
    const { admin } = await createTestSchool(server);
    const teacher = await admin.client.create("/admin/staff", {
      display_name: displayName,
      email: generateEmail(),
    });
    return { admin, teacher };
  }

  test("lets the teacher choose a password within 7 days", async () => {
    const { teacher } = await inviteTeacher();
    const code = await readLatestCode(teacher.email);
    await server.advanceTime(7 * DAY_MS - MINUTE_MS);

    await requestReset(code);
    const { body } = await requestLogin(server, teacher.email, NEW_PASSWORD);
    assertProperties(body, { school_id: teacher.school_id, is_admin: false });
  });

  test("expires after 7 days and can be sent again", async () => {
    const { admin, teacher } = await inviteTeacher();
    const code = await readLatestCode(teacher.email);
    await server.advanceTime(7 * DAY_MS);
    assertInvalidFields(await requestReset(code), "code");

    await admin.client.create(`/admin/staff/${teacher.id}/invite`);
    assertStatus(await requestReset(await readLatestCode(teacher.email)), 204);
  });

  test("is not mailed to a teacher who was deactivated first", async () => {
    const { admin, teacher } = await inviteTeacher();
    await admin.client.delete(`/admin/staff/${teacher.id}`);
    await server.runDueJobs();
    assert.deepEqual(server.getMailsTo(teacher.email), []);
  });

  test("escapes markup in the teacher's name", async () => {
    const { teacher } = await inviteTeacher("<b>Tom</b>");
    await server.runDueJobs();
    assert.match(server.getMailsTo(teacher.email)[0].html, /Welcome, &lt;b&gt;Tom&lt;\/b&gt;/);
  });
});

describe("changing the password", () => {
  test("requires the current password", async () => {
    const { admin } = await createTestSchool(server);
    const response = await admin.client.post("/auth/password", {
      current_password: "not the password",
      password: NEW_PASSWORD,
    });
    assertInvalidFields(response, "current_password");
  });

  test("keeps this session and ends the others", async () => {
    const { admin } = await createTestSchool(server);
    const otherSession = await logIn(server, admin.email);
    await admin.client.create("/auth/password", {
      current_password: TEST_PASSWORD,
      password: NEW_PASSWORD,
    });

    assertStatus(await admin.client.get("/me"), 200);
    assertStatus(await otherSession.client.get("/me"), 401);
    assertStatus(await requestLogin(server, admin.email, NEW_PASSWORD), 200);
  });
});
