import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  expectNoText,
  expectTexts,
  fillFields,
  getControl,
  press,
  runAndFlush,
} from "./support/actions.js";
import { setAppState } from "./support/device.js";
import { pickDateTime, pickFromLibrary } from "./support/pickers.js";
import { startEditor, unassignTeacher } from "./support/posts.js";
import { createTestApp, startTeacherApp } from "./support/testApp.js";

function addSecondClass(app) {
  return runAndFlush(() =>
    app.addRecord("classes", { name: "6A", class_teacher_id: app.teacher.id }),
  );
}

describe("Entry editor", () => {
  it("publishes homework with a due date to the list", async () => {
    await startEditor("Diary", "New entry");
    await pickDateTime(/^Due date/, "2027-01-15T23:30");
    await press("Publish");
    expectTexts("Homework", "Volcanoes", "Due Fri 15 Jan", "seen by 0 of 2 parents");
  });

  it("blocks a due date before the entry date", async () => {
    const app = await startEditor("Diary", "New entry");
    await pickDateTime(/^Due date/, "2027-01-10T12:00");
    await press("Publish");
    expectTexts("The due date can't be before the entry date");
    expect(app.network.listRequests("POST /diary")).toEqual([]);
  });

  it("opens the diary of the class that was chosen in the editor", async () => {
    const app = await startEditor("Diary", "New entry");
    await addSecondClass(app);
    await press("Class 5B, change class", "Class teacher · 0 students", "Publish");
    expectTexts("Published to 6A", "Volcanoes");
    expect(getControl("Class 6A, change class")).toBeOnTheScreen();
  });

  it("opens the diary after publishing from an editor that a link reopened", async () => {
    const app = await startTeacherApp();
    const draft = await app.addEntry({ status: "draft" });
    Linking.getInitialURL.mockResolvedValueOnce(`chalkpost://diary/edit/${draft.id}`);
    await app.restart();
    await press("Publish");
    expectTexts("Fractions", "seen by 0 of 2 parents");
  });

  it("counts the photos that the entry's card has no room for", async () => {
    await startEditor("Diary", "New entry");
    await pickFromLibrary(...Array(5).fill({}));
    await press("Publish");
    expectTexts("+2");
  });

  it("saves a draft on the server", async () => {
    const app = await startEditor("Diary", "New entry");
    await press("Save draft");
    expectTexts("Draft · only you can see it");
    expect(app.db.entries.list()).toMatchObject([{ title: "Volcanoes", status: "draft" }]);
  });

  it("deletes a draft that was saved on the server", async () => {
    await startEditor("Diary", "New entry");
    await press("Save draft", "Volcanoes", "Delete", "Delete");
    expectTexts("Draft deleted", "No homework or notes for 5B yet.");
  });
});

