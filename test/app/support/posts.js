import { fillFields, runAndFlush } from "./actions.js";
import { startTeacherApp } from "./testApp.js";

export async function startEditor(...controlNames) {
  const app = await startTeacherApp(...controlNames);
  await fillFields({ Title: "Volcanoes" });
  return app;
}

export function unassignTeacher(app) {
  const assignment = app.db.assignments.find({ staff_id: app.teacher.id });
  return runAndFlush(() => app.admin.send("DELETE", `/admin/assignments/${assignment.id}`));
}
