import { randomUUID } from "node:crypto";
import { Linking } from "react-native";
import { expectTexts, press } from "./support/actions.js";
import { startAdminApp } from "./support/testApp.js";

const TOTALS = { present: 3, absent: 1, late: 0, excused: 0 };
const DATE_RANGE = { starts_on: "2027-01-11", ends_on: "2027-01-15" };
const STUDENT = {
  id: randomUUID(),
  full_name: "Bea Ortega",
  class_id: randomUUID(),
  class_label: "5B",
};
const GUARDIAN = {
  id: randomUUID(),
  name: "Lucia Ortega",
  relation: "Mother",
  phone: "07700 900123",
};
const REGISTER = { id: randomUUID(), date: "2027-01-08", class_label: "5B", totals: TOTALS };

const RESPONSES = {
  "GET /admin/today": {
    is_school_day: true,
    totals: TOTALS,
    held_notices: [],
    unsaved_registers: [
      {
        class_id: randomUUID(),
        class_label: "6A",
        teacher_name: "Tom Reid",
        substitute_names: [],
        starts: null,
      },
    ],
    students: [{ ...STUDENT, marks: [{ status: "absent" }], guardians: [GUARDIAN] }],
  },
  "GET /admin/cover": {
    items: [
      {
        id: randomUUID(),
        staff_name: "Tom Reid",
        covers_staff_name: "Maya Okafor",
        classes: [{ label: "5B" }],
        ...DATE_RANGE,
      },
    ],
  },
  "GET /admin/closed-days": { items: [{ id: randomUUID(), name: "Training week", ...DATE_RANGE }] },
  "GET /admin/unreachable-guardians": {
    items: [
      {
        ...GUARDIAN,
        student_id: STUDENT.id,
        student_name: "Bea Ortega",
        class_label: "5B",
        unreachable_reason: "no_address",
      },
    ],
  },
  "GET /reports/attendance": {
    totals: TOTALS,
    percent: 75,
    interval: "day",
    series: [{ starts_on: "2027-01-08", percent: 75 }],
    classes: [{ id: STUDENT.class_id, label: "5B", totals: TOTALS, percent: 75 }],
    students: [{ ...STUDENT, class_labels: ["5B"], totals: TOTALS, percent: 75 }],
  },
  "GET /reports/registers": {
    items: [{ ...REGISTER, taken_by_name: "Maya Okafor", revision_count: 1 }],
  },
  "GET /reports/registers/:id": {
    ...REGISTER,
    revisions: [
      {
        saved_at: "2027-01-08T09:05:00Z",
        saved_by_name: "Maya Okafor",
        totals: TOTALS,
        changes: [],
      },
    ],
  },
};

it.each([
  [["Today"], ["Missing 1", "Tom Reid"]],
  [["Cover"], ["Tom Reid for Maya Okafor", "Today – Fri 15 Jan"]],
  [
    ["Cover", "Add cover"],
    ["Teacher who is away", "Last day"],
  ],
  [["School days"], ["School is open on", "Training week"]],
  [["Absence notices"], ["Send absence notices"]],
  [["Cannot be reached"], ["Lucia Ortega", "No e-mail address"]],
  [
    ["Reports", "Students"],
    ["75% attendance", "Bea Ortega"],
  ],
  [
    ["Reports", "Registers", "Maya Okafor"],
    ["Taken by Maya Okafor", "3 present"],
  ],
])("opens %j", async (controlNames, expectedTexts) => {
  await startAdminApp(RESPONSES);
  await press("Admin setup", ...controlNames);
  expectTexts(...expectedTexts);
});

it("dials an absent student's guardian from Today", async () => {
  Linking.openURL.mockResolvedValueOnce();
  await startAdminApp(RESPONSES);
  await press("Today at school", "Absent 1", "Call Lucia Ortega");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:07700900123");
});
