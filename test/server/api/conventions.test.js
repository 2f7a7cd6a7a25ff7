import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createLogger } from "../../../server/logger.js";
import { logIn } from "../../support/accountRequests.js";
import { buildEntry, createEntry } from "../../support/apiRequests.js";
import { createTestClassroom } from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME } from "../../support/testServer.js";

const APP_ORIGIN = "https://app.school.example";
const logLines = [];

function registerFailingRoute(app) {
  app.get("/failure", { access: "public", schema: { hide: true } }, async () => {
    throw new Error("secret detail");
  });
}

const server = await setUpServerSuite({
  settings: { appUrl: APP_ORIGIN },
  logger: createLogger({ write: (line) => logLines.push(line) }),
  extraFeatures: [{ routes: [registerFailingRoute] }],
});
const { admin, teacher, schoolClass } = await createTestClassroom(server, { studentCount: 0 });

const requestEntry = (fields) => teacher.client.post("/diary", buildEntry(schoolClass, fields));

describe("request bodies", () => {
  const postText = (text, contentType) =>
    teacher.client.post("/diary", Buffer.from(text), { "Content-Type": contentType });

  for (const contentType of [
    "application/json",
    "application/json; charset=utf-8",
    "application/x-www-form-urlencoded",
  ]) {
    test(`an empty body with Content-Type ${contentType} counts as none`, async () => {
      const headers = { "Content-Type": contentType };
      const entry = await createEntry(teacher, schoolClass);
      const { client } = await logIn(server, teacher.email);

      assertStatus(await client.request("DELETE", `/diary/${entry.id}`, undefined, headers), 204);
      assertStatus(await client.post("/auth/logout", undefined, headers), 204);
    });
  }

  test("a missing body names the required fields", async () => {
    assertInvalidFields(await server.anonymous.post("/auth/login"), "email", "password");
  });

  test("malformed JSON answers 422", async () => {
    assertInvalidFields(await postText("{", "application/json"), "request");
  });

  test("a __proto__ key answers 422", async () => {
    assertInvalidFields(await postText('{"__proto__":{}}', "application/json"), "request");
  });

  test("a body that is not JSON answers 415", async () => {
    assertErrorCode(await postText("<entry/>", "application/xml"), 415, "unsupported_type");
  });

  test("values are not coerced", async () => {
    assertInvalidFields(
      await requestEntry({ title: 5, body: null, requires_ack: "true" }),
      "title",
      "body",
      "requires_ack",
    );
  });

  test("values that PostgreSQL rejects answer 422", async () => {
    assertInvalidFields(await requestEntry({ title: "a\0b" }), "title");
    assertInvalidFields(await requestEntry({ body: "\uD83D" }), "body");
    assertInvalidFields(await requestEntry({ entry_date: "2027-02-30" }), "entry_date");
    assertInvalidFields(await requestEntry({ class_id: `urn:uuid:${schoolClass.id}` }), "class_id");
    assertInvalidFields(
      await admin.client.post("/admin/students", {
        class_id: schoolClass.id,
        full_name: "Zoe",
        roll_no: 2 ** 31,
      }),
      "roll_no",
    );
  });

  test("fields that the server sets are ignored", async () => {
    const { body } = await requestEntry({
      author_id: admin.id,
      created_at: "2020-01-01T00:00:00Z",
    });
    assertProperties(body, { author_id: teacher.id, created_at: TEST_START_TIME });
  });

  test("ids are accepted in upper case", async () => {
    assertStatus(await requestEntry({ class_id: schoolClass.id.toUpperCase() }), 201);
  });
});

describe("responses", () => {
  test("an invalid cursor answers 422", async () => {
    assertInvalidFields(await teacher.client.get("/broadcasts", { cursor: "page-2" }), "cursor");
  });

  test("an unknown path answers 404 in the error format", async () => {
    assertErrorCode(await server.anonymous.get("/timetable"), 404, "not_found");
  });

  test("successes and errors are uncacheable and carry the server's time", async () => {
    for (const path of ["/health", "/me", "/timetable", "/diary/%zz"]) {
      const { headers } = await server.anonymous.get(path);
      assert.equal(headers.get("Cache-Control"), "no-store", path);
      assert.equal(Number(headers.get("Chalkpost-Time")), Date.parse(TEST_START_TIME), path);
    }
  });

  test("a 500 keeps the error's message and the URL's token out of the response and the log", async () => {
    const response = await server.anonymous.get("/failure", { token: "secret-token" });
    assertErrorCode(response, 500, "server_error");
    assert.doesNotMatch(JSON.stringify(response.body), /secret/);
    assert.match(logLines.join(""), /"route":"\/failure"/);
    assert.doesNotMatch(logLines.join(""), /secret/);
  });

  test("CORS lets the app's origin use PUT", async () => {
    const { headers } = await server.anonymous.request("OPTIONS", "/attendance", undefined, {
      Origin: APP_ORIGIN,
      "Access-Control-Request-Method": "PUT",
    });
    assert.equal(headers.get("Access-Control-Allow-Origin"), APP_ORIGIN);
    assert.match(headers.get("Access-Control-Allow-Methods"), /\bPUT\b/);
  });
});

describe("the OpenAPI document", () => {
  const readPaths = async () => (await server.anonymous.read("/openapi.json")).paths;

  test("describes every route that is not hidden", async () => {
    const paths = await readPaths();
    const routes = server.instance.app.routeTable.filter(
      ({ method, schema }) => method !== "HEAD" && !schema?.hide,
    );
    assert.notEqual(routes.length, 0);
    for (const { method, url } of routes) {
      const operation = paths[url.replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()];
      assert.ok(operation?.summary, `${method} ${url} has no summary`);
    }
  });

  test("says which routes need a token", async () => {
    const paths = await readPaths();
    assert.deepEqual(paths["/auth/login"].post.security, []);
    assert.deepEqual(paths["/parent/diary"].get.security, [{ accessToken: [] }]);
  });

  test("takes request bodies from the validation schemas", async () => {
    const paths = await readPaths();
    const { schema } = paths["/activities"].post.requestBody.content["application/json"];
    assert.deepEqual(schema.required, ["kind", "title", "starts_at", "class_id"]);
    assert.deepEqual(schema.properties.kind.enum, ["event", "activity"]);
    assert.equal(schema.properties.starts_at.format, "date-time");
  });

  test("describes uploads and photos as binary", async () => {
    const paths = await readPaths();
    assert.equal(paths["/uploads"].post.requestBody.content["image/jpeg"].schema.format, "binary");
    assert.equal(
      paths["/photos/{key}"].get.responses[200].content["image/jpeg"].schema.format,
      "binary",
    );
  });
});
