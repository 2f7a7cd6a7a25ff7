// Writes that are meant to commit on their own: an import's progress, and the read mark of a shown chat.
const INDEPENDENT_WRITES = {
  "POST /admin/imports/:id/apply": "imports",
};

export function omitIndependentWrites(label, changedTables) {
  return changedTables.filter((table) => table !== INDEPENDENT_WRITES[label]);
}
