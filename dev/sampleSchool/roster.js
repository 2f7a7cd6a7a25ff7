import { createSchool } from "../../server/schools/createSchool.js";
import { SAMPLE_LOGINS } from "./logins.js";
import {
  ADMIN_NAME,
  CLASSES,
  EMPTY_SCHOOL_NAME,
  MUSIC_TEACHER_NAME,
  SCHOOL_NAME,
  STUDENTS,
  TEACHERS,
} from "./people.js";
import { createRouteClient } from "./routeClient.js";
import { buildDayTimetable } from "./timetable.js";

export const MOVE_DAY = -4;
const LEAVING_DAY = -3;

/**
 * Creates the school and its people. Returns `{ staff, classes, students, guardians }`: maps of the
 * created rows by name or label. Staff and guardians have a route `client`.
 */
export async function createRoster(server, calendar, timezone) {
  const { adminId } = await createSchool(server.context, {
    name: SCHOOL_NAME,
    timezone,
    admin_name: ADMIN_NAME,
    admin_email: SAMPLE_LOGINS.admin.email,
  });
  const admin = createRouteClient(server, adminId, "staff");
  const staff = new Map([[ADMIN_NAME, { id: adminId, client: admin }]]);
  const classes = new Map();
  const students = new Map();
  const guardians = new Map();

  async function createTeacher(fields) {
    const { id } = await admin.post("/admin/staff", fields);
    staff.set(fields.display_name, { id, client: createRouteClient(server, id, "staff") });
  }

  async function createClass({ label, teacherName }) {
    const [name, section] = label;
    const teacher = staff.get(teacherName);
    const { id } = await admin.post("/admin/classes", {
      name,
      section,
      class_teacher_id: teacher.id,
    });
    const timetable = calendar.schoolWeekdays.flatMap((weekday) =>
      buildDayTimetable(label, weekday),
    );
    const periods = await Promise.all(
      timetable.map(({ teacherName: periodTeacherName, ...fields }) =>
        admin.post("/admin/periods", {
          ...fields,
          class_id: id,
          teacher_id: staff.get(periodTeacherName).id,
        }),
      ),
    );
    classes.set(label, { id, label, teacher, periods });
  }

  async function createStudent(student, index) {
    const { id } = await admin.post("/admin/students", {
      class_id: classes.get(student.previousClassLabel ?? student.classLabel).id,
      full_name: student.name,
      external_id: `OAK-${1001 + index}`,
    });
    students.set(student.name, { id });
    for (const fields of student.guardians) {
      const guardian = await admin.post("/admin/guardians", { ...fields, student_id: id });
      // A parent of several children is represented by the guardian row of the first.
      if (!guardian.email || guardians.has(guardian.name)) continue;
      const client = createRouteClient(server, guardian.parent_user_id, "parent");
      guardians.set(guardian.name, { id: guardian.id, client });
    }
  }

  await admin.patch("/admin/school", { school_days: calendar.schoolWeekdays });
  for (const teacher of TEACHERS) await createTeacher(teacher);
  for (const schoolClass of CLASSES) await createClass(schoolClass);
  for (const [index, student] of STUDENTS.entries()) await createStudent(student, index);
  await staff
    .get(MUSIC_TEACHER_NAME)
    .client.patch("/me/notifications", { quiet_starts: "16:00", quiet_ends: "08:00" });
  return { staff, classes, students, guardians };
}

export function createEmptySchool(server, timezone) {
  return createSchool(server.context, {
    name: EMPTY_SCHOOL_NAME,
    timezone,
    admin_name: "Jules Moreau",
    admin_email: SAMPLE_LOGINS.emptySchoolAdmin.email,
  });
}

export function scheduleRosterChanges({ timeline, calendar, staff, classes, students }) {
  const scheduleChange = (day, name, changes) =>
    timeline.schedule(calendar.getInstant(day, "07:30"), () =>
      staff.get(ADMIN_NAME).client.patch(`/admin/students/${students.get(name).id}`, changes),
    );

  for (const { name, classLabel, previousClassLabel, hasLeft } of STUDENTS) {
    if (previousClassLabel)
      scheduleChange(MOVE_DAY, name, { class_id: classes.get(classLabel).id });
    if (hasLeft) scheduleChange(LEAVING_DAY, name, { active: false });
  }
}
