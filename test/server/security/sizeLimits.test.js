import assert from "node:assert/strict";
import { once } from "node:events";
import { Readable } from "node:stream";
import { after, describe, test } from "node:test";
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  MAX_UNPACKED_BYTES,
  IMPORT_LIMIT_MESSAGES,
} from "@chalkpost/rules/imports.js";
import { MAX_PHOTO_BYTES } from "@chalkpost/rules/photos.js";
import {
  buildMessageFrame,
  buildRegisterKey,
  createImage,
  createThread,
} from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import { assertErrorCode, assertStatus } from "../../support/responseAssertions.js";
import { waitUntil } from "../../support/waitUntil.js";
import { toZip } from "../imports/files.js";
import { buildUpload } from "../imports/requests.js";
import { assertPeakMemory, startObservedProcess } from "./support/observedProcess.js";
import { countStatuses } from "./support/concurrency.js";
import { openRequest, readResponse } from "./support/sendRequest.js";
import { setUpSecuritySuite } from "./support/suite.js";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MULTIPART_TYPE = "multipart/form-data; boundary=x";
const UNFINISHED_BODY =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nName';

const server = await setUpSecuritySuite();
const { admin, teacher, schoolClass, guardians } = await createTestClassroom(server);
const serverProcess = await startObservedProcess(server);
const teacherClient = serverProcess.createClient(teacher);

/** Sends only the headers of a POST. Without `byteCount` its body is chunked. */
function startPost(person, path, contentType, byteCount) {
  const headers = byteCount && { "Content-Length": byteCount };
  const request = openRequest(serverProcess.url, person, {
    method: "POST",
    path,
    contentType,
    headers,
  });
  request.flushHeaders();
  return request;
}

/** Starts `count` uploads of 10 MB, and waits until all but `heldCount` are answered without their bodies. */
async function holdUploads(person, path, { count, heldCount }) {
  const requests = Array.from({ length: count }, () =>
    startPost(person, path, MULTIPART_TYPE, MAX_PHOTO_BYTES),
  );
  const refusalStatuses = [];
  for (const request of requests) {
    request.once("response", ({ statusCode }) => {
      if (request.writableEnded) return;
      refusalStatuses.push(statusCode);
      request.destroy();
    });
  }
  await waitUntil(() => refusalStatuses.length === count - heldCount);
  return { refusalStatuses, heldRequests: requests.filter((request) => !request.destroyed) };
}

