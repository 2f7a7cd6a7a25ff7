import { readFile } from "../read/readFile.js";
import { readOneRoster } from "../read/readOneRoster.js";
import { readSheet } from "../read/readSheet.js";
import { createClassDirectory } from "./classDirectory.js";
import { planPeriods } from "./planPeriods.js";
import { planStaff } from "./planStaff.js";
import { planStudents } from "./planStudents.js";
import { createReview } from "./review.js";

async function readContent(context, bytes) {
  const { sheets, oneRosterFiles } = await readFile(bytes);
  return sheets ? readSheet(context, sheets) : readOneRoster(context, oneRosterFiles);
}

/**
 * Compares a file with `roster`, a roster snapshot. Resolves to the admin's `preview` and the `plan`
 * that WRITE_STEPS carry out. `listTakenEmails(emails)` resolves to those of other schools' staff.
 */
export async function planImport({ bytes, options, roster, listTakenEmails }) {
  const review = createReview(options);
  const classes = createClassDirectory(roster.classes);
  const plan = {
    classes: [],
    staff: [],
    assignments: [],
    periods: [],
    students: [],
    enrolments: [],
    roll_numbers: [],
    leavers: [],
    guardians: [],
  };
  const context = { options, roster, review, classes, plan };

  const content = await readContent(context, bytes);
  const leavers = content.students ? planStudents(context, content) : [];
  if (content.staff) {
    const takenEmails = await listTakenEmails(content.staff.map((record) => record.email));
    planStaff(context, content.staff, new Set(takenEmails));
  }
  if (content.periods) planPeriods(context, content.periods);
  for (const schoolClass of classes.listUsed()) {
    review.countRecord("classes", schoolClass.is_new ? "added" : "unchanged");
    if (schoolClass.is_new) plan.classes.push(schoolClass);
  }

  const { counts, ...reviewResult } = review.buildPreview();
  const preview = {
    kind: content.kind ?? null,
    has_changes: Object.values(plan).some((list) => list.length > 0),
    counts: { ...counts, leavers: plan.leavers.length },
    columns: content.columns ?? [],
    ...reviewResult,
    leavers,
  };
  return { preview, plan };
}
