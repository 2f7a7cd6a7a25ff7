import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@chalkpost/rules/durations.js";
import { enqueueJob } from "../../../server/jobs/enqueueJob.js";
import { logIn, requestLogin, requestRefresh } from "../../support/accountRequests.js";
import { createBroadcast } from "../../support/apiRequests.js";
import { createTestClassroom, createTestSchool, TEST_PASSWORD } from "../../support/fixtures.js";
import { createHttpClient, openTestSocket } from "../../support/httpClient.js";
import { assertErrorCode, assertStatus } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

async function logInNewAdmin() {
  const { admin } = await createTestSchool(server);
  return logIn(server, admin.email);
}

async function rotateToken(refreshToken) {
  const response = await requestRefresh(server, refreshToken);
  assertStatus(response, 200);
  return response.body.refresh_token;
}

const requestProfile = (token) => createHttpClient(server.url, () => token).get("/me");

describe("tokens", () => {
  test("an access token expires after 15 minutes and a refresh renews it", async () => {
    const session = await logInNewAdmin();
    await server.advanceTime(15 * MINUTE_MS - SECOND_MS);
    assertStatus(await requestProfile(session.access_token), 200);
    await server.advanceTime(SECOND_MS);
    assertStatus(await requestProfile(session.access_token), 401);

    const { body } = await requestRefresh(server, session.refresh_token);
    assertStatus(await requestProfile(body.access_token), 200);
  });

  test("each token serves only its own purpose", async () => {
    const session = await logInNewAdmin();
    const { token: socketToken } = await session.client.create("/auth/socket-token");

    assertStatus(await requestProfile(session.refresh_token), 401);
    assertStatus(await requestProfile(socketToken), 401);
    assertStatus(await requestRefresh(server, session.access_token), 401);
    await assert.rejects(openTestSocket(server.url, session.refresh_token), /401/);
  });

  test("a socket token opens the socket for one minute", async () => {
    const session = await logInNewAdmin();
    const { token } = await session.client.create("/auth/socket-token");
    await assert.doesNotReject(openTestSocket(server.url, token));

    await server.advanceTime(MINUTE_MS);
    await assert.rejects(openTestSocket(server.url, token), /401/);
  });
});

describe("refresh", () => {
  test("the previous token works until its successor is used", async () => {
    const { refresh_token: firstToken } = await logInNewAdmin();
    await rotateToken(firstToken);
    const secondToken = await rotateToken(firstToken);

    assert.notEqual(secondToken, firstToken);
    assertStatus(await requestRefresh(server, secondToken), 200);
  });

  test("concurrent refreshes with one token all get the same successor", async () => {
    const session = await logInNewAdmin();
    const successors = await Promise.all(
      Array.from({ length: 3 }, () => rotateToken(session.refresh_token)),
    );
    assert.equal(new Set(successors).size, 1);
  });

  test("reuse after the successor was used ends the session", async () => {
    const session = await logInNewAdmin();
    const thirdToken = await rotateToken(await rotateToken(session.refresh_token));

    assertStatus(await requestRefresh(server, session.refresh_token), 401);
    assertStatus(await requestRefresh(server, thirdToken), 401);
    assertStatus(await requestProfile(session.access_token), 401);
  });

  test("a session lasts while it is used and ends after 30 idle days", async () => {
    let { refresh_token: refreshToken } = await logInNewAdmin();
    for (const idleDayCount of [29, 29]) {
      await server.advanceTime(idleDayCount * DAY_MS);
      refreshToken = await rotateToken(refreshToken);
    }
    await server.advanceTime(30 * DAY_MS);
    assertStatus(await requestRefresh(server, refreshToken), 401);
  });

  test("a parent's session cannot be renewed after their last guardian row is removed", async () => {
    const { admin, guardians } = await createTestClassroom(server, { studentCount: 1 });
    const session = await logIn(server, guardians[0].email, "/parent/auth/login");
    const refreshToken = await rotateToken(session.refresh_token);

    await admin.client.delete(`/admin/guardians/${guardians[0].id}`);
    assertStatus(await requestRefresh(server, refreshToken), 401);
  });

  test("the cleanup job ends idle sessions and keeps the others", async () => {
    const { admin: idleAdmin } = await createTestSchool(server);
    await server.advanceTime(30 * DAY_MS);
    const { admin: activeAdmin } = await createTestSchool(server);

    await enqueueJob(server.db, "delete_expired_credentials", {});
    await server.runDueJobs();
    assertStatus(await idleAdmin.client.get("/me"), 401);
    assertStatus(await activeAdmin.client.get("/me"), 200);
  });
});

