import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { planFile } from "./planning.js";
import { listProblemLocations } from "./requests.js";

// Saved by LibreOffice Calc 7.4, with one sheet for each test.
const workbook = await readFile(new URL("./libreOffice.xlsx", import.meta.url));
const planSheet = (sheet) => planFile(workbook, { sheet });

test("formulas and formatted text below a merged title give their values", async () => {
  assert.deepEqual((await planSheet("Formulas")).lines, [
    "Amir Haddad | Class 5B, number 2 | Guardian: Farah Haddad, farah@home.example",
    "Chen Zhao | Class 6, number 3 | Guardian: Wen Zhao, wen@home.example",
  ]);
});

test("an ID and a phone number keep the leading zeros that their format shows", async () => {
  const { plan } = await planSheet("Zeros");
  assert.equal(plan.students[0].external_id, "00042");
  assert.equal(plan.guardians[0].phone, "07700900123");
});

test("an ID with more digits than a spreadsheet keeps is refused", async () => {
  assert.deepEqual(listProblemLocations(await planSheet("Long ID")), [["error", 2, "Student ID"]]);
});

test("a class and a guardian merged over two siblings' rows apply to both", async () => {
  assert.deepEqual((await planSheet("Merged")).lines, [
    "Noa Reid | Class 5B, number 1 | Guardian: Sam Reid, sam@home.example",
    "Ivy Reid | Class 5B, number 2 | Guardian: Sam Reid, sam@home.example",
  ]);
});

test("times are read from 24-hour, 12-hour, formula and decimal cells", async () => {
  const { plan } = await planSheet("Times");
  assert.deepEqual(
    plan.periods.map(({ starts, ends }) => `${starts}–${ends}`),
    ["08:00–08:50", "09:30–10:15", "13:10–14:00"],
  );
});

test("a time typed as 1:30 is refused, not read as the night", async () => {
  assert.deepEqual(listProblemLocations(await planSheet("Afternoon")), [
    ["error", 2, "Start"],
    ["error", 2, "End"],
  ]);
});
