import { expectNoText, expectTexts, press } from "./support/actions.js";
import { takeRegister } from "./support/registers.js";
import { createTestApp, startTeacherApp } from "./support/testApp.js";

describe("Home", () => {
  it("tells a teacher without classes to ask the admin", async () => {
    const app = await createTestApp();
    await app.launchAndSignIn(await app.addStaff("Tom Reid"));
    expectTexts("No classes assigned yet — ask your school admin");
  });

  it("moves from Not taken through Partial to Done", async () => {
    await startTeacherApp();
    expectTexts("Not taken");
    await press("Attendance", "Mark all present", "Home");
    expectTexts("Partial");
    await takeRegister();
    await press("Home");
    expectTexts("Done", "1 present · 1 absent");
  });

  it("flags an unsaved change to a saved register", async () => {
    await startTeacherApp();
    await takeRegister();
    await press("Present, Bea Ortega");
    expectTexts("Changes not saved");
    await press("Home");
    expectTexts("Done", "Changes not saved");
  });

  it("shows Done again once that change is reversed", async () => {
    await startTeacherApp();
    await takeRegister();
    await press("Present, Bea Ortega", "Absent, Bea Ortega", "Home");
    expectTexts("Done");
  });

  it("gives a class without students no status", async () => {
    const app = await createTestApp();
    const colleague = await app.addStaff("Tom Reid");
    await app.addRecord("classes", { name: "6A", class_teacher_id: colleague.id });
    await app.launchAndSignIn(colleague);
    expectTexts("No students yet");
    expectNoText(/^(Done|Not taken)$/);
  });

  it("gives a subject teacher without a period today no status", async () => {
    const app = await createTestApp();
    const subjectTeacher = await app.addStaff("Tom Reid");
    await app.addPeriod(subjectTeacher, { weekday: 2 });
    await app.launchAndSignIn(subjectTeacher);
    expectTexts("No period today");
    expectNoText(/^(Done|Not taken)$/);
  });
});