describe("the refresh cookie", () => {
  const getCookie = (response) => response.headers.get("Set-Cookie").split(";")[0];

  async function requestCookieLogin() {
    const { admin } = await createTestSchool(server);
    return server.anonymous.post("/auth/login", {
      email: admin.email,
      password: TEST_PASSWORD,
      use_cookie: true,
    });
  }

  test("keeps the refresh token away from scripts", async () => {
    const { headers, body } = await requestCookieLogin();
    assert.equal(body.refresh_token, undefined);
    assert.match(headers.get("Set-Cookie"), /Path=\/auth; HttpOnly; SameSite=Strict/);
  });

  test("rotates on refresh", async () => {
    const cookie = getCookie(await requestCookieLogin());
    const response = await server.anonymous.post("/auth/refresh", undefined, {
      Cookie: cookie,
      Origin: server.url,
    });

    assertStatus(await requestProfile(response.body.access_token), 200);
    assert.equal(response.body.refresh_token, undefined);
    assert.notEqual(getCookie(response), cookie);
  });

  test("is refused from another origin", async () => {
    const headers = {
      Cookie: getCookie(await requestCookieLogin()),
      Origin: "https://pupils.school.example",
    };
    assertStatus(await server.anonymous.post("/auth/refresh", {}, headers), 403);
  });

  test("is cleared by logout", async () => {
    const session = await logInNewAdmin();
    const { headers } = await session.client.post("/auth/logout");
    assert.match(headers.get("Set-Cookie"), /^chalkpost_refresh=; Max-Age=0/);
  });
});

describe("revocation", () => {
  async function assertSessionEnded(session, socket) {
    assertStatus(await requestProfile(session.access_token), 401);
    await socket.waitForClose();
    assertStatus(await requestRefresh(server, session.refresh_token), 401);
  }

  test("logout ends that session and its socket, and no other", async () => {
    const session = await logInNewAdmin();
    const otherSession = await logIn(server, session.user.email);
    const socket = await session.client.openSocket();
    const otherSocket = await otherSession.client.openSocket();

    assertStatus(await session.client.post("/auth/logout"), 204);
    await assertSessionEnded(session, socket);
    assertStatus(await requestProfile(otherSession.access_token), 200);
    await assert.doesNotReject(otherSocket.flushFrames());
  });

  test("deactivation ends the staff sessions of a user but not their parent sessions", async () => {
    const { school, admin, teacher, students } = await createTestClassroom(server, {
      studentCount: 1,
    });
    const guardian = await school.addGuardian(students[0], "Maya Okafor", { email: teacher.email });
    const session = await logIn(server, teacher.email);
    const socket = await session.client.openSocket();

    assertStatus(await admin.client.delete(`/admin/staff/${teacher.id}`), 204);
    await assertSessionEnded(session, socket);
    assertErrorCode(await requestLogin(server, teacher.email), 403, "not_staff");
    assertStatus(await guardian.client.get("/parent/children"), 200);
  });

  test("removing an assignment applies to the next request and to an open socket", async () => {
    const { school, admin, teacher, schoolClass } = await createTestClassroom(server, {
      studentCount: 0,
    });
    const colleague = await school.addStaff("Tom Reid");
    const assignment = await school.assignTeacher(colleague, schoolClass, "subject");
    const teacherSocket = await teacher.client.openSocket();
    const colleagueSocket = await colleague.client.openSocket();

    await admin.client.delete(`/admin/assignments/${assignment.id}`);
    assertStatus(await colleague.client.get("/diary", { class_id: schoolClass.id }), 403);
    await createBroadcast(teacher, schoolClass);
    await teacherSocket.waitForFrame("broadcast.new");
    await colleagueSocket.flushFrames();
    assert.deepEqual(colleagueSocket.getFrames("broadcast.new"), []);
  });
});
