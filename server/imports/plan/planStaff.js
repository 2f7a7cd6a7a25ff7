import { groupBy } from "../../groupBy.js";
import { isSameName, toNameKey } from "../read/text.js";

function checkAccount(review, [first, ...others], existing, takenEmails) {
  for (const { row } of [first, ...others]) {
    if (takenEmails.has(first.email))
      review.addError(row, "email", "This address already has a staff account");
    else if (existing && !existing.active)
      review.skipRow(
        row,
        "email",
        `Not imported, because ${existing.display_name} was deactivated. Invite them again under Staff.`,
      );
  }
  for (const { row, name } of others) {
    if (toNameKey(name) !== toNameKey(first.name))
      review.addError(row, "email", `Row ${first.row.number} has this address with another name`);
  }
}

/** Returns `planAssignment(record, assignment)`, which gives the change's description or null. */
function createAssignmentPlanner({ review, roster, classes, plan }, staffByEmail) {
  const roles = new Map(
    roster.assignments.map(({ class_id: classId, email, role }) => [`${classId} ${email}`, role]),
  );
  const classTeachers = new Map(
    roster.assignments
      .filter(({ role }) => role === "class")
      .map(({ class_id: classId, email }) => [classId, staffByEmail.get(email)]),
  );
  const classTeacherRecords = new Map();

  return function planAssignment(record, { schoolClass, role }) {
    const { row, email } = record;
    const classId = classes.resolveId(schoolClass);
    const label = classes.getLabel(classId);
    if (role === "class") {
      const firstRecord = classTeacherRecords.get(classId) ?? record;
      classTeacherRecords.set(classId, firstRecord);
      if (firstRecord.email !== email) {
        review.addError(
          row,
          "class",
          `Row ${firstRecord.row.number} already names the class teacher of ${label}`,
        );
        return null;
      }
    }

    classes.markUsed(classId);
    if ([role, "class"].includes(roles.get(`${classId} ${email}`))) return null;
    roles.set(`${classId} ${email}`, role);
    plan.assignments.push({ email, class_id: classId, role });
    if (role === "subject") return `Teaches ${label}`;
    const previous = classTeachers.get(classId);
    return `Class teacher of ${label}${previous ? `, in place of ${previous.display_name}` : ""}`;
  };
}

/** Staff are matched by address. Nobody is invited, reactivated, removed or made an admin. */
export function planStaff(context, allRecords, takenEmails) {
  const { review, roster, plan } = context;
  const staffByEmail = new Map(roster.staff.map((staff) => [staff.email, staff]));
  const planAssignment = createAssignmentPlanner(context, staffByEmail);
  const isImported = ({ row }) => !review.isSkipped(row);

  for (const [email, group] of groupBy(allRecords.filter(isImported), (record) => record.email)) {
    const existing = staffByEmail.get(email);
    checkAccount(review, group, existing, takenEmails);
    const records = group.filter(isImported);
    if (records.length === 0) continue;

    const { name } = records[0];
    const isRenamed = existing && !isSameName(existing.display_name, name);
    if (!existing || isRenamed) plan.staff.push({ email, display_name: name, is_new: !existing });
    const details = [
      !existing && email,
      isRenamed && `Was ${existing.display_name}`,
      ...records.flatMap((record) =>
        record.assignments.map((assignment) => planAssignment(record, assignment)),
      ),
    ].filter(Boolean);
    review.addRecord("staff", {
      isNew: !existing,
      rows: records.map(({ row }) => row),
      title: name,
      details,
    });
  }
}
