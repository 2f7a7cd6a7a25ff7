import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS } from "@chalkpost/rules/durations.js";
import { MAX_IMPORT_BYTES } from "@chalkpost/rules/imports.js";
import pino from "pino";
import { sql } from "../../../server/database/sql.js";
import { deleteExpiredImports } from "../../../server/imports/previews.js";
import {
  createTestClassroom,
  createTestSchool,
  generateEmail,
  signInUser,
} from "../../support/fixtures.js";
import {
  assertErrorCode,
  assertInvalidFields,
  assertProperties,
  assertStatus,
} from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { planFile } from "./planning.js";
import {
  buildUpload,
  importFile,
  listItems,
  listProblemLocations,
  listStudents,
  previewFile,
  requestApply,
} from "./requests.js";

const server = await setUpServerSuite({ logger: pino({ enabled: false }) });

const ONE_STUDENT = "Name,Class\nBea Ortega,5B";

async function createPreview(content = ONE_STUDENT) {
  const school = await createTestSchool(server);
  return { school, admin: school.admin, preview: await previewFile(school.admin, content) };
}

const findStoredImport = ({ id }) =>
  server.db.queryRow(sql`SELECT * FROM imports WHERE id = ${id}`);

test("one parent's address on three rows, imported twice, is one account with three children", async () => {
  const { admin } = await createTestSchool(server);
  const email = generateEmail();
  const file = `Name,Class,Parent,Parent email\nAmir,5B,Farah,${email}\nBea,5B,Farah, ${email.toUpperCase()}\nChen,6A,Farah,${email}`;
  await importFile(admin, file);
  const guardians = await listItems(admin, "guardians");
  const parentClient = await signInUser(server, guardians[0].parent_user_id, "parent");
  assert.equal((await parentClient.read("/parent/children")).items.length, 3);

  assert.equal((await importFile(admin, file)).has_changes, false);
  assert.deepEqual(await listItems(admin, "guardians"), guardians);
});

describe("a preview", () => {
  test("stores no unmapped column and returns no password", async () => {
    const { preview } = await createPreview(
      "Name,Class,Password,Notes\nBea Ortega,5B,hunter2,asthma",
    );
    const storedText = JSON.stringify(await findStoredImport(preview));
    assert.match(storedText, /Bea Ortega/);
    assert.doesNotMatch(storedText, /hunter2|asthma/);
    assert.doesNotMatch(JSON.stringify(preview), /hunter2/);
  });

  test("is refused while a row has an error", async () => {
    const { admin, preview } = await createPreview(`${ONE_STUDENT}\nEli Reid,`);
    assertErrorCode(await requestApply(admin, preview), 422, "import_blocked");
    assert.deepEqual(await listStudents(admin), []);
  });

  test("is refused once the roster has changed", async () => {
    const { school, admin, preview } = await createPreview();
    await school.addClass("5B");
    assertErrorCode(await requestApply(admin, preview), 409, "stale_preview");
  });

  test("expires after an hour", async () => {
    const { admin, preview } = await createPreview();
    await server.advanceTime(HOUR_MS);
    assertErrorCode(await requestApply(admin, preview), 409, "stale_preview");
    await deleteExpiredImports(server.instance.context);
    assert.equal(await findStoredImport(preview), undefined);
  });

  test("is not found by another school", async () => {
    const { preview } = await createPreview();
    const { admin } = await createTestSchool(server);
    assertStatus(await requestApply(admin, preview), 404);
    assertStatus(await admin.client.get(`/admin/imports/${preview.id}`), 404);
  });
});

describe("applying", () => {
  test("twice at once imports once", async () => {
    const { admin, preview } = await createPreview();
    const [first, second] = await Promise.all([
      requestApply(admin, preview),
      requestApply(admin, preview),
    ]);
    assert.deepEqual(first.body, second.body);
    assert.deepEqual(await listStudents(admin), ["5B 1 Bea Ortega"]);
  });

  test("leaves an audit entry and no plan", async () => {
    const { admin, preview } = await createPreview();
    await requestApply(admin, preview);
    const entry = await server.db.queryRow(
      sql`SELECT summary FROM audit_log WHERE target_id = ${preview.id}`,
    );
    assert.match(entry.summary, /^Imported a file: added .*1 student\b/);
    assertProperties(await findStoredImport(preview), { plan: null, progress_percent: 100 });
  });

  test("writes nothing if its last step fails", async () => {
    const { admin, preview } = await createPreview("Name,Class,Parent\nBea,5B,Rejected");
    await server.db.execute(sql`ALTER TABLE guardians ADD CHECK (name <> 'Rejected')`);
    assertStatus(await requestApply(admin, preview), 500);
    assert.deepEqual(await listItems(admin, "classes"), []);
  });
});

