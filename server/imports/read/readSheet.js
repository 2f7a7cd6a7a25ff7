import { compareByLabel } from "@chalkpost/rules/classes.js";
import { IMPORT_FIELD_LABELS, IMPORT_KIND_LABELS } from "@chalkpost/rules/imports.js";
import { groupBy } from "../../groupBy.js";
import { FileError } from "./FileError.js";
import { detectKind, isSensitiveHeader, matchHeaders, toHeaderKey } from "./headers.js";
import { readStaffRows, readTimetableRows } from "./staffRows.js";
import { readStudentRows } from "./studentRows.js";
import { describeColumns, mapRows, toTable } from "./table.js";
import { toExcerpt, toMatchKey } from "./text.js";

const ROW_READERS = {
  students: readStudentRows,
  staff: readStaffRows,
  timetable: readTimetableRows,
};
const REQUIRED_FIELDS = {
  students: ["full_name"],
  staff: ["full_name", "email"],
  timetable: ["weekday", "index", "subject", "starts", "ends"],
};

const toChoice = (value) => ({ value, label: value });

function chooseSheet({ review, options }, allSheets) {
  const sheets = allSheets.filter((sheet) => sheet.rows.length > 0);
  if (sheets.length === 0) throw new FileError("This file is empty.");
  if (sheets.length === 1) return sheets[0];
  const name = review.askChoice({
    option: "sheet",
    message: "Which sheet do you want to import?",
    choices: sheets.map((sheet) => toChoice(sheet.name)),
    answer: options.sheet,
  });
  return sheets.find((sheet) => sheet.name === name);
}

function chooseKind({ review, options }, headers) {
  return review.askChoice({
    option: "kind",
    message: "What does this file list?",
    choices: Object.entries(IMPORT_KIND_LABELS).map(([value, label]) => ({ value, label })),
    answer: options.kind ?? detectKind(headers),
  });
}

/** The recognised headers, overridden by `chosenColumns`. A column feeds one field. */
function buildMapping(kind, headers, chosenColumns) {
  let entries = Object.entries(matchHeaders(kind, headers));
  for (const [field, chosenHeader] of Object.entries(chosenColumns)) {
    if (!Object.hasOwn(IMPORT_FIELD_LABELS[kind], field))
      throw new FileError(`“${field}” can't be imported from this kind of file.`);
    const header =
      chosenHeader && headers.find((name) => toHeaderKey(name) === toHeaderKey(chosenHeader));
    if (chosenHeader && !header)
      throw new FileError(`This file has no column called “${chosenHeader}”.`);
    if (header && isSensitiveHeader(header))
      throw new FileError(`“${header}” looks private, so it is never imported.`);
    entries = entries.filter(
      ([otherField, otherHeader]) => otherField !== field && otherHeader !== header,
    );
    if (header) entries.push([field, header]);
  }
  return Object.fromEntries(entries);
}

function askForColumns({ review, options }, kind, mapping, columns) {
  const choices = columns
    .filter((column) => !column.sensitive)
    .map(({ header, samples }) => ({ ...toChoice(header), description: samples.join(", ") }));
  for (const [field, label] of Object.entries(IMPORT_FIELD_LABELS[kind])) {
    const isMapped =
      mapping[field] || (field === "full_name" && mapping.given_name && mapping.family_name);
    const isMissing = REQUIRED_FIELDS[kind].includes(field) && !isMapped;
    const hasDuplicate =
      !options.columns[field] &&
      columns.some(
        (column) =>
          !column.field && column.header.toLowerCase() === `${mapping[field]} (2)`.toLowerCase(),
      );
    if (!isMissing && !hasDuplicate) continue;
    const cause = hasDuplicate ? `Two columns are called “${mapping[field]}”. ` : "";
    review.askChoice({
      option: "columns",
      key: field,
      message: `${cause}Which column holds “${label}”?`,
      choices,
    });
  }
}

function askForClass({ review, options, roster }) {
  review.addQuestion({
    option: "class_name",
    type: "class",
    message: "Which class is this, or which column holds the class?",
    required: true,
    choices: roster.classes.toSorted(compareByLabel).map(({ label }) => toChoice(label)),
    answer: options.class_name,
  });
}

function filterBySchool({ review, options }, rows) {
  const getSchool = (row) => toExcerpt(row.values.school ?? "");
  const rowsBySchool = groupBy(rows, (row) => toMatchKey(getSchool(row)));
  const schools = [...rowsBySchool.values()].map(([row]) => getSchool(row)).filter(Boolean);
  if (schools.length === 0 || (schools.length === 1 && !options.school)) return rows;

  const school = review.askChoice({
    option: "school",
    message: "Which school is yours?",
    choices: schools.map(toChoice),
    answer: options.school,
  });
  if (!school) return [];
  for (const row of rowsBySchool.get("") ?? []) review.addError(row, "school", "Enter the school");
  return rowsBySchool.get(toMatchKey(school));
}

/** Returns `{ kind, columns }` and, once no required question is open, the records of that kind. */
export function readSheet(context, sheets) {
  const { review, options } = context;
  const sheet = chooseSheet(context, sheets);
  if (!sheet) return {};
  const table = toTable(sheet.rows);
  if (table.rows.length === 0) review.addError(null, null, "There are no rows below the header.");
  for (const { number } of table.unreadRows)
    review.addWarning(null, null, `Row ${number} is above the header, so it isn't imported.`);

  const kind = chooseKind(context, table.headers);
  if (!kind) return {};
  const mapping = buildMapping(kind, table.headers, options.columns);
  const columns = describeColumns(table, mapping);
  const rows = filterBySchool(context, mapRows(review, table, mapping));
  askForColumns(context, kind, mapping, columns);
  if (kind !== "staff" && !mapping.class) askForClass(context);
  if (review.needsAnswer()) return { kind, columns };
  return { kind, columns, ...ROW_READERS[kind](context, rows, mapping) };
}
