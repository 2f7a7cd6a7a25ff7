import { readFile } from "../read/readFile.js";
import { readOneRoster } from "../read/readOneRoster.js";
import { readSheet } from "../read/readSheet.js";
import { createClassDirectory } from "./classDirectory.js";
import { planPeriods } from "./planPeriods.js";
import { planStaff } from "./planStaff.js";
import { planStudents } from "./planStudents.js";
import { createReview } from "./review.js";

function createContext(options, roster) {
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
  return {
    options,
    roster,
    plan,
    review: createReview(options),
    classes: createClassDirectory(roster.classes),
  };
}

/** The roster is loaded after parsing, and the raw cells are dropped on return, to lower peak memory. */
async function readContent({ bytes, options, loadRoster }) {
  const { sheets, oneRosterFiles } = await readFile(bytes);
  const context = createContext(options, await loadRoster());
  const content = sheets ? readSheet(context, sheets) : readOneRoster(context, oneRosterFiles);
  return { context, content };
}

/** An existing class counts as changed when it gets a class teacher. */
function planClasses({ review, classes, plan }) {
  const changedIds = new Set(
    plan.assignments
      .filter(({ role }) => role === "class")
      .map((assignment) => assignment.class_id),
  );
  for (const schoolClass of classes.listUsed()) {
    if (schoolClass.is_new) {
      plan.classes.push(schoolClass);
      review.countRecord("classes", "added");
    } else {
      review.countRecord("classes", changedIds.has(schoolClass.id) ? "changed" : "unchanged");
    }
  }
}

/**
 * Compares the file in `bytes` with the snapshot that `loadRoster()` resolves to. Resolves to the
 * admin's `preview` and the `plan` that WRITE_STEPS carry out. `listTakenEmails(emails)` resolves to
 * those of other schools' staff.
 */
export async function planImport({ bytes, options, loadRoster, listTakenEmails }) {
  const { context, content } = await readContent({ bytes, options, loadRoster });
  const { review, plan, roster } = context;
  const leavers = content.students ? planStudents(context, content) : [];
  if (content.staff) {
    const takenEmails = await listTakenEmails(content.staff.map((record) => record.email));
    planStaff(context, content.staff, new Set(takenEmails));
  }
  if (content.periods) planPeriods(context, content.periods);
  planClasses(context);

  const { counts, ...reviewResult } = review.buildPreview();
  const preview = {
    kind: content.kind ?? null,
    has_changes: Object.values(plan).some((list) => list.length > 0),
    counts: { ...counts, leavers: plan.leavers.length },
    columns: content.columns ?? [],
    ...reviewResult,
    leavers,
  };
  return { preview, plan, rosterHash: roster.hash };
}
