import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES } from "@chalkpost/rules/imports.js";
import { toWorkbook, toZip } from "./files.js";
import { planFile } from "./planning.js";
import { listProblemLocations } from "./requests.js";

const TIMETABLE_HEADER = "Class,Day,Period,Subject,Start,End";

describe("files as offices save them", () => {
  const spellings = {
    semicolons: "Name;Class;Roll no\nBea Ortega;5B;12",
    "a byte-order mark": "\uFEFFName,Class,Roll no\r\nBea Ortega,5B,12\r\n",
    "a title with commas above semicolons":
      "Oakfield, spring, 2027\nName;Class;Roll\nOrtega, Bea;5B;12",
    "a header repeated on each page": "Name,Class,Roll\nBea Ortega,5B,12\nName,Class,Roll",
    "a split name and class": "Surname,Name,Class,Section,Roll\nOrtega,Bea,5.0,B,12.0",
    "full-width digits": "Name,Class,Roll\nBea Ortega,5B,１２",
    "an exponent": "Name,Class,Roll\nBea Ortega,5B,1.2E+01",
    "a workbook": toWorkbook({
      Roster: [
        ["Name", "Class", "Roll"],
        ["Bea Ortega", "5B", 12],
      ],
      Blank: [],
    }),
  };
  for (const [name, content] of Object.entries(spellings)) {
    test(`reads ${name}, and the header never becomes a student`, async () => {
      assert.deepEqual((await planFile(content)).lines, ["Bea Ortega | Class 5B, number 12"]);
    });
  }

  test("keeps a suffix at the end of a name", async () => {
    const { plan } = await planFile('Name,Class\n"Sam Reid, Jr.",5B\n"Reid, Eli, III",5B');
    assert.deepEqual(
      plan.students.map((student) => student.full_name),
      ["Sam Reid, Jr.", "Eli Reid, III"],
    );
  });

  test("reads short days and twelve-hour times", async () => {
    const { lines } = await planFile(`${TIMETABLE_HEADER}\n5B,Tues,P5,Art,12.45 pm,1:30 PM`);
    assert.deepEqual(lines, ["5B, Tuesday, period 5 | Art, 12:45–13:30, no teacher"]);
  });
});

describe("refused files", () => {
  const files = {
    "Windows-1252 text": [Buffer.from("Name,Class\nZoë,5B", "latin1"), /CSV UTF-8/],
    "UTF-16 text": [Buffer.from("Name,Class\nZoe,5B", "utf16le"), /CSV UTF-8/],
    "an unclosed quotation mark": ['Name,Class\n"Bea,5B\nEli,5B', /Row 2 has a quotation mark/],
    "an empty file": ["\n,,\n", /empty/],
    "a truncated zip": [toZip({ "users.csv": "sourcedId" }).slice(0, 40), /damaged/],
    "a zip of something else": [toZip({ "notes.txt": "Hello" }), /users\.csv/],
    "one row too many": [`Name\n${"A\n".repeat(MAX_IMPORT_ROWS + 1)}`, /50,000 rows/],
  };
  for (const [name, [content, message]] of Object.entries(files)) {
    test(`names the cause for ${name}`, () => assert.rejects(planFile(content), message));
  }

  test("refuses a workbook that unpacks past the limit", async () => {
    const zip = toZip({ "xl/workbook.xml": new Uint8Array(MAX_UNPACKED_BYTES + 1) });
    await assert.rejects(planFile(zip), /unpacks to more than 100 MB/);
  });
});

describe("problems", () => {
  const files = {
    "a row of instructions": ["Name,Class\nRequired: free text,5B", "Name"],
    "a formula's error": ["Name,Class\nBea,#N/A", "Class"],
    "an invalid address": ["Name,Class,Parent email\nBea,5B,luis@home", "Parent email"],
    "a fractional roll number": ["Name,Class,Roll\nBea,5B,1.5", "Roll"],
    "an ID in scientific notation": ["ID,Name,Class\n1.23457E+11,Bea,5B", "ID"],
    "a class that became a date": ["Name,Class\nBea,2027-05-01", "Class"],
    "an unquoted comma": ["Name,Class\nOrtega, Bea,5B", null],
    "a time that could be morning or afternoon": [
      `${TIMETABLE_HEADER}\n5B,Mon,1,Art,1:30,14:20`,
      "Start",
    ],
    "an unknown teacher": [
      `${TIMETABLE_HEADER},Teacher\n5B,Mon,1,Art,9:00,9:50,Mr Nobody`,
      "Teacher",
    ],
  };
  for (const [name, [content, column]] of Object.entries(files)) {
    test(`locates ${name}`, async () => {
      assert.deepEqual(listProblemLocations(await planFile(content)), [["error", 2, column]]);
    });
  }

  test("numbers rows as the spreadsheet does", async () => {
    const preview = await planFile("Roster\n\nName,Class\n\nBea,");
    assert.deepEqual(listProblemLocations(preview), [["error", 5, "Class"]]);
  });

  test("refuses one ID for two names", async () => {
    const preview = await planFile("ID,Name,Class\n7,Bea,5B\n7,Eli,5B");
    assert.deepEqual(listProblemLocations(preview), [["error", 3, "ID"]]);
  });

  test("warns of a cell with several lines", async () => {
    const preview = await planFile('Name,Class,Parent\nBea,5B,"Luis\nLucia"');
    assert.deepEqual(listProblemLocations(preview), [["warning", 2, "Parent"]]);
  });

  test("warns of a row that has lost a cell", async () => {
    const preview = await planFile("Name,Class,Roll\nBea,5B,1\nEli,2\nIvo,5B,3");
    assert.deepEqual(listProblemLocations(preview), [["warning", 3, null]]);
  });

  test("skips a student who has left, and warns of an unknown status", async () => {
    const preview = await planFile("Name,Class,Status\nBea,5B,Left\nEli,5B,Guest");
    assert.deepEqual(preview.lines, ["Eli | Class 5B, number 1"]);
    assert.deepEqual(
      preview.problems.map((problem) => problem.value),
      ["Left", "Guest"],
    );
  });

  test("creates no class for a row that is left out", async () => {
    const { plan } = await planFile("Name,Class\nBea,5B\nEli,6A", { excluded_rows: [3] });
    assert.deepEqual(
      plan.classes.map((schoolClass) => schoolClass.label),
      ["5B"],
    );
  });
});

