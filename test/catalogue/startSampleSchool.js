import { randomUUID } from "node:crypto";
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from "../../dev/sampleSchool/logins.js";
import { seedSampleSchool } from "../../dev/sampleSchool/seedSampleSchool.js";
import { generateSecret, hashSecret } from "../../server/access/secrets.js";
import { sql } from "../../server/database/sql.js";
import { createTestClassroom, createTestSchool } from "../support/fixtures.js";
import { createHttpClient } from "../support/httpClient.js";
import { endSchoolYear, mapToLeaving } from "../support/recordRequests.js";
import { startTestServer } from "../support/testServer.js";

/** A Thursday, during period 3. */
const TODAY = "2027-01-07";
const NOW = `${TODAY}T10:40:00Z`;

const getSampleLogin = (role) => ({ email: SAMPLE_LOGINS[role].email, password: SAMPLE_PASSWORD });

/** A separate school, because a year that has ended today can no longer be previewed. */
async function createArchivedSchoolAdmin(server) {
  const { admin, schoolClass } = await createTestClassroom(server);
  await endSchoolYear(admin, {
    last_day: TODAY,
    staffing: "none",
    classes: [mapToLeaving(schoolClass)],
  });
  return admin;
}

/** Fills the office's screens that the sample school leaves empty. */
async function addOfficeRecords(server) {
  const session = await server.anonymous.create("/auth/login", getSampleLogin("admin"));
  const client = createHttpClient(server.url, () => session.access_token);
  const { items: staff } = await client.read("/admin/staff");
  const getStaffId = (name) => staff.find((member) => member.display_name === name).id;

  await client.create("/admin/classes", { name: "Reception Ladybirds" });
  await client.create("/admin/cover", {
    covers_staff_id: getStaffId("Siobhán Kelly"),
    staff_id: getStaffId("Noel Brooks"),
    starts_on: TODAY,
    ends_on: "2027-01-15",
  });
  await client.create("/admin/closed-days", {
    name: "Half term",
    starts_on: "2027-02-15",
    ends_on: "2027-02-19",
  });
}

async function createPasswordCode(db) {
  const code = generateSecret();
  await db.execute(sql`
    INSERT INTO password_codes (code_hash, user_id, expires_at)
    SELECT ${hashSecret(code)}, id, ${NOW}::timestamptz + interval '1 day'
    FROM staff_users WHERE display_name = 'Noel Brooks'`);
  return code;
}

async function readPathParams(db) {
  const ids = await db.queryRow(sql`
    SELECT
      c.id AS "classId",
      (SELECT id FROM classes WHERE archived_on IS NOT NULL) AS "archivedClassId",
      (SELECT id FROM periods WHERE class_id = c.id ORDER BY weekday, index LIMIT 1) AS "periodId",
      (SELECT id FROM staff_users WHERE display_name = 'Tomáš Dvořák') AS "staffId",
      (SELECT id FROM students WHERE full_name LIKE 'Maximiliana %') AS "studentId",
      (SELECT id FROM students WHERE full_name = 'ليلى المنصور') AS "arabicStudentId",
      (SELECT id FROM students WHERE full_name = 'Uma Sandhu') AS "leaverId",
      (SELECT id FROM guardians WHERE name LIKE 'Anastasia %') AS "guardianId",
      (SELECT id FROM guardians WHERE name = 'نور المنصور') AS "arabicGuardianId",
      (SELECT g.id FROM guardians g JOIN students s ON s.id = g.student_id
       WHERE g.name = 'Luis Ortega' AND s.full_name = 'Bea Ortega') AS "chatGuardianId",
      (SELECT id FROM diary_entries WHERE title LIKE 'Fractions: %') AS "entryId",
      (SELECT id FROM attendance_sessions WHERE class_id = c.id AND mode = 'day'
       ORDER BY date DESC LIMIT 1) AS "registerId",
      (SELECT id FROM broadcasts WHERE title = 'Swimming kit next week') AS "broadcastId",
      a.id AS "activityId",
      array_to_string(a.photo_keys, ',') AS "photoKeys"
    FROM classes c JOIN activities a ON a.class_id = c.id
    WHERE a.title = 'Building bridges from straws'`);
  return { ...ids, draftId: randomUUID() };
}

/** Starts a server that holds what the catalogue shows. The caller closes `server`. */
export async function startSampleSchool() {
  const server = await startTestServer({ now: NOW });
  try {
    await seedSampleSchool({ settings: server.parts.settings, now: new Date(NOW) });
    await addOfficeRecords(server);
    const logins = {
      classTeacher: getSampleLogin("classTeacher"),
      subjectTeacher: getSampleLogin("subjectTeacher"),
      admin: getSampleLogin("admin"),
      archivedSchoolAdmin: await createArchivedSchoolAdmin(server),
      emptyClassTeacher: (await createTestClassroom(server, { studentCount: 0 })).teacher,
      emptySchoolAdmin: (await createTestSchool(server)).admin,
    };
    const pathParams = {
      ...(await readPathParams(server.db)),
      passwordCode: await createPasswordCode(server.db),
    };
    return { server, logins, pathParams };
  } catch (error) {
    await server.close();
    throw error;
  }
}
