import { IMPORT_KIND_LABELS } from "@chalkpost/rules/imports.js";
import { getWeekdayName } from "@chalkpost/rules/schoolTime.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { sql } from "../database/sql.js";

const STUDENT_HEADERS = ["Student ID", "Student name", "Class", "Roll number"];

const buildGuardianHeaders = (prefix) =>
  ["name", "relation", "e-mail", "phone"].map((attribute) => `${prefix} ${attribute}`);

const EXPORT_HEADERS = {
  students: [...STUDENT_HEADERS, ...buildGuardianHeaders("Guardian")],
  staff: ["Staff name", "E-mail", "Class teacher of"],
  timetable: ["Class", "Day", "Period", "Subject", "Teacher", "Starts", "Ends"],
};

const TEMPLATE_HEADERS = {
  ...EXPORT_HEADERS,
  students: [...STUDENT_HEADERS, ...["Guardian 1", "Guardian 2"].flatMap(buildGuardianHeaders)],
};

// A restricted guardian is omitted, because an exported list gets used for contacting families.
function listStudentRows(db, { schoolId, today, now }) {
  return db.queryRows(sql`
    SELECT s.external_id, s.full_name, (SELECT label FROM classes WHERE id = s.class_id) AS label, s.roll_no,
           g.name, g.relation, (SELECT email FROM users WHERE id = g.parent_user_id) AS email, g.phone
    FROM students_on(${today}) s
    LEFT JOIN guardians g ON g.student_id = s.id AND g.archived_at IS NULL AND NOT g.restricted
      AND g.id NOT IN (SELECT guardian_id FROM current_guardians(${now}) WHERE school_id = ${schoolId} AND restricted)
    WHERE s.school_id = ${schoolId} AND s.archived_at IS NULL
      AND coalesce(s.ends_on, 'infinity') >= greatest(s.starts_on, ${today})
    ORDER BY label, s.roll_no, s.id, g.name`);
}

function listStaffRows(db, { schoolId }) {
  return db.queryRows(sql`
    SELECT staff.display_name, staff.email, c.label
    FROM staff_users staff
    LEFT JOIN (class_teachers t JOIN classes c ON c.id = t.class_id AND c.archived_on IS NULL)
      ON t.class_teacher_id = staff.id
    WHERE staff.school_id = ${schoolId} AND staff.active
    ORDER BY staff.display_name, staff.email, c.label`);
}

async function listTimetableRows(db, { schoolId }) {
  const periods = await db.queryRows(sql`
    SELECT c.label, p.weekday, p.index, p.subject, staff.email, p.starts, p.ends
    FROM periods p
    JOIN classes c ON c.id = p.class_id AND c.archived_on IS NULL
    LEFT JOIN staff_users staff ON staff.id = p.teacher_id
    WHERE p.school_id = ${schoolId} AND p.archived_at IS NULL
    ORDER BY c.label, p.weekday, p.index`);
  return periods.map((period) => ({ ...period, weekday: getWeekdayName(period.weekday) }));
}

// Each selects its columns in the order of EXPORT_HEADERS.
const ROW_QUERIES = {
  students: listStudentRows,
  staff: listStaffRows,
  timetable: listTimetableRows,
};

export function buildTemplate(kind) {
  return { fileName: `${kind}-template.csv`, headers: TEMPLATE_HEADERS[kind], rows: [] };
}

export async function buildExport(db, actor, kind) {
  const rows = await ROW_QUERIES[kind](db, actor);
  await recordAuditEntry(db, actor, {
    action: "roster.export",
    summary: `Exported the roster (${IMPORT_KIND_LABELS[kind].toLowerCase()})`,
  });
  return {
    fileName: `${kind}-${actor.today}.csv`,
    headers: EXPORT_HEADERS[kind],
    rows: rows.map((row) => Object.values(row)),
  };
}
