import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MINUTE_MS } from "@chalkpost/rules/durations.js";
import { logIn, requestLogin } from "../../support/accountRequests.js";
import {
  createTestClassroom,
  createTestSchool,
  generateEmail,
  TEST_PASSWORD,
} from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();
const createClassroom = () => createTestClassroom(server, { studentCount: 1 });

describe("staff login", () => {
  test("returns the user, school id, admin flag and a working access token", async () => {
    const school = await createTestSchool(server);
    const session = await logIn(server, school.admin.email);

    assertProperties(session, { school_id: school.id, is_admin: true });
    assert.deepEqual(session.user, {
      id: school.admin.id,
      school_id: school.id,
      email: school.admin.email,
      display_name: "Ada Lindqvist",
      is_admin: true,
    });
    assert.equal((await session.client.read("/me")).school.name, "Oakfield Primary");
  });

  test("ignores the case of the address and spaces around it", async () => {
    const { admin } = await createTestSchool(server);
    assertStatus(await requestLogin(server, `  ${admin.email.toUpperCase()} `), 200);
  });

  test("answers a wrong password and an unknown address with the same 401", async () => {
    const { admin } = await createTestSchool(server);
    const wrongPassword = await requestLogin(server, admin.email, "not the password");
    const unknownAddress = await requestLogin(server, generateEmail());

    assertStatus(wrongPassword, 401);
    assert.deepEqual(unknownAddress.body, wrongPassword.body);
  });

  test("says that an account is not staff only after the right password", async () => {
    const { guardians } = await createClassroom();
    assertStatus(await requestLogin(server, guardians[0].email, "not the password"), 401);

    const response = await requestLogin(server, guardians[0].email);
    assertStatus(response, 403);
    assert.equal(response.body.error.message, "This account is not a staff account");
  });

  test("refuses an invited teacher who has no password yet", async () => {
    const { admin } = await createTestSchool(server);
    const { email } = await admin.client.create("/admin/staff", {
      display_name: "Tom Reid",
      email: generateEmail(),
    });
    assertStatus(await requestLogin(server, email), 401);
  });
});

describe("the login rate limit", () => {
  async function exhaustAttempts(email) {
    for (let attempt = 0; attempt < 10; attempt += 1)
      assertStatus(await requestLogin(server, email, "not the password"), 401);
  }

  test("blocks an account for 15 minutes after 10 wrong passwords", async () => {
    const { admin } = await createTestSchool(server);
    await exhaustAttempts(admin.email);

    const response = await requestLogin(server, admin.email);
    assertStatus(response, 429);
    assert.equal(response.headers.get("Retry-After"), "900");
    await server.advanceTime(15 * MINUTE_MS);
    assertStatus(await requestLogin(server, admin.email), 200);
  });

  test("does not block a colleague at the same IP address", async () => {
    const { admin, teacher } = await createClassroom();
    await exhaustAttempts(admin.email);
    assertStatus(await requestLogin(server, teacher.email), 200);
  });
});

describe("roles", () => {
  test("the parent login refuses a user with no child", async () => {
    const { admin } = await createTestSchool(server);
    const response = await server.anonymous.post("/parent/auth/login", {
      email: admin.email,
      password: TEST_PASSWORD,
    });
    assertErrorCode(response, 403, "not_parent");
  });

  test("a user who is both staff and parent gets one role per token", async () => {
    const { school, teacher, students } = await createClassroom();
    await school.addGuardian(students[0], "Maya Okafor", { email: teacher.email });
    const staffSession = await logIn(server, teacher.email);
    const parentSession = await logIn(server, teacher.email, "/parent/auth/login");

    assertStatus(await staffSession.client.get("/me/classes"), 200);
    assertStatus(await staffSession.client.get("/parent/children"), 403);
    assertStatus(await parentSession.client.get("/parent/children"), 200);
    assertStatus(await parentSession.client.get("/me/classes"), 403);
  });
});
