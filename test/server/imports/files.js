import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";

const CLASS_SIZE = 30;
const GIVEN_NAMES = "Amir Bea Chen Dara Éloïse Freya Göran Hana Ивана Jia Kofi ليلى Mateo".split(
  " ",
);
const SURNAMES = "Haddad Ortega Zhao Nowak O'Brien Lund Mensah 佐藤 Petrov Nguyễn Boateng".split(
  " ",
);
const SUBJECTS = ["Maths", "English", "Science", "History", "Art", "Music"];
const WEEKDAY_NAMES = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"];

const listIndexes = (length) => Array.from({ length }, (item, index) => index);
const buildName = (index, familyIndex = index) =>
  `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${SURNAMES[familyIndex % SURNAMES.length]}`;
const buildClassName = (index) => `${Math.floor(index / 5) + 1}${"ABCDE"[index % 5]}`;

export const buildTeacherEmail = (index, domain) => `teacher${index}@${domain}`;

export const toCsv = (rows, options) => Papa.unparse(rows, options);

/** `files` maps paths to text or bytes. */
export function toZip(files) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === "string" ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}

function buildSheetXml(rows) {
  function buildCellXml(value, reference) {
    if (typeof value === "number") return `<c r="${reference}"><v>${value}</v></c>`;
    return `<c r="${reference}" t="inlineStr"><is><t>${value.replaceAll("&", "&amp;").replaceAll("<", "&lt;")}</t></is></c>`;
  }
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((value, index) =>
      buildCellXml(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join("")}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join("")}</sheetData></worksheet>`;
}

/** `sheets` maps names to rows. A cell is text or a number. */
export function toWorkbook(sheets) {
  const namespace = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const names = Object.keys(sheets);
  const sheetsXml = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`,
  );
  const relationshipsXml = names.map(
    (name, index) =>
      `<Relationship Id="sheet${index}" Type="${namespace}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  return toZip({
    "xl/workbook.xml": `<workbook xmlns:r="${namespace}"><sheets>${sheetsXml.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relationshipsXml.join("")}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, index) => [`xl/worksheets/sheet${index}.xml`, buildSheetXml(sheets[name])]),
    ),
  });
}

/** The rows of a school in classes of 30, with two guardians a student and a teacher a class. */
export function buildSchoolRows(studentCount, domain) {
  const classIndexes = listIndexes(Math.ceil(studentCount / CLASS_SIZE));
  const students = listIndexes(studentCount).map((index) => [
    `S${index + 1}`,
    buildName(index),
    buildClassName(Math.floor(index / CLASS_SIZE)),
    (index % CLASS_SIZE) + 1,
    ...["mother", "father"].flatMap((relation, offset) => [
      buildName(index + offset + 1, index),
      `${relation}${index}@${domain}`,
      "07700 900123",
    ]),
  ]);
  const timetable = classIndexes.flatMap((classIndex) =>
    WEEKDAY_NAMES.flatMap((weekday) =>
      SUBJECTS.map((subject, index) => [
        buildClassName(classIndex),
        weekday,
        index + 1,
        subject,
        buildTeacherEmail((classIndex + index) % classIndexes.length, domain),
        `${9 + index}:00`,
        `${9 + index}:50`,
      ]),
    ),
  );
  const staff = classIndexes.map((index) => [
    buildName(index),
    buildTeacherEmail(index, domain),
    buildClassName(index),
  ]);
  const addHeader = (header, rows) => [header.split(","), ...rows];
  return {
    students: addHeader(
      "Student ID,Student name,Class,Roll no,Mother,Mother email,Mother phone,Father,Father email,Father phone",
      students,
    ),
    staff: addHeader("Staff name,Email,Class teacher of", staff),
    timetable: addHeader("Class,Day,Period,Subject,Teacher,Start,End", timetable),
  };
}
