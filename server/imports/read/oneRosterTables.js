import { FileError } from "./FileError.js";
import { toHeaderKey } from "./headers.js";
import { mapRows, toTable } from "./table.js";

// Each maps a field to its OneRoster column.
const TABLES = {
  manifest: { required: {}, optional: { name: "propertyName", value: "value" } },
  orgs: { required: { id: "sourcedId" }, optional: { name: "name", type: "type" } },
  academicSessions: {
    required: { id: "sourcedId" },
    optional: { starts_on: "startDate", ends_on: "endDate" },
  },
  users: {
    required: { external_id: "sourcedId", given_name: "givenName", family_name: "familyName" },
    optional: {
      role: "role",
      org_ids: "orgSourcedIds",
      email: "email",
      phone: "phone",
      agent_ids: "agentSourcedIds",
    },
  },
  roles: {
    required: { user_id: "userSourcedId", role: "role" },
    optional: { org_ids: "orgSourcedId", starts_on: "beginDate", ends_on: "endDate" },
  },
  classes: {
    required: { id: "sourcedId", class: "title" },
    optional: {
      code: "classCode",
      type: "classType",
      school: "schoolSourcedId",
      term_ids: "termSourcedIds",
    },
  },
  enrollments: {
    required: { class_id: "classSourcedId", user_id: "userSourcedId", role: "role" },
    optional: { primary: "primary", starts_on: "beginDate", ends_on: "endDate" },
  },
};

function readTable(review, files, tableName) {
  const fileName = `${tableName}.csv`;
  const fileRows = files[fileName.toLowerCase()] ?? [];
  if (fileRows.length === 0) return [];

  const table = toTable(fileRows, 0);
  const { required, optional } = TABLES[tableName];
  const mapping = {};
  for (const [field, column] of Object.entries({ ...required, ...optional, status: "status" })) {
    const header = table.headers.find((name) => toHeaderKey(name) === toHeaderKey(column));
    if (!header && required[field]) throw new FileError(`${fileName} has no “${column}” column.`);
    mapping[field] = header ?? column;
  }
  return mapRows(review, table, mapping, fileName);
}

/** Maps each table's name to its rows. A missing file has none, whatever the manifest says. */
export function readOneRosterTables(review, files) {
  return Object.fromEntries(
    Object.keys(TABLES).map((name) => [name, readTable(review, files, name)]),
  );
}

export const splitIds = (text) => text.split(/ ?, ?/).filter(Boolean);

export const hasKeyword = (row, field, keyword) => row.values[field].toLowerCase() === keyword;

export const isDeleted = (row) => hasKeyword(row, "status", "tobedeleted");

/** Bulk rows carry no status, though some systems write "active" on all of them. */
export function isDeltaExport({ manifest, users }) {
  const isDeclared = manifest.some(
    (row) => hasKeyword(row, "name", "file.users") && hasKeyword(row, "value", "delta"),
  );
  return users.every((row) => row.values.status) && (isDeclared || users.some(isDeleted));
}