describe("an entry for two classes", () => {
  let app;
  const listStatuses = () => app.db.entries.list().map(({ status }) => status);

  beforeEach(async () => {
    app = await startEditor("Diary", "New entry");
    await addSecondClass(app);
    await press("6A", "Save draft", "Volcanoes");
  });

  it("keeps both classes through Save draft", async () => {
    await press("Publish");
    expectTexts("Published to 5B, 6A");
    expect(listStatuses()).toEqual(["published", "published"]);
  });

  describe("when the second class's response is lost", () => {
    beforeEach(async () => {
      app.network.setFault("POST /diary", "lostResponse");
      await press("Publish");
      app.network.clearFaults();
      await app.setOnline(true);
    });

    it("says which class has the entry", () => {
      expectTexts(/^Published to 5B, but not yet to 6A\. Chalkpost didn't answer/);
    });

    it("publishes once in each class after the editor is reopened", async () => {
      await press("Close", "Unsaved changes on this device", "Publish");
      expect(listStatuses()).toEqual(["published", "published"]);
    });
  });
});

describe("Entry detail", () => {
  let app;
  let entry;

  beforeEach(async () => {
    app = await createTestApp();
    entry = await app.addEntry({ requires_ack: true });
  });

  const openEntry = (person) => app.launchAndSignIn(person).then(() => press("Diary", "Fractions"));
  const acknowledgeEntry = () => app.guardians[0].send("POST", `/parent/diary/${entry.id}/ack`);

  const countRequests = () =>
    ["GET /diary/:id", "GET /diary/:id/receipts"].flatMap(app.network.listRequests).length;

  function expectReminderBlocked() {
    expect(getControl("Remind unseen")).toBeDisabled();
    expectTexts("You can remind again today at 21:01");
  }

  it("updates involvement when a parent acknowledges", async () => {
    await openEntry();
    await runAndFlush(acknowledgeEntry);
    expectTexts("seen by 1 of 2 parents", "50%", "acknowledged by 1 (50%)", "Acknowledged 09:00");
  });

  it("filters parents by status", async () => {
    await acknowledgeEntry();
    await openEntry();
    await press("Not seen 1");
    expectTexts("Lucia Ortega");
    expectNoText("Farah Haddad");
  });

  it("disables Remind unseen after a reminder", async () => {
    await openEntry();
    await press("Remind unseen");
    expectReminderBlocked();
  });

  it("enables Remind unseen at the minute that it names", async () => {
    await openEntry();
    await press("Remind unseen");
    await setAppState("background");
    jest.setSystemTime(new Date("2027-01-11T21:01Z"));
    await setAppState("active");
    expect(getControl("Remind unseen")).toBeEnabled();
  });

  it("says so when a reminder reaches nobody", async () => {
    await openEntry();
    app.network.setResponse("POST /diary/:id/remind", { reminded_count: 0 });
    await press("Remind unseen");
    expectTexts("The reminder couldn't reach any parent");
  });

  it("shows the 429 when another device reminded first", async () => {
    await openEntry();
    await app.teacher.send("POST", `/diary/${entry.id}/remind`);
    await press("Remind unseen");
    expectTexts("A reminder went out less than 12 hours ago");
    expectReminderBlocked();
  });

  it("lets the author edit", async () => {
    await openEntry();
    await press("Edit");
    await fillFields({ Title: "Decimals" });
    await press("Save changes");
    expectTexts("Decimals", /edited$/);
  });

  it("keeps no draft of an edit that was reversed", async () => {
    await openEntry();
    await press("Edit");
    await fillFields({ Title: "Decimals" });
    await fillFields({ Title: "Fractions" });
    await press("Close", "Back");
    expectNoText("Unsaved changes on this device");
  });

  it("lets the author delete after confirming", async () => {
    await openEntry();
    await press("Delete");
    expectTexts("Delete this entry?");
    await press("Delete");
    expectTexts("No homework or notes for 5B yet.");
  });

  it("does not request an entry again once it is deleted", async () => {
    await openEntry();
    const initialCount = countRequests();
    await press("Delete", "Delete");
    expect(countRequests()).toBe(initialCount);
  });

  describe("when the class is taken away during an edit", () => {
    beforeEach(async () => {
      await openEntry();
      await press("Edit");
      await fillFields({ Title: "Decimals" });
      await unassignTeacher(app);
    });

    it("keeps the editor open with its text", () => {
      expect(getControl("Title")).toHaveDisplayValue("Decimals");
      expectTexts(/^You are no longer assigned to this class/);
    });

    it("does not repeat the refused requests", async () => {
      const initialCount = countRequests();
      await runAndFlush(() => app.addRecord("classes", { name: "6A" }));
      await app.setOnline(false);
      await app.setOnline(true);
      expect(countRequests()).toBe(initialCount);
    });

    it("loads the entry again once the class is given back", async () => {
      await press("Close");
      await runAndFlush(() => app.addPeriod(app.teacher));
      expectTexts("Fractions", "seen by 0 of 2 parents");
    });
  });

  it("offers another teacher neither Edit nor Delete", async () => {
    const colleague = await app.addStaff("Tom Reid");
    await app.addPeriod(colleague);
    await openEntry(colleague);
    expectTexts("Remind unseen");
    expect(screen.queryByLabelText(/^(Edit|Delete)$/)).not.toBeOnTheScreen();
  });
});
