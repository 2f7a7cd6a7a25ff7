// Writes that are meant to commit on their own: an import's progress, and the end of a session
// whose refresh is refused.
const INDEPENDENT_WRITES = {
  "POST /admin/imports/:id/apply": "imports",
  "POST /auth/refresh": "sessions",
};

export function omitIndependentWrites(label, changedTables) {
  return changedTables.filter((table) => table !== INDEPENDENT_WRITES[label]);
}
