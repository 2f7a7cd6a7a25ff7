import { expectNoText, expectTexts, fillFields, getControl, press } from "./support/actions.js";
import { startTeacherApp } from "./support/testApp.js";

const ALL_SENT_MESSAGE = "All your registers and messages have been sent.";
const openUnsent = () => press("Home", "Profile", "Not sent yet");

describe("a register with unsaved marks", () => {
  beforeEach(async () => {
    await startTeacherApp("Attendance", "Absent, Bea Ortega");
    await openUnsent();
  });

  it("is listed as a draft", () => {
    expectTexts("5B attendance · Day · Mon 11 Jan", "Only on this device until you save it");
    expectNoText(ALL_SENT_MESSAGE);
  });

  it("opens with its marks", async () => {
    await press("Open");
    expect(getControl("Absent, Bea Ortega")).toBeChecked();
  });

  it("can be discarded after confirming", async () => {
    await press("Discard", "Discard");
    expectTexts(ALL_SENT_MESSAGE);
  });
});

it.each([
  ["Diary entry", ["Diary", "New entry"], "Title", "Close"],
  ["Activity", ["Activities", "New activity"], "Title", "Close"],
  ["Broadcast", ["Broadcasts", "New broadcast"], "Title", "Close"],
  [
    "Message to Farah Haddad",
    ["Chat", "New chat", "Amir Haddad", "Farah Haddad"],
    "Message",
    "Back",
  ],
])("lists and reopens the draft “%s”", async (title, controlNames, fieldLabel, exitName) => {
  await startTeacherApp(...controlNames);
  await fillFields({ [fieldLabel]: "Volcanoes" });
  await press(exitName);
  await openUnsent();
  expectTexts(title, "Volcanoes");
  await press("Open");
  expect(getControl(fieldLabel)).toHaveDisplayValue("Volcanoes");
});
