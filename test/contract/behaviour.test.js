import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MAX_PHOTO_BYTES } from "@chalkpost/rules/photos.js";
import { createClient, START_TIME } from "../standIns/classroom.js";
import { buildMessageFrame } from "../support/apiRequests.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../support/responseAssertions.js";
import { connectSocket, describeOnBothBackends } from "./backends.js";

function assertErrorMessage(response, status, message) {
  assertStatus(response, status);
  assert.equal(response.body.error.message, message);
}

describeOnBothBackends((context) => {
  const postAnonymously = (path, body) => createClient(context.backend).request("POST", path, body);
  const putRegister = (statuses, fields) =>
    context.teacher.request("PUT", "/attendance", context.buildRegister(statuses, fields));

  test("answers 401 with the server's time to a request without a token", async () => {
    const response = await createClient(context.backend).request("GET", "/me");
    assertErrorCode(response, 401, "unauthorized");
    assert.equal(Number(response.headers.get("chalkpost-time")), Date.parse(START_TIME));
  });

  test("answers 401 to a wrong password", async () => {
    const wrongCredentials = { ...context.teacher.credentials, password: "not the password" };
    assertErrorMessage(
      await postAnonymously("/auth/login", wrongCredentials),
      401,
      "Wrong e-mail or password",
    );
  });

  test("answers 403 to a parent's staff sign-in", async () => {
    assertErrorCode(
      await postAnonymously("/auth/login", context.guardians[0].credentials),
      403,
      "not_staff",
    );
  });

  test("rotates the refresh token", async () => {
    const { body: tokens } = await postAnonymously("/auth/refresh", context.teacher.tokens);
    assert.equal(tokens.user_id, context.teacher.id);
    assert.notEqual(tokens.refresh_token, context.teacher.tokens.refresh_token);
  });

  test("answers 401 to a refresh after sign-out", async () => {
    await context.teacher.send("POST", "/auth/logout");
    assertStatus(await postAnonymously("/auth/refresh", context.teacher.tokens), 401);
  });

  test("answers 403 outside a person's role and classes", async () => {
    const { admin, teacher, classId, buildBroadcast } = context;
    assertStatus(await teacher.request("GET", "/admin/classes"), 403);
    assertStatus(await teacher.request("POST", "/broadcasts", buildBroadcast()), 403);
    assertErrorMessage(
      await admin.request("GET", `/diary?class_id=${classId}`),
      403,
      "You aren't assigned to this class",
    );
  });

  test("answers 422 to a due date before the entry date", async () => {
    const entry = context.buildEntry({ due_date: "2027-01-10" });
    assertInvalidFields(await context.teacher.request("POST", "/diary", entry), "due_date");
  });

  test("creates one entry per client_id", async () => {
    const fields = { client_id: randomUUID() };
    assert.equal((await context.addEntry(fields)).id, (await context.addEntry(fields)).id);
  });

  test("answers 404 for a deleted entry or activity", async () => {
    for (const path of [
      `/diary/${(await context.addEntry()).id}`,
      `/activities/${(await context.addActivity()).id}`,
    ]) {
      assert.equal((await context.teacher.request("DELETE", path)).status, 204);
      assertErrorCode(await context.teacher.request("GET", path), 404, "not_found");
    }
  });

  test("answers 429 with the next allowed time to a second reminder", async () => {
    const path = `/diary/${(await context.addEntry()).id}/remind`;
    assert.equal((await context.teacher.send("POST", path)).reminded_count, 2);
    const response = await context.teacher.request("POST", path);
    assertErrorMessage(response, 429, "A reminder went out less than 12 hours ago");
    assert.equal(response.body.error.next_allowed_at, "2027-01-11T21:00:00.000Z");
  });

  test("accepts attendance only from 7 days ago to today", async () => {
    const statuses = ["present", "absent"];
    assertStatus(await putRegister(statuses, { date: "2027-01-04" }), 200);
    assertErrorCode(await putRegister(statuses, { date: "2027-01-03" }), 422, "read_only_date");
    assertInvalidFields(await putRegister(statuses, { date: "2027-01-12" }), "date");
  });

  test("answers 422 to a register that omits a student", async () => {
    assertErrorCode(await putRegister(["present"]), 422, "roster_changed");
  });

  test("answers 409 with the current register to a stale base_saved_at", async () => {
    const saved = await putRegister(["present", "absent"]);
    const response = await putRegister(["present", "present"], { base_saved_at: null });
    assertErrorCode(response, 409, "conflict");
    assert.deepEqual(response.body.error.current.totals, saved.body.totals);
  });

  test("answers 413 to an oversized upload", async () => {
    const response = await context.teacher.request(
      "POST",
      "/uploads",
      Buffer.alloc(MAX_PHOTO_BYTES + 1),
    );
    assertErrorMessage(response, 413, "Photo too large");
  });

  test("answers 422 to an upload that is not a photo", async () => {
    const response = await context.teacher.request("POST", "/uploads", Buffer.from("plain text"));
    assertErrorCode(response, 422, "invalid_photo");
  });

  test("answers 422 to an unknown photo key", async () => {
    const entry = context.buildEntry({ photo_keys: [randomUUID()] });
    assertErrorCode(await context.teacher.request("POST", "/diary", entry), 422, "photo_missing");
  });

  test("acknowledges a repeated message.send with the same message", async () => {
    const socket = await connectSocket(context.backend, context.teacher);
    const frame = buildMessageFrame(await context.addThread());
    socket.sendFrame(frame);
    const ack = await socket.takeFrame("message.ack");
    socket.sendFrame(frame);
    assertProperties(ack, {
      client_id: frame.client_id,
      status: "sent",
      seq: 1,
      created_at: START_TIME,
    });
    assert.deepEqual(await socket.takeFrame("message.ack"), ack);
  });

  test("answers message.send in a closed thread with an error frame", async () => {
    const frame = buildMessageFrame(await context.addThread());
    await context.admin.send("PATCH", `/admin/guardians/${context.guardians[0].id}`, {
      restricted: true,
    });
    const socket = await connectSocket(context.backend, context.teacher);
    socket.sendFrame(frame);
    assertProperties(await socket.takeFrame("error"), {
      status: 403,
      code: "thread_closed",
      client_id: frame.client_id,
    });
  });

  test("sends message.new to the recipient", async () => {
    const socket = await connectSocket(context.backend, context.teacher);
    const message = await context.sendParentMessage(await context.addThread(), "Thank you");
    assert.deepEqual((await socket.takeFrame("message.new")).message, message);
  });

  test("sends message.status to the sender", async () => {
    const { backend, teacher, guardians } = context;
    const parentSocket = await connectSocket(backend, guardians[0]);
    const thread = await context.addThread();
    await context.sendParentMessage(thread, "Thank you");

    await teacher.send("POST", `/threads/${thread.id}/mark`, { seq: 1, status: "read" });
    assertProperties(await parentSocket.takeFrame("message.status"), {
      thread_id: thread.id,
      seq: 1,
      status: "read",
    });
  });

  test("sends broadcast.new to the staff in its scope", async () => {
    const socket = await connectSocket(context.backend, context.teacher);
    const { id } = await context.addBroadcast();
    assertProperties((await socket.takeFrame("broadcast.new")).broadcast, {
      id,
      class_id: null,
      title: "Early finish",
    });
  });
});
