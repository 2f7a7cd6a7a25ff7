import { groupBy } from "../../groupBy.js";
import { CELL_SCHEMAS, readCell, readName } from "./cells.js";
import { createGuardianFilter, readGuardian } from "./contacts.js";
import {
  chooseStudentClass,
  findClassTeacherEnrolments,
  includesDate,
  listCurrentEnrolments,
  readClassNames,
  readDateRange,
} from "./oneRosterClasses.js";
import {
  hasKeyword,
  isDeleted,
  isDeltaExport,
  readOneRosterTables,
  splitIds,
} from "./oneRosterTables.js";
import { readStaffMember } from "./staffRows.js";

const STAFF_ROLES = ["teacher", "aide", "administrator", "principal", "siteadministrator"];
const CONTACT_RELATIONS = new Map([
  ["parent", "Parent"],
  ["guardian", "Guardian"],
  ["relative", "Relative"],
]);

function chooseSchool({ review, options }, { orgs, classes }) {
  const names = new Map(orgs.map(({ values }) => [values.id, values.name]));
  const schoolIds = new Set([
    ...orgs
      .filter((row) => hasKeyword(row, "type", "school") && !isDeleted(row))
      .map((row) => row.values.id),
    ...classes.map((row) => row.values.school).filter(Boolean),
  ]);
  if (schoolIds.size <= 1) return undefined;
  const choices = [...schoolIds].map((id) => ({ value: id, label: names.get(id) || id }));
  const answer = choices.find(({ value, label }) => [value, label].includes(options.school))?.value;
  return review.askChoice({ option: "school", message: "Which school is yours?", choices, answer });
}

function chooseDate({ review, options, roster }) {
  const date = options.as_of ?? roster.today;
  review.addQuestion({
    option: "as_of",
    type: "date",
    message: "Use the classes as they are on",
    required: false,
    choices: [],
    answer: date,
  });
  return date;
}

/** Version 1.1 has a person's role in users.csv, and 1.2 has their roles in roles.csv. */
function listPeople(review, tables, enrolments, { schoolId, date }) {
  const currentRoles = tables.roles.filter(
    (row) => !isDeleted(row) && includesDate(readDateRange(review, row), date),
  );
  const rolesByUserId = groupBy(currentRoles, (row) => row.values.user_id);
  const enrolmentsByUserId = groupBy(enrolments, ({ row }) => row.values.user_id);
  const listRoleNames = (roleRows) => roleRows.map(({ values }) => values.role.toLowerCase());
  const people = new Map();
  for (const row of tables.users.filter((user) => !isDeleted(user))) {
    const id = row.values.external_id;
    if (!id || people.has(id)) {
      review.addError(row, "external_id", "Each person needs an ID of their own");
      continue;
    }
    const roleRows = rolesByUserId.get(id) ?? [row];
    const ownEnrolments = enrolmentsByUserId.get(id) ?? [];
    const isAtSchool = ({ values }) =>
      !schoolId || ownEnrolments.length > 0 || splitIds(values.org_ids).includes(schoolId);
    people.set(id, {
      row,
      enrolments: ownEnrolments,
      roles: listRoleNames(roleRows),
      schoolRoles: listRoleNames(roleRows.filter(isAtSchool)),
      agents: new Set(),
    });
  }
  linkAgents(people);
  return [...people.values()];
}

/** Either side may name the link between a student and a contact. */
function linkAgents(peopleById) {
  for (const person of peopleById.values()) {
    for (const agent of splitIds(person.row.values.agent_ids).flatMap(
      (id) => peopleById.get(id) ?? [],
    )) {
      person.agents.add(agent);
      agent.agents.add(person);
    }
  }
}

function listContacts(student) {
  return [...student.agents].flatMap(({ row, roles }) => {
    const relation = roles.map((role) => CONTACT_RELATIONS.get(role)).find(Boolean);
    return relation ? { row, prefix: "", relation } : [];
  });
}

/** `classId` is null for a student of a delta export who keeps their class. */
function readStudents(context, placements, classNames, isDelta) {
  const { review, classes } = context;
  const isGuardian = createGuardianFilter(
    context,
    placements.flatMap(({ student }) => listContacts(student)),
  );
  return placements.flatMap(({ student, classRow }) => {
    const { row, enrolments } = student;
    if (enrolments.length === 0 && !isDelta) {
      review.addWarning(
        row,
        "external_id",
        "Not imported, because this student is in no class on that date",
      );
      return [];
    }
    const schoolClass = classNames.get(classRow);
    if (classRow && !schoolClass)
      review.skipRow(row, "external_id", "Not imported, because this student's class isn't");
    return {
      rows: [row],
      name: readName(review, row) ?? "",
      externalId: readCell(review, row, "external_id", CELL_SCHEMAS.externalId),
      classId: schoolClass ? classes.resolveId(schoolClass) : null,
      rollNo: null,
      guardians: listContacts(student)
        .filter(isGuardian)
        .map((contact) => readGuardian(review, contact)),
    };
  });
}

function readStaff(review, people, classNames, classTeacherEnrolments) {
  return people
    .filter(({ schoolRoles }) => schoolRoles.some((role) => STAFF_ROLES.includes(role)))
    .map(({ row, enrolments }) => {
      const assignments = enrolments
        .filter(
          (enrolment) =>
            hasKeyword(enrolment.row, "role", "teacher") && classNames.has(enrolment.classRow),
        )
        .map((enrolment) => ({
          schoolClass: classNames.get(enrolment.classRow),
          role: classTeacherEnrolments.has(enrolment) ? "class" : "subject",
        }));
      return readStaffMember(review, row, assignments);
    });
}

/** Like readSheet. For a delta export, `leaverExternalIds` limits who is offered as a leaver. */
export function readOneRoster(context, files) {
  const { review } = context;
  const kind = "oneroster";
  const tables = readOneRosterTables(review, files);
  const scope = { schoolId: chooseSchool(context, tables), date: chooseDate(context) };
  if (review.needsAnswer()) return { kind };
  const enrolments = listCurrentEnrolments(review, tables, scope);
  if (!enrolments) return { kind };
  if (tables.roles.length === 0 && !tables.users.some((row) => row.values.role || isDeleted(row))) {
    review.addError(
      null,
      null,
      "Nobody in this zip has a role. It needs a roles.csv, or a “role” column in users.csv.",
    );
    return { kind };
  }

  const people = listPeople(review, tables, enrolments, scope);
  const placements = people
    .filter(({ schoolRoles }) => schoolRoles.includes("student"))
    .map((student) => ({
      student,
      classRow: chooseStudentClass(context, student.row, student.enrolments),
    }));
  const classNames = readClassNames(
    review,
    new Set(placements.flatMap(({ classRow }) => classRow ?? [])),
  );
  const isDelta = isDeltaExport(tables);
  return {
    kind,
    students: readStudents(context, placements, classNames, isDelta),
    staff: readStaff(review, people, classNames, findClassTeacherEnrolments(enrolments)),
    leaverExternalIds: isDelta
      ? new Set(tables.users.filter(isDeleted).map((row) => row.values.external_id))
      : null,
  };
}
