import {
  CELL_SCHEMAS,
  filterActiveRows,
  hasValue,
  readCell,
  readClass,
  readName,
} from "./cells.js";
import { toMatchKey } from "./text.js";

/** "5A, 5B" lists two classes, unless one class has that whole name. */
function splitClassNames(roster, text) {
  if (roster.classes.some(({ label }) => toMatchKey(label) === toMatchKey(text))) return [text];
  return text.split(/ ?[,;] ?/).filter(Boolean);
}

export function readStaffMember(review, row, assignments) {
  return {
    row,
    name: readName(review, row),
    email: readCell(review, row, "email", CELL_SCHEMAS.email),
    assignments,
  };
}

export function readStaffRows({ review, roster }, rows) {
  const staff = filterActiveRows(review, rows).map((row) => {
    const classNames = hasValue(row, "class") ? splitClassNames(roster, row.values.class) : [];
    return readStaffMember(
      review,
      row,
      classNames.map((name) => ({ schoolClass: readClass(review, row, name), role: "class" })),
    );
  });
  return { staff };
}

export function readTimetableRows({ review, options }, rows) {
  const periods = rows.map((row) => {
    const starts = readCell(review, row, "starts", CELL_SCHEMAS.time);
    const ends = readCell(review, row, "ends", CELL_SCHEMAS.time);
    if (starts && ends && ends <= starts)
      review.addError(row, "ends", "The period must end after it starts");
    return {
      row,
      schoolClass: readClass(review, row, row.values.class ?? options.class_name),
      weekday: readCell(review, row, "weekday", CELL_SCHEMAS.weekday),
      index: readCell(review, row, "index", CELL_SCHEMAS.periodIndex),
      subject: readCell(review, row, "subject", CELL_SCHEMAS.subject),
      teacher: hasValue(row, "teacher") ? row.values.teacher : null,
      starts,
      ends,
    };
  });
  return { periods };
}
