import { randomUUID } from "node:crypto";
import { formatClassLabel } from "../../rules/classes.js";
import { createForbiddenError, createValidationError, requireFound } from "./errors.js";

// Clock changes of 2026 and 2027, as [instant, minutes east of UTC].
const OFFSET_CHANGES = {
  "Europe/London": [
    ["2026-10-25T01:00Z", 0],
    ["2027-03-28T01:00Z", 60],
  ],
  "Pacific/Auckland": [
    ["2026-09-26T14:00Z", 780],
    ["2027-04-03T14:00Z", 720],
  ],
};

const TABLE_NAMES = [
  "users",
  "sessions",
  "staff",
  "classes",
  "assignments",
  "periods",
  "students",
  "guardians",
  "registers",
  "entries",
  "receipts",
  "activities",
  "broadcasts",
  "broadcastReads",
  "threads",
  "messages",
  "uploads",
];

/** Rows in insertion order. A `filter` is an object whose fields a row must equal. */
function createTable() {
  const rows = new Set();
  const list = (filter = {}) =>
    [...rows].filter((row) =>
      Object.entries(filter).every(([field, value]) => row[field] === value),
    );
  const find = (filter) => list(filter)[0];

  function insert(fields) {
    const row = { id: randomUUID(), ...fields };
    rows.add(row);
    return row;
  }

  return {
    list,
    find,
    insert,
    get: (id) => requireFound(find({ id })),
    findOrInsert: (filter, fields) => find(filter) ?? insert({ ...filter, ...fields }),
    remove(row) {
      rows.delete(row);
    },
  };
}

export function createDatabase(timezone) {
  const school = {
    id: randomUUID(),
    name: "Oakfield Primary",
    timezone,
    family_mail: false,
  };
  return {
    school,
    calendar: { school_days: [1, 2, 3, 4, 5], closed_days: [] },
    utcOffsets: OFFSET_CHANGES[timezone].map(([instant, minutes]) => ({
      from: Date.parse(instant),
      minutes,
    })),
    ...Object.fromEntries(TABLE_NAMES.map((name) => [name, createTable()])),
  };
}

export const toPage = (items) => ({ items, next: null });

export function getClassLabel(db, classId) {
  const { name, section } = db.classes.get(classId);
  return formatClassLabel(name, section);
}

export function requireAssignment({ db, user }, classId) {
  db.classes.get(classId);
  const assignment = db.assignments.find({ staff_id: user.id, class_id: classId });
  if (!assignment) throw createForbiddenError("You aren't assigned to this class");
  return assignment;
}

export function requireAuthor({ user }, post) {
  if (post.author_id === user.id) return post;
  throw createForbiddenError("Only the teacher who wrote this can change it");
}

export function requireUploads(db, photoKeys) {
  if (photoKeys.every((id) => db.uploads.find({ id }))) return;
  throw createValidationError(
    { photo_keys: "A photo didn't arrive. Add it again." },
    "photo_missing",
  );
}

/** Inserts an entry, activity or broadcast once per client_id. */
export function insertPost({ db, user }, table, { client_id: clientId, ...fields }) {
  requireUploads(db, fields.photo_keys ?? []);
  return table.findOrInsert({ author_id: user.id, client_id: clientId ?? randomUUID() }, fields);
}

export function toPostResponse(db, { client_id, ...post }) {
  return {
    ...post,
    class_label: post.class_id && getClassLabel(db, post.class_id),
    author_name: db.staff.get(post.author_id).display_name,
  };
}
