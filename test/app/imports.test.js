import { randomUUID } from "node:crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { expectTexts, press } from "./support/actions.js";
import { listFileUris } from "./support/device.js";
import { writeCacheFile } from "./support/nativeModules.js";
import { startAdminApp } from "./support/testApp.js";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const COUNTS = {
  classes: {},
  students: { added: 1 },
  guardians: {},
  staff: {},
  periods: {},
  leavers: 0,
};

const RESPONSES = {
  "GET /admin/school": { counts: { classes: 0, students: 0, guardians: 0, staff: 1 } },
  "POST /admin/imports": {
    id: randomUUID(),
    kind: "students",
    counts: COUNTS,
    can_apply: true,
    has_changes: true,
    columns: [{ header: "Form", field: "class", samples: ["5B"] }],
    changes: [{ action: "added", title: "Chen Zhao", details: [], row_keys: ["2"] }],
    questions: [],
    answered_questions: [],
    problems: [],
    leavers: [],
  },
  "POST /admin/imports/:id/apply": { counts: COUNTS },
};

beforeEach(async () => {
  await startAdminApp(RESPONSES);
  await press("Next step");
});

function chooseFile() {
  const uri = writeCacheFile("DocumentPicker", "csv", "Name,Form\nChen Zhao,5B");
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "pupils.csv" }] });
  return press("Choose a file");
}

it("is an empty school's next step from Home", () => {
  expectTexts("Start from the file you have");
});

it("shows a picked file's columns, then its changes", async () => {
  await chooseFile();
  expectTexts("Step 1 of 2 · pupils.csv", "Form");
  await press("See the changes");
  expectTexts("1 new", "Chen Zhao");
});

it("deletes the picker's copy once the file is imported", async () => {
  await chooseFile();
  await press("See the changes", "Import now");
  expectTexts("Your roster is updated");
  expect(listFileUris(Paths.cache)).toEqual([]);
});
