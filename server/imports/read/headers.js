import { GUARDIAN_NUMBERS } from "@chalkpost/rules/imports.js";
import { groupBy } from "../../groupBy.js";
import { splitWords } from "./text.js";

export const MAX_TITLE_ROWS = 30;

// Synonyms are header keys (see toHeaderKey), the most specific first.
const NAME_SYNONYMS = {
  full_name: ["fullname", "name", "displayname"],
  given_name: [
    "firstname",
    "givenname",
    "givennames",
    "forename",
    "forenames",
    "legalforename",
    "legalfirstname",
    "first",
  ],
  family_name: ["lastname", "surname", "familyname", "legalsurname", "legallastname", "last"],
};
const EMAIL_SYNONYMS = ["email", "emailaddress", "emailid", "workemail", "mail"];
const CLASS_SYNONYMS = [
  "class",
  "classname",
  "homeroom",
  "form",
  "registration",
  "registrationgroup",
  "reggroup",
  "reg",
  "tutorgroup",
];
const COMMON_SYNONYMS = {
  section: ["section", "division"],
  school: ["school", "schoolname", "schoolid", "schoolsisid", "schoolcode", "schoolurn"],
};

const FIELD_SYNONYMS = {
  students: {
    ...NAME_SYNONYMS,
    ...COMMON_SYNONYMS,
    full_name: [...NAME_SYNONYMS.full_name, "student", "pupil", "child", "nameofstudent"],
    class: CLASS_SYNONYMS,
    external_id: [
      "externalid",
      "sisid",
      "studentid",
      "pupilid",
      "childid",
      "admissionnumber",
      "admissionno",
      "admno",
      "studentnumber",
      "studentno",
      "upn",
      "id",
    ],
    roll_no: ["rollnumber", "rollno", "roll"],
    status: ["status", "enrolmentstatus", "enrollmentstatus", "active"],
  },
  staff: {
    ...NAME_SYNONYMS,
    ...COMMON_SYNONYMS,
    full_name: [...NAME_SYNONYMS.full_name, "teacher", "staff", "staffmember"],
    email: EMAIL_SYNONYMS,
    class: ["classteacherof", ...CLASS_SYNONYMS],
    status: ["status", "active"],
  },
  timetable: {
    ...COMMON_SYNONYMS,
    class: CLASS_SYNONYMS,
    weekday: ["day", "weekday", "dayofweek"],
    index: ["period", "periodnumber", "periodno", "index", "lesson", "slot"],
    subject: ["subject", "subjectname", "course"],
    teacher: ["teacheremail", "staffemail", "email", "teacher", "teachername", "staff"],
    starts: ["starts", "start", "starttime", "from", "begins"],
    ends: ["ends", "end", "endtime", "to", "finish"],
  },
};

const GUARDIAN_SYNONYMS = {
  ...NAME_SYNONYMS,
  relation: ["relation", "relationship", "relationshiptostudent", "relationshiptochild", "type"],
  email: EMAIL_SYNONYMS,
  phone: [
    "mobile",
    "mobilenumber",
    "mobileno",
    "mobilephone",
    "cellphone",
    "phone",
    "phonenumber",
    "phoneno",
    "telephone",
    "tel",
  ],
};

const SUBJECT_PREFIXES = {
  students: /^(student|pupil|child|learner)/,
  staff: /^(staff|teacher|employee)/,
  timetable: /^(lesson|period)/,
};
const GUARDIAN_HEADER =
  /^(parentguardian|parentcarer|parent|guardian|carer|mother|father|emergencycontact|contact)?(\d?)(\D*)(\d?)$/;
const IMPLIED_RELATIONS = {
  mother: "Mother",
  father: "Father",
  emergencycontact: "Emergency contact",
};
const SENSITIVE_HEADER =
  /passw|passcode|pwd|^pin$|health|medic|allerg|nhs|disabilit|income|salary|freeschoolmeal|lunchstatus|ethnic|religio|socialsecurity|^ssn$/;

