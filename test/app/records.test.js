import { randomUUID } from "node:crypto";
import { shareAsync } from "expo-sharing";
import { expectTexts, fillFields, press } from "./support/actions.js";
import { startAdminApp } from "./support/testApp.js";

const LEAVER = {
  id: randomUUID(),
  full_name: "Chen Zhao",
  class_label: "6A",
  left_on: "2026-12-18",
};
const SCHOOL_CLASS = { id: randomUUID(), label: "6A", student_count: 1 };
const ARCHIVED_CLASS = { ...SCHOOL_CLASS, archived_on: "2026-07-17" };

const RESPONSES = {
  "GET /admin/vacancies": { items: [{ ...SCHOOL_CLASS, needs_class_teacher: true, periods: [] }] },
  "GET /admin/audit-log": {
    items: [
      {
        id: 1,
        action: "class.create",
        summary: "Added 6A",
        staff_name: "Ada Lindqvist",
        created_at: "2027-01-11T08:00:00Z",
      },
    ],
  },
  "GET /admin/leavers": { items: [LEAVER] },
  "GET /admin/leavers/:id": {
    ...LEAVER,
    counts: { guardians: 2, marks: 61, receipts: 0, messages: 0, photos: 0 },
  },
  "POST /admin/leavers/:id/export": "zip bytes",
  "GET /admin/archived-classes": { items: [ARCHIVED_CLASS] },
  "GET /admin/archived-classes/:id": {
    ...ARCHIVED_CLASS,
    enrolments: [{ ...LEAVER, roll_no: 1, starts_on: "2025-09-01", ends_on: "2026-07-17" }],
  },
  "GET /admin/year-end": { classes: [SCHOOL_CLASS], suggested_last_day: "2027-01-10" },
  "POST /admin/year-end/preview": {
    last_day: "2027-01-10",
    first_day: "2027-01-11",
    new_classes: [],
    leaving_classes: [{ ...SCHOOL_CLASS, leaver_names: ["Chen Zhao"] }],
    archived_classes: [SCHOOL_CLASS],
    kept_classes: [],
  },
};

beforeEach(async () => {
  await startAdminApp(RESPONSES);
  await press("Admin setup");
});

it.each([
  [["Needs a teacher"], ["6A", "Class teacher"]],
  [["Audit log"], ["Added 6A", "Ada Lindqvist · today at 08:00"]],
  [
    ["Leavers", "Chen Zhao"],
    ["Left 6A on 18 Dec 2026", "61"],
  ],
  [["Leavers", "Chen Zhao", "Erase all records"], ["Type “Chen Zhao” to confirm"]],
  [["Archived classes", "6A · ended 17 Jul 2026"], ["Chen Zhao"]],
  [
    ["Year end", "Preview"],
    ["Nothing has changed yet", "1 student of 6A"],
  ],
])("opens %j", async (controlNames, expectedTexts) => {
  await press(...controlNames);
  expectTexts(...expectedTexts);
});

it("hands a leaver's export to the share sheet", async () => {
  await press("Leavers", "Chen Zhao", "Export all records");
  await fillFields({ Reason: "Requested by the family" });
  await press("Export");
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/records-2027-01-11\.zip$/), {
    mimeType: "application/zip",
  });
});
