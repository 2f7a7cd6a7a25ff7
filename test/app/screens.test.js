import { screen } from "@testing-library/react-native";
import { createForbiddenError, createValidationError, ResponseError } from "../standIns/errors.js";
import {
  advanceTime,
  expectNoText,
  expectTexts,
  fillFields,
  getControl,
  press,
} from "./support/actions.js";
import { pickDateTime } from "./support/pickers.js";
import { createTestApp, UNREACHABLE_MESSAGE } from "./support/testApp.js";

const READ_TIMEOUT_MS = 10000;

let app;

beforeEach(async () => {
  app = await createTestApp();
});

it.each([
  ["Diary", "No homework or notes for 5B yet."],
  ["Activities", "No upcoming events or activities for 5B."],
  ["Chat", "No chats yet. Choose New chat to message a parent."],
  ["Broadcasts", "No school or class announcements yet."],
  ["Attendance", "5B has no students on this date. Your school admin can add them."],
])("shows the empty state of %s", async (tab, expectedText) => {
  app.db.students.list().forEach(app.db.students.remove);
  await app.launchAndSignIn();
  await press(tab);
  expectTexts(expectedText);
});

describe.each([
  ["Home", [], ["GET /me/home"], "Today's classes"],
  ["Diary", ["Diary"], ["GET /diary"], "Fractions"],
  ["Entry detail", ["Diary", "Fractions"], ["GET /diary/:id/receipts"], "Lucia Ortega"],
  ["Attendance", ["Attendance"], ["GET /attendance", "GET /classes/:id/roster"], "Bea Ortega"],
  ["Activities", ["Activities"], ["GET /activities"], "Museum trip"],
  ["Chat list", [/^Chat/], ["GET /threads"], "Farah Haddad"],
  ["New chat", [/^Chat/, "New chat"], ["GET /classes/:id/roster"], "Bea Ortega"],
  ["Chat thread", [/^Chat/, "Farah Haddad"], ["GET /threads/:id/messages"], "Thank you"],
  ["Broadcasts", [/^Broadcasts/], ["GET /broadcasts", "GET /me/home"], "Early finish"],
])("%s", (name, controlNames, routeNames, contentText) => {
  async function openScreen(fault) {
    await Promise.all([app.addEntry(), app.addActivity(), app.addBroadcast()]);
    await app.sendParentMessage(await app.addThread(), "Thank you");
    for (const routeName of routeNames) app.network.setFault(routeName, fault);
    await app.launchAndSignIn();
    await press(...controlNames);
  }

  it("shows a spinner until the request times out", async () => {
    await openScreen("timeout");
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
    await app.setOnline(false);
    await advanceTime(READ_TIMEOUT_MS);
    expectTexts(UNREACHABLE_MESSAGE, "Retry");
  });

  it("shows a 403 and loads on Retry", async () => {
    await openScreen(createForbiddenError());
    expectTexts("You don't have access to this");
    app.network.clearFaults();
    await press("Retry");
    expectTexts(contentText);
  });

  it("shows its last data under the Offline banner after a cold start", async () => {
    await openScreen();
    await app.restartOfflineAt("2027-01-14T09:00Z");
    await press(...controlNames);
    expectTexts("Offline", contentText);
  });
});

it("offers Admin setup to no teacher", async () => {
  await app.launchAndSignIn();
  expectTexts("Today's classes");
  expectNoText("Admin setup");
});

it.each(["Diary", "Chat"])("leads an admin without a class from %s to Admin setup", async (tab) => {
  await app.launchAndSignIn(app.admin);
  await press(tab);
  expectNoText("New chat");
  await press("Open Admin setup");
  expectTexts("Their teachers and timetables");
});

it("offers no Retry for something that was removed", async () => {
  await app.addActivity();
  app.network.setFault(
    "GET /activities/:id",
    new ResponseError(404, "not_found", "It may have been removed."),
  );
  await app.launchAndSignIn();
  await press("Activities", "Museum trip");
  expectTexts("It may have been removed.");
  expectNoText("Retry");
});

it("gives no update time for a list that was never loaded", async () => {
  await app.launchAndSignIn();
  await app.setOnline(false);
  await press("Activities");
  expectTexts("Offline", UNREACHABLE_MESSAGE);
  expectNoText(/^Last updated/);
});

describe("Admin setup", () => {
  beforeEach(async () => {
    await app.launchAndSignIn(app.admin);
    await press("Admin setup");
  });

  it("creates a class and links a teacher", async () => {
    await press("Classes", "New class");
    await fillFields({ Name: "6", "Section (optional)": "A" });
    await press("Save", "Link a teacher", "Teacher, Choose", "Maya Okafor", "Save");
    expectTexts("6A", "Maya Okafor", "Subject teacher", "Delete this class");
  });

  it("creates a student and a guardian", async () => {
    await press("Students", "New student", "Class, Choose", "5B");
    await fillFields({ "Full name": "Chen Zhao" });
    await press("Save", "Add a guardian");
    await fillFields({ Name: "Wen Zhao", Relation: "Father" });
    await press("Save");
    expectTexts("Chen Zhao", "Roll number 3", "Wen Zhao");
  });

  it("adds a period with the time pickers", async () => {
    await press("Classes", "5B", "Timetable", "Add period on Tuesday");
    await fillFields({ Subject: "Art" });
    await pickDateTime("Starts, Choose", "2020-01-15T13:05");
    await pickDateTime("Ends, Choose", "2020-01-15T13:55");
    await press("Save");
    expectTexts("Art", "13:05–13:55");
  });

  it("edits a class", async () => {
    await press("Classes", "5B", "Edit class");
    await fillFields({ Name: "Otters" });
    await press("Save");
    expectTexts("Otters");
  });

  it("says why a class with students cannot be deleted", async () => {
    await press("Classes", "5B");
    expect(getControl("Delete this class")).toBeDisabled();
    expectTexts(/^5B still has students/);
  });

  it("shows an existing account's e-mail address as text", async () => {
    await press("Staff", "Maya Okafor");
    expectTexts("Edit staff", app.teacher.email);
    expect(screen.queryByLabelText("E-mail")).not.toBeOnTheScreen();
  });

  it("opens Needs a teacher after deactivating from a changed form", async () => {
    app.network.setResponse("GET /admin/vacancies", { items: [] });
    await press("Staff", "Maya Okafor");
    await fillFields({ Name: "Maya O" });
    await press("Deactivate this account", "Deactivate");
    expectTexts("Needs a teacher");
    expectNoText("Leave without saving?");
  });

  it("removes a guardian after confirming", async () => {
    await press("Students", "Bea Ortega", "Lucia Ortega", "Remove this guardian", "Remove");
    expectTexts("Add a guardian");
    expectNoText("Lucia Ortega");
  });

  it("shows a 422 at its field", async () => {
    app.network.setFault("POST /admin/staff", createValidationError({ email: "Already invited" }));
    await press("Staff", "Invite staff");
    await fillFields({ Name: "Tom Reid", "E-mail": "tom@school.example" });
    await press("Send invitation");
    expectTexts("Already invited");
    expect(screen.getByLabelText("E-mail")).toHaveProp("aria-invalid", true);
  });
});
