import { randomUUID } from "node:crypto";
import { hashNewPassword } from "../../server/accounts/passwords.js";
import { createSession } from "../../server/accounts/sessions.js";
import { sql } from "../../server/database/sql.js";
import { createSchool } from "../../server/schools/createSchool.js";
import { createHttpClient } from "./httpClient.js";

export const TEST_PASSWORD = randomUUID();

let passwordHash = null;

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@school.example`;
}

/** Gives the user TEST_PASSWORD and returns an HTTP client whose access token follows the clock. */
export async function signInUser(server, userId, role) {
  const { context } = server.instance;
  passwordHash ??= await hashNewPassword(TEST_PASSWORD);
  await context.db.execute(
    sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`,
  );
  const { access_token: accessToken } = await createSession(context, userId, role);
  const { sid } = context.tokens.verifyToken(accessToken, ["access"]);
  const getAccessToken = () => context.tokens.signToken("access", { sid });
  return { ...createHttpClient(server.url, getAccessToken), getAccessToken };
}

/** An empty school, with builders that go through the admin routes. Each person has a signed-in `client`. */
export async function createTestSchool(
  server,
  { name = "Oakfield Primary", timezone = "Europe/London" } = {},
) {
  const adminEmail = generateEmail();
  const { schoolId, adminId } = await createSchool(
    { ...server.instance.context, mailer: { send: async () => {} } },
    { name, timezone, admin_name: "Ada Lindqvist", admin_email: adminEmail },
  );
  const admin = {
    id: adminId,
    email: adminEmail,
    client: await signInUser(server, adminId, "staff"),
  };
  const { create } = admin.client;

  return {
    id: schoolId,
    admin,
    addClass: (className, fields) => create("/admin/classes", { name: className, ...fields }),
    addStudent: (schoolClass, fullName, fields) =>
      create("/admin/students", {
        class_id: schoolClass.id,
        full_name: fullName,
        joined_on: "2026-09-01",
        ...fields,
      }),
    assignTeacher: (teacher, schoolClass, role, fields) =>
      create("/admin/assignments", {
        staff_id: teacher.id,
        class_id: schoolClass.id,
        role,
        ...fields,
      }),
    addPeriod: (schoolClass, teacher, fields) =>
      create("/admin/periods", {
        class_id: schoolClass.id,
        teacher_id: teacher.id,
        weekday: 1,
        index: 2,
        subject: "Maths",
        starts: "10:00",
        ends: "10:50",
        ...fields,
      }),

    async addStaff(displayName, fields) {
      const staff = await create("/admin/staff", {
        display_name: displayName,
        email: generateEmail(),
        ...fields,
      });
      return { ...staff, client: await signInUser(server, staff.id, "staff") };
    },

    async addGuardian(student, guardianName, fields) {
      const guardian = await create("/admin/guardians", {
        student_id: student.id,
        name: guardianName,
        relation: "Mother",
        email: generateEmail(),
        ...fields,
      });
      return {
        ...guardian,
        client:
          guardian.parent_user_id && (await signInUser(server, guardian.parent_user_id, "parent")),
      };
    },
  };
}

const STUDENT_NAMES = "Amir Bea Chen Dara Eli Freya Gabe Hana Ivo Jia Kofi Lena Mateo".split(" ");
const GUARDIAN_NAMES = "Farah Lucia Wen Ola Sam Ingrid Abena Yuki Marta Mei Efua Petra Rosa".split(
  " ",
);
const SURNAMES = "Haddad Ortega Zhao Nowak Reid Lund Mensah Sato Petrov Lin Boateng".split(" ");

/** A school with class 5B, its class teacher and `studentCount` students with one guardian each. */
export async function createTestClassroom(server, { studentCount = 3, ...schoolOptions } = {}) {
  const school = await createTestSchool(server, schoolOptions);
  const teacher = await school.addStaff("Maya Okafor");
  const schoolClass = await school.addClass("5B", { class_teacher_id: teacher.id });
  const students = [];
  const guardians = [];
  for (let index = 0; index < studentCount; index += 1) {
    const buildName = (givenNames) =>
      `${givenNames[index % givenNames.length]} ${SURNAMES[index % SURNAMES.length]}`;
    students.push(await school.addStudent(schoolClass, buildName(STUDENT_NAMES)));
    guardians.push(await school.addGuardian(students[index], buildName(GUARDIAN_NAMES)));
  }
  return { school, admin: school.admin, teacher, schoolClass, students, guardians };
}
