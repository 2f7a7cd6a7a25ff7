import { compareByLabel } from "@chalkpost/rules/classes.js";
import { sql } from "../database/sql.js";
import { toSinglePage } from "../http/pagination.js";
import {
  BOOLEAN,
  defineArray,
  defineObject,
  definePage,
  INTEGER,
  STRING,
  UUID,
} from "../http/responseSchemas.js";

const vacancyResponse = defineObject({
  id: UUID,
  label: STRING,
  needs_class_teacher: BOOLEAN,
  periods: defineArray(
    defineObject({ id: UUID, weekday: INTEGER, index: INTEGER, subject: STRING }),
  ),
});

async function listVacancies(db, actor) {
  const classes = await db.queryRows(sql`
    SELECT c.id, c.label, t.class_id IS NULL AS needs_class_teacher, coalesce(vacant.periods, '[]') AS periods
    FROM classes c
    LEFT JOIN class_teachers t ON t.class_id = c.id,
    LATERAL (
      SELECT json_agg(p ORDER BY p.weekday, p.index) AS periods
      FROM periods p WHERE p.class_id = c.id AND p.teacher_id IS NULL AND p.archived_at IS NULL
    ) vacant
    WHERE c.school_id = ${actor.schoolId} AND c.archived_on IS NULL
      AND (t.class_id IS NULL OR vacant.periods IS NOT NULL)`);
  return toSinglePage(classes.sort(compareByLabel));
}

export function registerVacancyRoutes(app, { db }) {
  app.get("/admin/vacancies", {
    access: "admin",
    schema: {
      summary: "List the classes that lack a class teacher or have periods without a teacher",
      response: { 200: definePage(vacancyResponse) },
    },
    handler: ({ actor }) => listVacancies(db, actor),
  });
}
