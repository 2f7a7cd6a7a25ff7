import { unzipSync } from "fflate";

/** Maps each path in the zip file `bytes` to a Buffer. */
export function readZipFiles(bytes) {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([path, content]) => [path, Buffer.from(content)]));
}

export function withdrawStudent(admin, student, fields) {
  return admin.client.requestBody("PATCH", `/admin/students/${student.id}`, {
    active: false,
    ...fields,
  });
}

/** Newest first. */
export async function listAuditEntries(admin, action) {
  const { items } = await admin.client.read("/admin/audit-log");
  return items.filter((entry) => entry.action === action);
}

export const mapToNewClass = ({ id }, name) => ({ class_id: id, outcome: "move", name });
export const mapToLeaving = ({ id }) => ({ class_id: id, outcome: "leave" });
export const mapToUnchanged = ({ id }) => ({ class_id: id, outcome: "keep" });

/** Returns `input` with the hash of its preview: the body of POST /admin/year-end. */
export async function confirmPreview(admin, input) {
  const preview = await admin.client.create("/admin/year-end/preview", input);
  return { ...input, preview_hash: preview.preview_hash };
}

/** Previews and applies `input`, and returns the open classes by label. */
export async function endSchoolYear(admin, input) {
  await admin.client.create("/admin/year-end", await confirmPreview(admin, input));
  const { items } = await admin.client.read("/admin/classes");
  return Object.fromEntries(items.map((schoolClass) => [schoolClass.label, schoolClass]));
}
