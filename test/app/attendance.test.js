import { screen } from "@testing-library/react-native";
import { createForbiddenError } from "../standIns/errors.js";
import {
  advanceTime,
  expectNoText,
  expectTexts,
  fillFields,
  getControl,
  press,
  runAndFlush,
} from "./support/actions.js";
import { fillDisk } from "./support/device.js";
import { pickDateTime } from "./support/pickers.js";
import { createTestApp, DISK_FULL_MESSAGE, startTeacherApp } from "./support/testApp.js";

const READ_ONLY_MESSAGE = "Attendance more than 7 days old is read-only";
const UNCHECKED_MESSAGE = "This register may already be taken";

const takeRegister = () =>
  press("Take attendance for 5B", "Mark all present", "Absent, Bea Ortega", "Save");
const pickDate = (date) => pickDateTime(/^Date, /, `${date}T12:00`);
const listSavedStatuses = (app, date) =>
  app.db.registers.find({ date }).marks.map((mark) => mark.status);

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

describe("offline", () => {
  async function startOfflineOnMonday() {
    jest.setSystemTime(new Date("2027-01-08T15:00Z"));
    const app = await startTeacherApp();
    await takeRegister();
    await app.restartOfflineAt("2027-01-11T08:30Z");
    return app;
  }

  it("starts cold on Monday with Friday's lists but not Friday's Done", async () => {
    await startOfflineOnMonday();
    expectTexts("Monday 11 January", "Offline", "Last updated Fri 8 Jan at 15:00", "Not taken");
  });

  it("queues Monday's register from Friday's roster and sends it on reconnecting", async () => {
    const app = await startOfflineOnMonday();
    await takeRegister();
    await press("Home");
    expectTexts("Waiting");
    await app.setOnline(true);
    expectTexts("Done");
    expect(listSavedStatuses(app, "2027-01-11")).toEqual(["present", "absent"]);
  });

  it("asks about the student whom another device marked differently", async () => {
    const app = await startOfflineOnMonday();
    await takeRegister();
    await app.teacher.send("PUT", "/attendance", app.buildRegister(["present", "late"]));
    await app.setOnline(true);
    await press("Already saved: late, Bea Ortega", "Save");
    expectTexts("1 late", /^Saved today/);
  });

  it("still asks about another device's absence after Mark all present", async () => {
    const app = await startOfflineOnMonday();
    await takeRegister();
    await app.teacher.send("PUT", "/attendance", app.buildRegister(["absent", "absent"]));
    await app.setOnline(true);
    await press("Mark all present");
    expect(getControl("Already saved: absent, Amir Haddad")).toBeOnTheScreen();
  });

  it("keeps a register waiting when a mark is pressed that it already has", async () => {
    await startOfflineOnMonday();
    await takeRegister();
    await press("Absent, Bea Ortega");
    expectTexts("Waiting to send");
  });

  it("names the colleague whose marks conflict, and when they saved", async () => {
    const app = await startOfflineOnMonday();
    await takeRegister();
    const colleague = await app.addStaff("Tom Reid");
    await app.teacher.send("PUT", "/attendance", app.buildRegister(["present", "late"]));
    app.db.registers.find({ date: "2027-01-11" }).taken_by = colleague.id;
    await app.setOnline(true);
    expectTexts("Tom Reid saved different marks today at 08:30.", "Mine: absent", "Theirs: late");
  });

  it("warns that an earlier register which was never loaded may be taken", async () => {
    await startOfflineOnMonday();
    await press("Attendance");
    expectNoText(UNCHECKED_MESSAGE);
    await press("Previous day");
    expectTexts(UNCHECKED_MESSAGE);
  });

  it("gives no such warning for an earlier register that is on the device", async () => {
    await startOfflineOnMonday();
    await press("Attendance");
    await pickDate("2027-01-08");
    expectTexts("1 absent");
    expectNoText(UNCHECKED_MESSAGE);
  });

  it("reports a full disk instead of a waiting register", async () => {
    await startOfflineOnMonday();
    fillDisk();
    await takeRegister();
    expectTexts(DISK_FULL_MESSAGE);
    expectNoText("Waiting to send");
  });
});

describe("a register that another device saves", () => {
  let app;
  const saveElsewhere = (statuses) =>
    runAndFlush(() => app.teacher.send("PUT", "/attendance", app.buildRegister(statuses)));

  async function saveOffline() {
    await app.setOnline(false);
    await press("Save");
    await app.setOnline(true);
  }

  beforeEach(async () => {
    app = await startTeacherApp();
  });

  it("shows offline a correction that left the totals unchanged", async () => {
    await saveElsewhere(["present", "absent"]);
    await saveElsewhere(["absent", "present"]);
    await app.setOnline(false);
    await press("Attendance");
    expect(getControl("Absent, Amir Haddad")).toBeChecked();
  });

  it("keeps an absence that unsaved marks hid, when those are saved offline", async () => {
    await press("Attendance", "Mark all present");
    await saveElsewhere(["present", "absent"]);
    await saveOffline();
    expect(getControl("Already saved: absent, Bea Ortega")).toBeOnTheScreen();
    expect(listSavedStatuses(app, "2027-01-11")).toEqual(["present", "absent"]);
  });

  it("asks nothing about a mark that was on screen when it was changed", async () => {
    await press("Attendance", "Present, Amir Haddad");
    await saveElsewhere(["present", "absent"]);
    await press("Late, Bea Ortega");
    await saveOffline();
    expect(listSavedStatuses(app, "2027-01-11")).toEqual(["present", "late"]);
  });
});

describe("a saved register that has not loaded", () => {
  const YESTERDAY = "2027-01-10";
  let app;

  const saveAbsenceElsewhere = () =>
    app.teacher.send(
      "PUT",
      "/attendance",
      app.buildRegister(["present", "absent"], { date: YESTERDAY }),
    );

  async function expectAbsenceToSurviveReconnect() {
    await press("Mark all present");
    await app.setOnline(true);
    await press("Save");
    expect(getControl("Already saved: absent, Bea Ortega")).toBeOnTheScreen();
    expect(listSavedStatuses(app, YESTERDAY)).toEqual(["present", "absent"]);
  }

  beforeEach(async () => {
    app = await startTeacherApp("Attendance");
  });

  it("is not shown blank until its request has failed", async () => {
    app.network.setFault("GET /attendance", "timeout");
    await press("Previous day");
    expectNoText("Bea Ortega");
    await advanceTime(10000);
    expectTexts(UNCHECKED_MESSAGE, "Bea Ortega");
  });

  it("shows no totals", async () => {
    await app.setOnline(false);
    await press("Previous day");
    expectNoText("0 absent");
  });

  it("is not overwritten by marks begun offline and saved online", async () => {
    await saveAbsenceElsewhere();
    await app.setOnline(false);
    await press("Previous day");
    await expectAbsenceToSurviveReconnect();
  });

  it("is not overwritten from a blank copy that was stored before it was taken", async () => {
    await press("Previous day");
    await app.setOnline(false);
    await saveAbsenceElsewhere();
    expectTexts(UNCHECKED_MESSAGE);
    await expectAbsenceToSurviveReconnect();
  });
});