describe("a process with a capped heap", () => {
  after(serverProcess.stop);

  test("refuses headers over 16 kB", async () => {
    assertStatus(await teacherClient.get("/me", { padding: "x".repeat(16 * KILOBYTE) }), 431);
  });

  for (const [path, contentType] of [
    ["/auth/login", "application/json"],
    ["/auth/login", "text/plain"],
    ["/family/secret", "application/x-www-form-urlencoded"],
    ["/family/secret/mail", "multipart/form-data"],
  ]) {
    test(`refuses over 256 kB of ${contentType} at ${path} before it is sent`, async () => {
      const request = startPost({}, path, contentType, 256 * KILOBYTE + 1);
      assert.equal((await readResponse(request)).status, 413);
    });
  }

  test("refuses a body of undeclared length once it passes 256 kB", async () => {
    const request = startPost({}, "/auth/login", "application/json");
    request.write(Buffer.alloc(256 * KILOBYTE + 1, " "));
    assert.equal((await readResponse(request)).status, 413);
  });

  for (const path of ["/uploads", "/admin/imports"]) {
    test(`refuses an unauthenticated upload at ${path} before it is sent`, async () => {
      const request = startPost({}, path, MULTIPART_TYPE, MEGABYTE);
      const { status } = await readResponse(request);
      request.destroy();
      assert.equal(status, 401);
    });
  }

  test("refuses 20 concurrent registers of 80,000 invalid marks each", async () => {
    const register = { ...buildRegisterKey(schoolClass), marks: Array(80000).fill({}) };
    assert.deepEqual(await countStatuses(20, () => teacherClient.put("/attendance", register)), {
      422: 20,
    });
  });

  test("refuses import options with a million invalid items", async () => {
    const upload = buildUpload("Name", { leavers: Array(1000000).fill(0) });
    assertStatus(await serverProcess.createClient(admin).post("/admin/imports", upload), 422);
  });

  test("closes a socket on a frame over 32 kB", async () => {
    const { socket } = await teacherClient.openSocket();
    socket.send(Buffer.alloc(32 * KILOBYTE + 1));
    assert.equal((await once(socket, "close"))[0], 1009);
  });

  test("disconnects a client that leaves 16 MB of messages unread", async () => {
    const thread = await createThread(teacher, guardians[2]);
    const sender = await teacherClient.openSocket();
    const recipient = await serverProcess.createClient(guardians[2]).openSocket();
    recipient.socket.pause();

    for (let sentCount = 1; sentCount <= 2000; sentCount += 1) {
      sender.send(buildMessageFrame(thread, { text: "😀".repeat(2000) }));
      if (sentCount % 100 === 0)
        await waitUntil(() => sender.getFrames("message.new").length === sentCount);
    }
    recipient.socket.resume();

    await recipient.waitForClose();
    assert.ok(recipient.getFrames("message.new").length < 2000);
  });

  test("refuses a photo of 600 MB without keeping it", async () => {
    const request = startPost(teacher, "/uploads", "image/jpeg");
    Readable.from(Array(600).fill(Buffer.alloc(MEGABYTE))).pipe(request);
    assert.equal((await readResponse(request)).status, 413);
  });

  test("refuses a small file of over 50 megapixels", async () => {
    const png = await createImage({ width: 7100, height: 7100 })
      .png({ compressionLevel: 1 })
      .toBuffer();
    assertErrorCode(await teacherClient.post("/uploads", png), 422, "invalid_photo");
  });

  test("reads 20 of one account's 100 concurrent photos of 10 MB", async () => {
    const { refusalStatuses, heldRequests } = await holdUploads(guardians[0], "/uploads", {
      count: 100,
      heldCount: 20,
    });
    const bytes = Buffer.alloc(MAX_PHOTO_BYTES);
    const statuses = await countStatuses(20, (index) =>
      readResponse(heldRequests[index].end(bytes)),
    );

    assert.deepEqual(new Set(refusalStatuses), new Set([429]));
    assert.deepEqual(statuses, { 422: 20 });
  });

  for (const [path, heldCount] of [
    ["/uploads", 20],
    ["/admin/imports", 8],
  ]) {
    test(`reads files at ${path} again once ${heldCount} stalled uploads are aborted`, async () => {
      const { heldRequests } = await holdUploads(admin, path, { count: heldCount + 1, heldCount });
      for (const request of heldRequests) request.write(UNFINISHED_BODY, () => request.destroy());

      const response = await waitUntil(async () => {
        const attempt = await serverProcess.createClient(admin).post(path);
        return attempt.status !== 429 && attempt;
      });
      assertStatus(response, 422);
    });
  }

  for (const [limitName, createFile] of Object.entries({
    bytes: () => Buffer.alloc(MAX_IMPORT_BYTES + 1, "a"),
    unpackedBytes: () => toZip({ "users.csv": new Uint8Array(MAX_UNPACKED_BYTES + 1) }),
    rows: () => `Student name,Class\n${"Noor Aziz,5B\n".repeat(MAX_IMPORT_ROWS + 100)}`,
  })) {
    test(`refuses an import over its limit of ${limitName}`, async () => {
      const { body } = await serverProcess
        .createClient(admin)
        .post("/admin/imports", buildUpload(createFile()));
      assert.equal(body.error.message, IMPORT_LIMIT_MESSAGES[limitName]);
    });
  }

  test("stays under 600 MB throughout", (testContext) =>
    assertPeakMemory(testContext, serverProcess, 600));
});
