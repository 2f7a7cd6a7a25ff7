import { screen } from "@testing-library/react-native";
import { createForbiddenError, createValidationError } from "../standIns/errors.js";
import {
  expectNoText,
  expectTexts,
  fillFields,
  getControl,
  press,
  runAndFlush,
} from "./support/actions.js";
import { pickDateTime, pickFromLibrary } from "./support/pickers.js";
import { createTestApp, startTeacherApp } from "./support/testApp.js";

async function startEditor(...controlNames) {
  const app = await startTeacherApp(...controlNames);
  await fillFields({ Title: "Volcanoes" });
  return app;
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

  it("saves a draft on the server", async () => {
    const app = await startEditor("Diary", "New entry");
    await press("Save draft");
    expectTexts("Draft · only you can see it");
    expect(app.db.entries.list()).toMatchObject([{ title: "Volcanoes", status: "draft" }]);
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

  function expectReminderBlocked() {
    expect(getControl("Remind unseen")).toBeDisabled();
    expectTexts("You can remind again today at 21:00");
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

  it("lets the author delete after confirming", async () => {
    await openEntry();
    await press("Delete");
    expectTexts("Delete this entry?");
    await press("Delete");
    expectTexts("No homework or notes for 5B yet.");
  });

  it("offers another teacher neither Edit nor Delete", async () => {
    const colleague = await app.addStaff("Tom Reid");
    await app.addPeriod(colleague);
    await openEntry(colleague);
    expectTexts("Remind unseen");
    expect(screen.queryByLabelText(/^(Edit|Delete)$/)).not.toBeOnTheScreen();
  });
});

describe("Activities", () => {
  it("filters between upcoming and past", async () => {
    const app = await startTeacherApp();
    await app.addActivity();
    await app.addActivity({ title: "Winter fair", starts_at: "2026-12-12T10:00Z" });
    await press("Activities");
    expectTexts("Museum trip");
    expectNoText("Winter fair");
    await press("Past");
    expectTexts("Winter fair");
    expectNoText("Museum trip");
  });

  it("publishes an activity with 3 photos and removes it from the feed when deleted", async () => {
    await startEditor("Activities", "New activity");
    await pickFromLibrary({}, {}, {});
    await press("Publish");
    expectTexts("Activity · 09:00 · 3 photos");
    await press("Volcanoes", "Delete", "Delete");
    expectTexts("No past events or activities for 5B.");
  });

  it("stores 09:00 on the day that London's clocks change as 08:00Z", async () => {
    const app = await startEditor("Activities", "New activity");
    await pickDateTime(/^Start date/, "2027-03-28T12:00");
    await pickDateTime(/^Start time/, "2020-01-15T09:00");
    await pickDateTime(/^End time/, "2020-01-15T10:30");
    await press("Publish");
    expect(app.db.activities.list()).toMatchObject([{ starts_at: "2027-03-28T08:00:00.000Z" }]);
    expectTexts("Activity · 09:00–10:30");
  });
});

describe.each([
  { tab: "Diary", opener: "New entry", submitLabel: "Publish", routeName: "POST /diary" },
  {
    tab: "Activities",
    opener: "New activity",
    submitLabel: "Publish",
    routeName: "POST /activities",
  },
  {
    tab: "Broadcasts",
    opener: "New broadcast",
    submitLabel: "Send broadcast",
    routeName: "POST /broadcasts",
    extraFields: { Message: "Bring a model" },
  },
])("$opener", ({ tab, opener, submitLabel, routeName, extraFields = {} }) => {
  let app;

  beforeEach(async () => {
    app = await startEditor(tab, opener);
    await fillFields(extraFields);
  });

  it.each([createForbiddenError(), createValidationError({ title: "Choose another title" })])(
    "shows a $status inline and keeps the text",
    async (error) => {
      app.network.setFault(routeName, error);
      await press(submitLabel);
      expectTexts(error.message);
      expect(getControl("Title")).toHaveDisplayValue("Volcanoes");
    },
  );

  it("cannot be submitted offline, and says why", async () => {
    await app.setOnline(false);
    expect(getControl(submitLabel)).toBeDisabled();
    expectTexts("Offline", /needs a connection\. Your draft is kept\.$/);
  });
});
