import assert from "node:assert/strict";
import { test } from "node:test";
import { createTestSchool } from "../../support/fixtures.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { toZip } from "./files.js";
import { planFile } from "./planning.js";
import { importFile, previewFile } from "./requests.js";

const server = await setUpServerSuite();

const FILES = {
  "manifest.csv": "propertyName,value\nfile.users,bulk\nfile.enrollments,absent",
  "orgs.csv": "sourcedId,name,type\noak,Oakfield,school",
  "classes.csv": `title,sourcedId,classType,schoolSourcedId
5B,home,homeroom,oak
Art,art,scheduled,oak
Music,music,scheduled,oak`,
  "users.csv": `sourcedId,status,enabledUser,orgSourcedIds,role,givenName,familyName,email,agentSourcedIds
007,,false,oak,student,Bea,Ortega,bea@school.example,"luis,maya"
7,,true,oak,student,Eli,Reid,,
luis,,true,oak,parent,Luis,Ortega,luis@home.example,
sam,,true,oak,guardian,Sam,Reid,sam@home.example,7
maya,,true,oak,teacher,Maya,Okafor,maya@school.example,`,
  "enrollments.csv": `classSourcedId,userSourcedId,role,beginDate,endDate
art,007,student,2026-09-01,2027-07-01
home,007,student,2026-09-01,2027-07-01
art,7,student,2026-09-01,2027-07-01
home,maya,teacher,,`,
};

const EXPECTED_LINES = [
  "Bea Ortega | Class 5B, number 1 | Parent: Luis Ortega, luis@home.example",
  "Eli Reid | Class Art, number 1 | Guardian: Sam Reid, sam@home.example",
  "Maya Okafor | maya@school.example | Class teacher of 5B",
];

const appendLine = (fileName, line) =>
  toZip({ ...FILES, [fileName]: `${FILES[fileName]}\n${line}` });

test("reads version 1.1, placing students in their homeroom or their only class", async () => {
  assert.deepEqual((await planFile(toZip(FILES))).lines, EXPECTED_LINES);
});

test("reads version 1.2, where a teacher can also be a parent", async () => {
  const { lines } = await planFile(
    toZip({
      ...FILES,
      "users.csv":
        "sourcedId,givenName,familyName,email,agentSourcedIds\n007,Bea,Ortega,,maya\nmaya,Maya,Okafor,maya@school.example,",
      "roles.csv":
        "userSourcedId,role,orgSourcedId\n007,student,oak\nmaya,teacher,oak\nmaya,parent,oak",
    }),
  );
  assert.deepEqual(lines, [
    "Bea Ortega | Class 5B, number 1 | Parent: Maya Okafor, maya@school.example",
    EXPECTED_LINES[2],
  ]);
});

test("reads a zipped directory", async () => {
  const files = Object.entries(FILES).map(([fileName, text]) => [`export/${fileName}`, text]);
  assert.deepEqual((await planFile(toZip(Object.fromEntries(files)))).lines, EXPECTED_LINES);
});

test("asks about a student with several classes and no homeroom", async () => {
  const zip = appendLine("enrollments.csv", "music,7,student,,");
  const preview = await planFile(zip);
  assert.deepEqual(
    [preview.questions.map((question) => question.key), preview.counts.students.added],
    [["7"], 1],
  );
  assert.match(
    (await planFile(zip, { student_classes: { 7: "music" } })).lines[1],
    /^Eli Reid \| Class Music/,
  );
});

test("asks which school, and imports nobody from another", async () => {
  const zip = appendLine("orgs.csv", "elm,Elmwood,school");
  assert.deepEqual((await planFile(zip)).askedOptions, ["school"]);
  assert.deepEqual((await planFile(zip, { school: "elm" })).lines, []);
});

test("treats an end date as exclusive", async () => {
  assert.deepEqual((await planFile(toZip(FILES), { as_of: "2027-06-30" })).lines, EXPECTED_LINES);
  const { problems } = await planFile(toZip(FILES), { as_of: "2027-07-01" });
  assert.match(problems[0].message, /Every enrolment in this file has ended/);
});

test("offers only the students that a delta export deletes as leavers", async () => {
  const { admin } = await createTestSchool(server);
  await importFile(admin, toZip(FILES));
  const delta = toZip({
    "users.csv": "sourcedId,status,role,givenName,familyName\n7,tobedeleted,student,Eli,Reid",
  });
  const { leavers } = await previewFile(admin, delta);
  assert.deepEqual(
    leavers.map((student) => student.full_name),
    ["Eli Reid"],
  );
});
