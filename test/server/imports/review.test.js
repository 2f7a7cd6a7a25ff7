import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { planFile } from "./planning.js";

const EMAIL = "mo@school.example";
const ROSTER = {
  classes: [{ id: "class-3a", label: "3A" }],
  staff: [{ display_name: "Mo Reid", email: EMAIL, active: true }],
  periods: [
    {
      class_id: "class-3a",
      weekday: 5,
      index: 2,
      subject: "Music",
      starts: "10:00",
      ends: "10:45",
      email: EMAIL,
    },
  ],
};

describe("a problem", () => {
  test("with a guardian's address names the student", async () => {
    const { problems } = await planFile('Name,Class,Parent email\n"Zane, Fay",3A,bad@');
    assert.deepEqual(
      problems.map(({ name, value }) => [name, value]),
      [["Fay Zane", "bad@"]],
    );
  });

  test("with the name itself names nobody", async () => {
    const { problems } = await planFile("Name,Class\nTotal: 34,3A");
    assert.deepEqual(
      problems.map(({ name }) => name),
      [null],
    );
  });
});

test("a class that gets its class teacher counts as changed", async () => {
  const { counts } = await planFile(
    `Name,E-mail,Class teacher of\nMo Reid,${EMAIL},3A`,
    {},
    ROSTER,
  );
  assert.deepEqual(counts.classes, { added: 0, changed: 1, unchanged: 0 });
});

describe("a teacher's periods", () => {
  async function listMessages(...rows) {
    const lines = rows.map((row) => `Friday,Music,Mo Reid,${row}`);
    const content = ["Day,Subject,Teacher,Class,Period,Starts,Ends", ...lines].join("\n");
    const { problems } = await planFile(content, {}, ROSTER);
    return problems.map(({ severity, message }) => `${severity}: ${message}`);
  }

  test("get a warning when they overlap", async () => {
    assert.deepEqual(await listMessages("3B,2,10:30,11:15"), [
      "warning: Mo Reid also teaches 3A on Friday, 10:00–10:45",
    ]);
  });

  test("get none when one starts as the other ends", async () => {
    assert.deepEqual(await listMessages("3B,3,10:45,11:30"), []);
  });

  test("get none when the file moves the other period", async () => {
    assert.deepEqual(await listMessages("3B,2,10:00,10:45", "3A,2,11:00,11:45"), []);
  });
});
