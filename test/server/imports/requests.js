import assert from "node:assert/strict";

export function buildUpload(content, options = {}) {
  const formData = new FormData();
  formData.append("options", JSON.stringify(options));
  formData.append("file", new Blob([content]), "roster");
  return formData;
}

export function previewFile(admin, content, options) {
  return admin.client.create("/admin/imports", buildUpload(content, options));
}

export function requestApply(admin, preview) {
  return admin.client.post(`/admin/imports/${preview.id}/apply`);
}

/** Previews and applies `content`, and resolves to the preview. */
export async function importFile(admin, content, options) {
  const preview = await previewFile(admin, content, options);
  const { status, body } = await requestApply(admin, preview);
  assert.equal(status, 200, JSON.stringify([body, preview.questions, preview.problems]));
  return preview;
}

/** Each problem as `[severity, row, column]`. */
export function listProblemLocations(preview) {
  return preview.problems.map(({ severity, row, column }) => [severity, row, column]);
}

/** Each active student as "class roll_no name", sorted. */
export async function listStudents(admin) {
  const { items } = await admin.client.read("/admin/students");
  return items
    .filter((student) => student.active)
    .map((student) => `${student.class_label} ${student.roll_no} ${student.full_name}`)
    .sort();
}

export async function listItems(admin, resourceName) {
  return (await admin.client.read(`/admin/${resourceName}`)).items;
}