describe("questions", () => {
  const files = {
    "which class": ["Name\nBea", "class_name", { class_name: "5B" }],
    "which column is the class": [
      "Name,Grade\nBea,5B",
      "class_name",
      { columns: { class: "grade" } },
    ],
    "which school": ["Name,Class,School\nBea,5B,Oak\nEli,5B,Elm", "school", { school: "Oak" }],
    "which of two equal headers": [
      "Name,Name,Class\nLuis,Bea,5B",
      "columns",
      { columns: { full_name: "Name (2)" } },
    ],
    "whether people with addresses are staff": [
      "Name,Email,Class\nBea,bea@school.example,5B",
      "kind",
      { kind: "students" },
    ],
    "which sheet": [
      toWorkbook({
        Notes: [["Hello"]],
        Year: [
          ["Name", "Class"],
          ["Bea", "5B"],
        ],
      }),
      "sheet",
      { sheet: "Year" },
    ],
  };
  for (const [name, [content, option, answer]] of Object.entries(files)) {
    test(`asks ${name}`, async () => {
      assert.deepEqual((await planFile(content)).askedOptions, [option]);
      assert.deepEqual((await planFile(content, answer)).lines, ["Bea | Class 5B, number 1"]);
    });
  }
});

describe("guardians", () => {
  const listGuardians = ({ plan }, field) => plan.guardians.map((guardian) => guardian[field]);
  const kinds = [
    "Mother",
    "Foster carer",
    "Parent/Guardian",
    "Friend",
    "Cousin",
    "Doctor",
    "Grandmother",
  ];
  const contactsFile = [
    "ID,Name,Class,Contact name,Relationship",
    ...kinds.map((kind) => `7,Bea,5B,The ${kind},${kind}`),
  ].join("\n");

  test("ticks only parents, guardians and carers at first", async () => {
    assert.deepEqual(listGuardians(await planFile(contactsFile), "relation"), kinds.slice(0, 3));
  });

  test("follows the admin's choice of kinds", async () => {
    const preview = await planFile(contactsFile, { guardian_kinds: ["grandmother"] });
    assert.deepEqual(listGuardians(preview, "relation"), ["Grandmother"]);
  });

  test("takes the relation from the header", async () => {
    const preview = await planFile("Name,Class,Mother's name,Emergency contact\nBea,5B,Lucia,Pat");
    assert.deepEqual(listGuardians(preview, "relation"), ["Mother"]);
  });

  test("fills a missing name and relation", async () => {
    const { plan } = await planFile("Name,Class,Parent 1 email\nBea,5B,luis@home.example");
    assert.deepEqual(
      [plan.guardians[0].name, plan.guardians[0].relation],
      ["Guardian", "Guardian"],
    );
  });

  test("gives a shared address to one guardian", async () => {
    const preview = await planFile(
      "Name,Class,Father,Father email,Mother,Mother email\nBea,5B,Luis,us@home.example,Lucia,us@home.example",
    );
    assert.deepEqual(listGuardians(preview, "email"), ["us@home.example", null]);
  });
});

describe("a name on two rows of a class", () => {
  const buildFile = (secondRelation) =>
    `Name,Class,Parent,Relation\nSam Lee,5B,Ana,Mother\nSam Lee,5B,Kim,${secondRelation}`;

  test("is a question", async () => {
    assert.deepEqual((await planFile(buildFile("Father"))).askedOptions, ["repeated_names"]);
  });

  for (const [answer, studentCount] of [
    ["same", 1],
    ["different", 2],
  ]) {
    test(`gives ${studentCount} when the answer is "${answer}"`, async () => {
      const { counts } = await planFile(buildFile("Father"), { repeated_names: answer });
      assert.deepEqual([counts.students.added, counts.guardians.added], [studentCount, 2]);
    });
  }

  test("is not merged when each row has a mother", async () => {
    const preview = await planFile(buildFile("Mother"), { repeated_names: "same" });
    assert.deepEqual(listProblemLocations(preview), [
      ["error", 2, "Name"],
      ["error", 3, "Name"],
    ]);
  });
});
