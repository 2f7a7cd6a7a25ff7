import assert from "node:assert/strict";
import { test } from "node:test";
import pino from "pino";
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from "../../../dev/sampleSchool/logins.js";
import { seedSampleSchool } from "../../../dev/sampleSchool/seedSampleSchool.js";
import { sql } from "../../../server/database/sql.js";
import { createHttpClient } from "../../support/httpClient.js";
import { startTestServer } from "../../support/testServer.js";

const SUNDAY_MORNING = new Date("2027-01-10T10:45:00Z");

const server = await startTestServer({ now: SUNDAY_MORNING });
test.after(() => server.close());
const seedOptions = { settings: server.parts.settings, now: SUNDAY_MORNING };

// Every test runs on a database whose first seed failed at its first guardian.
await server.db.execute(sql`ALTER TABLE guardians ADD CONSTRAINT reject_all CHECK (false)`);
await assert.rejects(
  seedSampleSchool({ ...seedOptions, logger: pino({ level: "silent" }) }),
  /Seeding failed: POST \/admin\/guardians/,
);
await server.db.execute(sql`ALTER TABLE guardians DROP CONSTRAINT reject_all`);
await seedSampleSchool(seedOptions);

async function signIn({ email }, path = "/auth/login") {
  const session = await server.anonymous.create(path, { email, password: SAMPLE_PASSWORD });
  return createHttpClient(server.url, () => session.access_token);
}

const listSchools = () => server.db.queryRows(sql`SELECT id, name FROM schools ORDER BY name`);
const listClasses = async (login) => (await (await signIn(login)).read("/me/classes")).items;

test("a seed replaces the school of an interrupted seed", async () => {
  assert.deepEqual(
    (await listSchools()).map(({ name }) => name),
    ["Hillside Primary School", "Oakfield Primary School"],
  );
});

test("a completed seed does not run again", async () => {
  const expectedSchools = await listSchools();
  assert.equal(await seedSampleSchool(seedOptions), false);
  assert.deepEqual(await listSchools(), expectedSchools);
});

test("seeding leaves no mail and no queued job", async () => {
  assert.deepEqual(await server.db.queryRows(sql`SELECT id FROM graphile_worker.jobs`), []);
  assert.deepEqual(server.smtp.mails, []);
});

test("every address is under the reserved .example domain", async () => {
  assert.deepEqual(
    await server.db.queryRows(sql`SELECT email FROM users WHERE email NOT LIKE '%.example'`),
    [],
  );
});

test("each teacher's login has the classes that its description names", async () => {
  assert.equal((await listClasses(SAMPLE_LOGINS.classTeacher)).length, 3);
  assert.equal((await listClasses(SAMPLE_LOGINS.subjectTeacher)).length, 9);
  assert.equal((await listClasses(SAMPLE_LOGINS.unassignedTeacher)).length, 0);
});

test("the admin's login opens the admin routes", async () => {
  const admin = await signIn(SAMPLE_LOGINS.admin);
  assert.equal((await admin.read("/admin/classes")).items.length, 9);
});

test("the empty school has no class", async () => {
  const admin = await signIn(SAMPLE_LOGINS.emptySchoolAdmin);
  assert.deepEqual((await admin.read("/admin/classes")).items, []);
});

test("the parent's login lists both siblings", async () => {
  const parent = await signIn(SAMPLE_LOGINS.parent, "/parent/auth/login");
  const { items } = await parent.read("/parent/children");
  assert.deepEqual(
    items.map((child) => child.full_name),
    ["Bea Ortega", "Nico Ortega"],
  );
});

test("Home shows every attendance status on a weekend", async () => {
  const home = await (await signIn(SAMPLE_LOGINS.classTeacher)).read("/me/home");
  const statuses = home.classes.map((schoolClass) => schoolClass.attendance_status);
  assert.deepEqual(statuses.sort(), ["done", "not_taken", "partial"]);
});

test("the latest entry of 5B is seen by 5 of 20 parents", async () => {
  const { id } = await server.db.queryRow(sql`SELECT id FROM classes WHERE label = '5B'`);
  const teacher = await signIn(SAMPLE_LOGINS.classTeacher);
  const [entry] = (await teacher.read("/diary", { class_id: id })).items;
  assert.deepEqual([entry.seen_count, entry.guardian_count], [5, 20]);
});
