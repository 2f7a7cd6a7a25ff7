import { screen } from "@testing-library/react-native";
import { createForbiddenError } from "../standIns/errors.js";
import {
  expectNoText,
  expectTexts,
  fillFields,
  getControl,
  press,
  runAndFlush,
} from "./support/actions.js";
import { listSavedStatuses, pickDate, takeRegister } from "./support/registers.js";
import { createTestApp, startTeacherApp } from "./support/testApp.js";

const READ_ONLY_MESSAGE = "Attendance more than 7 days old is read-only";

describe("Attendance", () => {
  it("allows Save only once every student has a status", async () => {
    await startTeacherApp("Attendance", "Late, Amir Haddad");
    expect(getControl("Save (1 still to mark)")).toBeDisabled();
    await press("Excused, Bea Ortega");
    expect(getControl("Save")).toBeEnabled();
  });

  it("names the last student still to mark", async () => {
    await startTeacherApp("Attendance", "Late, Amir Haddad");
    expectTexts("Still to mark: Bea Ortega");
  });

  it("explains a marked student who has since left the class", async () => {
    const app = await startTeacherApp();
    const register = await app.teacher.send(
      "PUT",
      "/attendance",
      app.buildRegister(["present", "late"]),
    );
    register.marks[1].roll_no = null;
    app.network.setResponse("GET /attendance", register);
    await press("Attendance");
    expectTexts("No longer in this class");
  });

  it("saves the marks and shows the totals", async () => {
    const app = await startTeacherApp();
    await takeRegister();
    expectTexts("1 present", "1 absent", "Saved today at 09:00");
    expect(listSavedStatuses(app, "2027-01-11")).toEqual(["present", "absent"]);
  });

  it("saves a student's note", async () => {
    const app = await startTeacherApp("Attendance", "Mark all present", "Note for Amir Haddad");
    await fillFields({ Note: "Dentist at 2" });
    await press("Done", "Save");
    expect(app.db.registers.list()[0].marks[0].note).toBe("Dentist at 2");
  });

  it("offers a subject teacher only their own periods", async () => {
    const app = await createTestApp();
    const musicTeacher = await app.addStaff("Tom Reid");
    await app.addPeriod(app.teacher);
    await app.addPeriod(musicTeacher, { index: 3, subject: "Music" });
    await app.launchAndSignIn(musicTeacher);
    await press("Attendance");
    expectTexts("P3 Music");
    expectNoText(/^(Day|P2 Maths)$/);
  });

  it("keeps a register refused with a 403, and shows the reason", async () => {
    const app = await startTeacherApp();
    app.network.setFault("PUT /attendance", createForbiddenError());
    await takeRegister();
    expectTexts("Not saved", "You don't have access to this");
    expect(getControl("Absent, Bea Ortega")).toBeChecked();
  });

  it("points from the footer to a refusal that may be scrolled out of view", async () => {
    const app = await startTeacherApp();
    app.network.setFault("PUT /attendance", createForbiddenError());
    await takeRegister();
    expectTexts("Not saved: see the top of the register");
  });

  it("leads a long list of classes with the chosen one", async () => {
    const app = await createTestApp();
    for (const section of "ABCDEFGHIJK")
      await app.addRecord("classes", { name: `6${section}`, class_teacher_id: app.teacher.id });
    await app.launchAndSignIn();
    await press("Diary", "Class 5B, change class", "6K", "Class 6K, change class");
    expect(screen.getAllByRole("radio")[0]).toHaveTextContent(/^6K/);
  });

  it("remembers the chosen class after a restart", async () => {
    const app = await startTeacherApp("Attendance");
    await runAndFlush(() =>
      app.addRecord("classes", { name: "6A", class_teacher_id: app.teacher.id }),
    );
    await press("Class 5B, change class", "6A");
    await app.restart();
    await press("Diary");
    expectTexts("No homework or notes for 6A yet.");
  });
});

describe("Mark all present over an absence", () => {
  beforeEach(() => startTeacherApp("Attendance", "Absent, Bea Ortega", "Mark all present"));

  it("sets every student to present and says what it replaced", () => {
    expectTexts("2 present", "1 absent changed to present");
  });

  it("restores only the absence on Undo", async () => {
    await press("Undo");
    expect(getControl("Absent, Bea Ortega")).toBeChecked();
    expect(getControl("Present, Amir Haddad")).toBeChecked();
  });

  it("can still be undone after a second press", async () => {
    await press("Mark all present", "Undo");
    expect(getControl("Absent, Bea Ortega")).toBeChecked();
  });

  it.each(["Save", "Late, Bea Ortega", "Previous day"])(
    "offers no Undo after “%s”",
    async (controlName) => {
      await press(controlName);
      expectNoText("Undo");
    },
  );
});

describe("a subject teacher with a period today in one of three classes", () => {
  beforeEach(async () => {
    const app = await createTestApp();
    const teacher = await app.addStaff("Tom Reid");
    await app.addPeriod(teacher);
    for (const [name, weekday] of [
      ["3A", 2],
      ["3B", 3],
    ]) {
      const { id } = await app.addRecord("classes", { name });
      await app.addRecord("students", {
        class_id: id,
        full_name: "Chen Zhao",
        joined_on: "2026-09-01",
      });
      await app.addPeriod(teacher, { class_id: id, weekday });
    }
    await app.launchAndSignIn(teacher);
  });

  it("sees the other classes on one line of Home", () => {
    expectTexts("Take attendance for 5B", "No period today: 3A, 3B");
    expectNoText("No period today");
  });

  it("reaches today's register from an empty Attendance tab", async () => {
    await press("Attendance");
    expectTexts(/^You have no period with 3A/);
    await press("Take attendance for 5B");
    expectTexts("P2 Maths", "Bea Ortega");
  });
});

describe("a school in Auckland and a phone in Los Angeles", () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date("2027-03-01T20:00Z"));
    const app = await createTestApp({ timezone: "Pacific/Auckland" });
    await app.launchAndSignIn();
    await press("Attendance");
  });

  it("opens on the school's date and offers no later one", () => {
    expect(new Date().getHours()).toBe(12);
    expectTexts("Today, 2 Mar");
    expect(getControl("Next day")).toBeDisabled();
  });

  it("edits the register of 7 days ago", async () => {
    await pickDate("2027-02-23");
    await press("Mark all present", "Save");
    expectTexts("Tue 23 Feb", "Saved today at 09:00");
  });

  it("makes the register of 8 days ago read-only", async () => {
    await pickDate("2027-02-22");
    expectTexts(READ_ONLY_MESSAGE);
    expect(getControl("Absent, Bea Ortega")).toBeDisabled();
  });
});

it("counts the editable days by the calendar across a clock change", async () => {
  jest.setSystemTime(new Date("2027-03-29T00:30+01:00"));
  await startTeacherApp("Attendance");
  await pickDate("2027-03-21");
  expectTexts(READ_ONLY_MESSAGE);
  await press("Next day");
  expectTexts("Mark all present");
});