/** "Mother's E-mail" and "MOTHER_EMAIL" both become "motheremail". */
export function toHeaderKey(header) {
  return splitWords(header.replace(/['’]s\b|\(s\)/gi, "")).join("");
}

export function isSensitiveHeader(header) {
  return SENSITIVE_HEADER.test(toHeaderKey(header));
}

/** "Student name" is preferred to "Name". */
function findHeader(kind, headers, synonyms) {
  const keys = headers.map(toHeaderKey);
  for (const synonym of synonyms) {
    const prefixedIndex = keys.findIndex(
      (key) => key !== synonym && key.replace(SUBJECT_PREFIXES[kind], "") === synonym,
    );
    const header = headers[prefixedIndex] ?? headers[keys.indexOf(synonym)];
    if (header) return header;
  }
  return undefined;
}

function parseGuardianHeader(header) {
  const key = toHeaderKey(header).replace(/contact(number|no)$/, "phone");
  const [, role = "", leadingNumber, suffix, trailingNumber] = key.match(GUARDIAN_HEADER) ?? [];
  const synonym = role && suffix === "" ? "name" : suffix;
  const attribute = Object.keys(GUARDIAN_SYNONYMS).find((name) =>
    GUARDIAN_SYNONYMS[name].includes(synonym),
  );
  if (!attribute || (!role && (attribute in NAME_SYNONYMS || synonym === "type"))) return null;
  return { header, role, attribute, number: leadingNumber || trailingNumber || "1" };
}

/** The relation that a header such as "Mother's name" states. */
export function getImpliedRelation(header) {
  return IMPLIED_RELATIONS[parseGuardianHeader(header)?.role];
}

/** A bare "E-mail" could be the student's, so it is a guardian's only beside exactly one named guardian. */
function resolveGuardianRole(column, columns) {
  if (column.role && column.role !== "contact") return column.role;
  const namedRoles = new Set(
    columns
      .filter((other) => other.number === column.number && other.attribute in NAME_SYNONYMS)
      .map((other) => other.role),
  );
  return namedRoles.size === 1 ? [...namedRoles][0] : column.role;
}

function matchGuardianHeaders(headers) {
  const columns = headers.toSorted().map(parseGuardianHeader).filter(Boolean);
  const columnsByGuardian = groupBy(
    columns.filter((column) => resolveGuardianRole(column, columns)),
    (column) => `${column.number} ${resolveGuardianRole(column, columns)}`,
  );
  const guardianKeys = [...columnsByGuardian.keys()].sort();
  const mapping = {};
  for (const number of GUARDIAN_NUMBERS) {
    for (const { header, role, attribute } of columnsByGuardian.get(guardianKeys[number - 1]) ??
      []) {
      const field = `guardian_${number}_${attribute}`;
      if (role || !mapping[field]) mapping[field] = header;
    }
  }
  return mapping;
}

function matchOwnHeaders(kind, headers) {
  const matches = Object.entries(FIELD_SYNONYMS[kind]).map(([field, synonyms]) => [
    field,
    findHeader(kind, headers, synonyms),
  ]);
  const { full_name: nameHeader, ...mapping } = Object.fromEntries(
    matches.filter(([, header]) => header),
  );
  // Beside "Surname" alone, "Name" is the first name.
  const nameField = mapping.family_name && !mapping.given_name ? "given_name" : "full_name";
  return nameHeader ? { ...mapping, [nameField]: nameHeader } : mapping;
}

/** Returns `{ [field]: header }` for the headers that are recognised. */
export function matchHeaders(kind, headers) {
  return {
    ...matchOwnHeaders(kind, headers),
    ...(kind === "students" && matchGuardianHeaders(headers)),
  };
}

export function countKnownHeaders(cells) {
  const isKnownKey = (key) =>
    Object.entries(FIELD_SYNONYMS).some(([kind, fields]) =>
      Object.values(fields).some(
        (synonyms) =>
          synonyms.includes(key) || synonyms.includes(key.replace(SUBJECT_PREFIXES[kind], "")),
      ),
    );
  return cells.map(toHeaderKey).filter(isKnownKey).length;
}

/** Returns undefined for names and addresses that could be either students' or staff's. */
export function detectKind(headers) {
  const hasHeader = (pattern) => headers.some((header) => pattern.test(toHeaderKey(header)));
  const timetable = matchOwnHeaders("timetable", headers);
  if (timetable.weekday && (timetable.subject || timetable.index)) return "timetable";
  if (
    hasHeader(/^(student|pupil|child|learner|parent|guardian|carer|mother|father|roll|admission)/)
  )
    return "students";
  if (hasHeader(/^(staff|employee|job|classteacherof|isadmin|admin$)/)) return "staff";
  return matchOwnHeaders("staff", headers).email || countKnownHeaders(headers) === 0
    ? undefined
    : "students";
}