describe("uploads", () => {
  test("refuses a file over the size limit", async () => {
    const { admin } = await createTestSchool(server);
    const response = await admin.client.post(
      "/admin/imports",
      buildUpload(Buffer.alloc(MAX_IMPORT_BYTES + 1)),
    );
    assertStatus(response, 413);
    assert.match(response.body.error.message, /20 MB/);
  });

  test("refuses an unreadable file at its field", async () => {
    const { admin } = await createTestSchool(server);
    assertInvalidFields(
      await admin.client.post("/admin/imports", buildUpload(Buffer.from([0xff]))),
      "file",
    );
  });

  test("refuses a request that is not multipart", async () => {
    const { admin } = await createTestSchool(server);
    assertInvalidFields(await admin.client.post("/admin/imports", {}), "file");
  });

  for (const kind of ["students", "staff", "timetable"]) {
    test(`recognises every column of the ${kind} template`, async () => {
      const { admin } = await createTestSchool(server);
      const preview = await planFile(await admin.client.read("/admin/imports/template", { kind }));
      assert.deepEqual(
        [preview.kind, preview.columns.filter((column) => !column.field)],
        [kind, []],
      );
    });
  }
});

describe("staff and timetables", () => {
  const createClassroom = () => createTestClassroom(server, { studentCount: 0 });

  test("imported staff are neither admins nor invited", async () => {
    const { admin } = await createTestSchool(server);
    const email = generateEmail();
    await importFile(admin, `Staff name,Email,is_admin\nTom Berg,${email},true`);
    await server.runDueJobs();
    assertProperties((await listItems(admin, "staff")).at(-1), {
      email,
      is_admin: false,
      invited_at: null,
    });
    assert.deepEqual(server.getMailsTo(email), []);
  });

  test("deactivated staff stay deactivated", async () => {
    const { admin, teacher } = await createClassroom();
    await admin.client.delete(`/admin/staff/${teacher.id}`);
    const preview = await previewFile(
      admin,
      `Staff name,Email,Class\nMaya Okafor,${teacher.email},5B`,
    );
    assert.deepEqual(
      [preview.has_changes, listProblemLocations(preview)],
      [false, [["warning", 2, "Email"]]],
    );
  });

  test("another school's staff cannot be imported", async () => {
    const otherSchool = await createTestSchool(server);
    const { preview } = await createPreview(
      `Staff name,Email\nTom Berg,${otherSchool.admin.email}`,
    );
    assert.deepEqual(listProblemLocations(preview), [["error", 2, "Email"]]);
  });

  test("an address that another school takes meanwhile makes the preview stale", async () => {
    const email = generateEmail();
    const { admin, preview } = await createPreview(`Staff name,Email\nTom Berg,${email}`);
    const otherSchool = await createTestSchool(server);
    await otherSchool.addStaff("Tom Berg", { email });
    assertErrorCode(await requestApply(admin, preview), 409, "stale_preview");
  });

  test("a new class teacher replaces the old one", async () => {
    const { admin, teacher } = await createClassroom();
    await importFile(admin, `Staff name,Email,Class\nAda Lindqvist,${admin.email},5 b`);
    assertProperties((await listItems(admin, "classes"))[0], { class_teacher_id: admin.id });
    assert.deepEqual((await teacher.client.read("/me/classes")).items, []);
  });

  test("a timetable updates a period and assigns its teacher", async () => {
    const { school, admin, teacher, schoolClass } = await createClassroom();
    const { id } = await school.addPeriod(schoolClass, teacher);
    await importFile(
      admin,
      'Class,Day,Period,Subject,Teacher,Start,End\n5B,Mon,2,Art,"Lindqvist, Ada",9:00,9:45',
    );
    assertProperties((await listItems(admin, "periods"))[0], {
      id,
      subject: "Art",
      teacher_id: admin.id,
      starts: "09:00",
    });
    assert.equal((await admin.client.read("/me/classes")).items[0].id, schoolClass.id);
  });
});
