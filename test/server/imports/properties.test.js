import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createTestSchool } from "../../support/fixtures.js";
import { assertProperties } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { toCsv, toWorkbook } from "./files.js";
import { planFile } from "./planning.js";
import { previewFile } from "./requests.js";

const server = await setUpServerSuite();

const SEED = 20270111;
const HEADERS = [
  "Student ID",
  "Student name",
  "Class",
  "Roll number",
  "Parent name",
  "Parent email",
];

const wordArbitrary = fc.constantFrom(
  "Bea",
  "O'Neill",
  "Nguyễn",
  "Ивана",
  "ليلى",
  "佐藤",
  "प्रिया",
  "de la Cruz",
);
const personArbitrary = fc.tuple(wordArbitrary, wordArbitrary);
const familiesArbitrary = fc.array(
  fc.record({
    student: personArbitrary,
    parent: personArbitrary,
    className: fc.constantFrom("5B", "9", "Year 1 Blue"),
  }),
  { minLength: 1 },
);
const spellingArbitrary = fc.record({
  format: fc.constantFrom(",", ";", "\t", "xlsx"),
  newline: fc.constantFrom("\n", "\r\n", "\r"),
  byteOrderMark: fc.constantFrom("", "\uFEFF"),
  titleRows: fc.constantFrom([], [["Oakfield, class lists; spring"], [""]]),
  columnOrder: fc.shuffledSubarray([...HEADERS.keys()], { minLength: HEADERS.length }),
  normalForm: fc.constantFrom("NFC", "NFD"),
  quotes: fc.boolean(),
  hasBlankRows: fc.boolean(),
  hasUpperCaseHeaders: fc.boolean(),
  hasSurnameFirst: fc.boolean(),
  hasDecimals: fc.boolean(),
});

function writeFile(families, spelling = {}) {
  const {
    format = ",",
    byteOrderMark = "",
    titleRows = [],
    columnOrder = [...HEADERS.keys()],
    newline,
    quotes,
  } = spelling;
  const formatName = ([given, family]) =>
    (spelling.hasSurnameFirst ? `${family}, ${given}` : `${given} ${family}`).normalize(
      spelling.normalForm,
    );
  const formatNumber = (number) => number.toFixed(spelling.hasDecimals ? 1 : 0);
  const tableRows = [
    HEADERS.map((header) => (spelling.hasUpperCaseHeaders ? header.toUpperCase() : header)),
    ...families.map(({ student, parent, className }, index) => [
      formatNumber(100 + index),
      formatName(student),
      className,
      formatNumber(12 + index),
      formatName(parent),
      `parent${index}@home.example`,
    ]),
  ].map((cells) => columnOrder.map((index) => cells[index]));
  const rows = [
    ...titleRows,
    ...tableRows.flatMap((cells) => (spelling.hasBlankRows ? [cells, ["", ""]] : [cells])),
  ];
  return format === "xlsx"
    ? toWorkbook({ Roster: rows })
    : byteOrderMark + toCsv(rows, { delimiter: format, newline, quotes });
}

test("equivalent spellings of a file give one result", async () => {
  async function readResult(content) {
    const { lines, problems, questions, plan } = await planFile(content);
    return {
      lines,
      problems,
      questions,
      externalIds: plan.students.map((student) => student.external_id),
    };
  }
  const property = fc.asyncProperty(
    familiesArbitrary,
    spellingArbitrary,
    async (families, spelling) => {
      const expected = await readResult(writeFile(families));
      assert.equal(expected.lines.length, families.length);
      assert.deepEqual(await readResult(writeFile(families, spelling)), expected);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 150 });
});

// Values that an admin can type into a form, and that the reader would otherwise tidy or question.
const storedNameArbitrary = fc.constantFrom(
  "Sam Lee",
  "Lee, Sam",
  'Zoe\u0308  "Zo" Reid',
  "=SUM(A1)",
  "ليلى; 佐藤",
  "Guardian",
  "Nan",
);
const storedGuardianArbitrary = fc.record(
  {
    name: storedNameArbitrary,
    relation: fc.constantFrom("Mother", "Guardian", "Aunt"),
    phone: fc.constantFrom(null, "+44 7700 900123", "0123"),
    email: fc.constant(null),
  },
  { requiredKeys: ["name", "relation", "phone"] },
);
const storedStudentsArbitrary = fc.array(
  fc.record({
    name: storedNameArbitrary,
    classIndex: fc.nat(2),
    idPattern: fc.constantFrom(null, null, "00#", "#.0", "-#"),
    joinedOn: fc.constantFrom("2026-09-01", "2027-02-01"),
    guardians: fc.array(storedGuardianArbitrary, { maxLength: 3 }),
  }),
  { minLength: 20, maxLength: 25 },
);

async function createRoster(students) {
  const school = await createTestSchool(server);
  const teacher = await school.addStaff("Okafor,  Maya");
  const classes = [];
  for (const [name, section] of [
    ["5", "B"],
    ["Oak, upper", null],
    ["9.0", null],
  ]) {
    classes.push(await school.addClass(name, { section, class_teacher_id: teacher.id }));
    await school.addPeriod(classes.at(-1), teacher, { subject: "+ Maths", index: 0 });
  }
  for (const [index, { name, classIndex, idPattern, joinedOn, guardians }] of students.entries()) {
    const student = await school.addStudent(classes[classIndex], name, {
      external_id: idPattern?.replace("#", index),
      joined_on: joinedOn,
    });
    for (const guardian of guardians) await school.addGuardian(student, guardian.name, guardian);
  }
  return school;
}

test("an export imports again without a change", async () => {
  const property = fc.asyncProperty(storedStudentsArbitrary, async (students) => {
    const { admin } = await createRoster(students);
    for (const [kind, entity, unchangedCount] of [
      ["students", "students", students.length],
      ["staff", "staff", 2],
      ["timetable", "periods", 3],
    ]) {
      const preview = await previewFile(
        admin,
        await admin.client.read("/admin/imports/export", { kind }),
      );
      assertProperties(preview, {
        can_apply: true,
        has_changes: false,
        changes: [],
        problems: [],
        leavers: [],
      });
      assert.equal(preview.counts[entity].unchanged, unchangedCount);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 3, endOnFailure: true });
});
