import { TEST_TODAY } from "../../../support/testServer.js";
import { NEXT_WEEK, ROSTER_CSV } from "./school.js";

export const buildItemRequest = ({ id }, body) => ({ params: { id }, body });

function describeResources(school) {
  const { schoolClass, child, subjectTeacher, unassignedTeacher, classTeacher } = school;
  const classFilter = { class_id: schoolClass.id };
  const cover = { covers_staff_id: classTeacher.id, staff_id: unassignedTeacher.id, ...NEXT_WEEK };
  const period = {
    ...classFilter,
    teacher_id: unassignedTeacher.id,
    weekday: 2,
    index: 3,
    subject: "Art",
    starts: "11:00",
    ends: "11:50",
  };
  const guardian = {
    student_id: child.id,
    name: "Salma Haddad",
    relation: "Aunt",
    email: "salma@family.example",
  };
  return {
    staff: {
      item: subjectTeacher,
      fields: { display_name: "Noor Aziz", email: "noor@school.example" },
      changes: { is_admin: true },
    },
    classes: {
      item: school.emptyClass,
      fields: { name: "2", section: "C", class_teacher_id: unassignedTeacher.id },
    },
    assignments: {
      item: school.assignment,
      query: classFilter,
      fields: { ...classFilter, ...cover, role: "subject" },
      changes: { ...classFilter, staff_id: subjectTeacher.id, role: "subject" },
    },
    periods: { item: school.period, query: classFilter, fields: period },
    students: {
      item: child,
      query: classFilter,
      fields: { class_id: school.otherClass.id, full_name: "Eli Reid" },
    },
    guardians: { item: school.parent, query: { student_id: child.id }, fields: guardian },
    cover: {
      item: school.cover,
      fields: cover,
      changes: { ...cover, staff_id: school.colleague.id },
    },
    "closed-days": { item: school.closure, fields: { name: "Training day", ...NEXT_WEEK } },
  };
}

function listResourceRequests([name, { item, query, fields, changes = fields }]) {
  const params = { id: item.id };
  return [
    ...(query ? [[`GET /admin/${name} filtered`, { query }]] : []),
    [`POST /admin/${name}`, { body: fields }],
    [`GET /admin/${name}/:id`, { params }],
    [`PATCH /admin/${name}/:id`, { params, body: changes }],
    [`DELETE /admin/${name}/:id`, { params }],
  ];
}

export function buildAdminRequests(school) {
  const { leaver, archivedClass, importPreview, yearEnd } = school;
  const heldNotices = { body: { class_id: school.otherClass.id } };
  const reason = "Asked for by the family";
  return {
    ...Object.fromEntries(Object.entries(describeResources(school)).flatMap(listResourceRequests)),
    "PATCH /admin/school": { body: { name: "Oakfield Academy", school_days: [1, 2, 3, 4] } },
    "POST /admin/staff/:id/invite": buildItemRequest(school.subjectTeacher),
    "POST /admin/absence-notices/approve": heldNotices,
    "POST /admin/absence-notices/dismiss": heldNotices,
    "POST /admin/imports": { body: { as_of: TEST_TODAY }, file: Buffer.from(ROSTER_CSV) },
    "GET /admin/imports/:id": buildItemRequest(importPreview),
    "POST /admin/imports/:id/apply": buildItemRequest(importPreview),
    "POST /admin/students/:id/conversation-export": buildItemRequest(school.child, { reason }),
    "GET /admin/leavers/:id": buildItemRequest(leaver),
    "POST /admin/leavers/:id/export": buildItemRequest(leaver, { reason }),
    "POST /admin/leavers/:id/erase": buildItemRequest(leaver, {
      reason: "family_request",
      full_name: leaver.full_name,
    }),
    "GET /admin/archived-classes/:id": buildItemRequest(archivedClass),
    "GET /admin/archived-classes/:id/diary": buildItemRequest(archivedClass),
    "GET /admin/archived-classes/:id/diary of an open class": buildItemRequest(school.schoolClass),
    "GET /admin/archived-classes/:id/activities": buildItemRequest(archivedClass),
    "POST /admin/year-end/preview": { body: yearEnd },
    "POST /admin/year-end": { body: yearEnd },
  };
}
