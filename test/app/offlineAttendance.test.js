import {
  advanceTime,
  expectNoText,
  expectTexts,
  getControl,
  press,
  runAndFlush,
} from "./support/actions.js";
import { fillDisk } from "./support/device.js";
import { listSavedStatuses, pickDate, takeRegister } from "./support/registers.js";
import { DISK_FULL_MESSAGE, startTeacherApp } from "./support/testApp.js";

const UNCHECKED_MESSAGE = "This register may already be taken";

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
