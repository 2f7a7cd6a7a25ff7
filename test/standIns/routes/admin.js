import {
  assignmentSchema,
  classSchema,
  guardianSchema,
  periodSchema,
  staffSchema,
  studentSchema,
} from "../../../rules/roster.js";
import { requireValid } from "../errors.js";
import { getClassLabel, toPage } from "../records.js";

const getStaffName = (db, id) => db.staff.find({ id })?.display_name ?? null;

/** Per table: its `schema`, the `getDefaults` of a new row, an `afterSave` hook and derived response fields. */
const RESOURCES = {
  staff: {
    schema: staffSchema,
    getDefaults: ({ db }, { email }) => ({
      id: db.users.findOrInsert({ email }).id,
      is_admin: false,
    }),
    getDerivedFields: ({ db, now }, { id }) => ({
      active: true,
      invited_at: now,
      has_password: Boolean(db.users.get(id).password),
    }),
  },
  classes: {
    schema: classSchema,
    getDefaults: () => ({ section: "", class_teacher_id: null }),
    afterSave(db, { id, class_teacher_id: staffId }) {
      if (staffId) db.assignments.findOrInsert({ class_id: id, role: "class" }).staff_id = staffId;
    },
    getDerivedFields: ({ db }, row) => ({
      label: getClassLabel(db, row.id),
      class_teacher_name: getStaffName(db, row.class_teacher_id),
      student_count: db.students.list({ class_id: row.id }).length,
      joiner_count: 0,
      vacant_period_count: db.periods.list({ class_id: row.id, teacher_id: null }).length,
    }),
  },
  assignments: {
    schema: assignmentSchema,
    getDerivedFields: ({ db }, row) => ({
      staff_name: getStaffName(db, row.staff_id),
      class_label: getClassLabel(db, row.class_id),
    }),
  },
  periods: {
    schema: periodSchema,
    afterSave(db, { class_id, teacher_id: staffId }) {
      if (staffId)
        db.assignments.findOrInsert({ class_id, staff_id: staffId }, { role: "subject" });
    },
    getDerivedFields: ({ db }, row) => ({ teacher_name: getStaffName(db, row.teacher_id) }),
  },
  students: {
    schema: studentSchema,
    getDefaults: ({ db, today }, { class_id }) => ({
      roll_no: db.students.list({ class_id }).length + 1,
      joined_on: today,
    }),
    getDerivedFields: ({ db }, row) => ({
      class_label: getClassLabel(db, row.class_id),
      active: true,
      ends_on: null,
      enrolments: [
        { class_label: getClassLabel(db, row.class_id), starts_on: row.joined_on, ends_on: null },
      ],
      guardian_count: db.guardians.list({ student_id: row.id }).length,
    }),
  },
  guardians: {
    schema: guardianSchema,
    getDefaults: ({ db }, { email }) => ({
      parent_user_id: email ? db.users.findOrInsert({ email }).id : null,
      phone: null,
      restricted: false,
    }),
    getDerivedFields: ({ db }, row) => ({
      student_name: db.students.get(row.student_id).full_name,
      do_not_contact: row.restricted,
    }),
  },
};

function addResourceRoutes(addRoute, name, { schema, getDefaults, afterSave, getDerivedFields }) {
  const path = `/admin/${name}`;
  const toResponse = (request, row) => ({ ...row, ...getDerivedFields(request, row) });

  function finishSave(request, row) {
    afterSave?.(request.db, row);
    request.sockets.publishChange("roster");
    return toResponse(request, row);
  }

  addRoute(`GET ${path}`, "admin", (request) =>
    toPage(request.db[name].list(request.query).map((row) => toResponse(request, row))),
  );
  addRoute(`GET ${path}/:id`, "admin", (request) =>
    toResponse(request, request.db[name].get(request.id)),
  );
  addRoute(`POST ${path} 201`, "admin", (request) => {
    const input = requireValid(schema, request.body);
    for (const [field, value] of Object.entries(getDefaults?.(request, input) ?? {}))
      input[field] ??= value;
    return finishSave(request, request.db[name].insert(input));
  });
  addRoute(`PATCH ${path}/:id`, "admin", (request) => {
    const row = request.db[name].get(request.id);
    return finishSave(
      request,
      Object.assign(row, requireValid(schema, { ...row, ...request.body })),
    );
  });
  addRoute(`DELETE ${path}/:id 204`, "admin", ({ db, id, sockets }) => {
    db[name].remove(db[name].get(id));
    sockets.publishChange("roster");
  });
}

export function addAdminRoutes(addRoute) {
  for (const [name, resource] of Object.entries(RESOURCES))
    addResourceRoutes(addRoute, name, resource);

  addRoute("GET /admin/school", "admin", ({ db }) => {
    const counts = ["staff", "classes", "assignments", "students", "guardians"].map((name) => [
      name,
      db[name].list().length,
    ]);
    return {
      ...db.school,
      school_days: db.calendar.school_days,
      counts: { ...Object.fromEntries(counts), uninvited_staff: 0 },
    };
  });
}
