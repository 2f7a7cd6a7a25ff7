import { expectNoText, expectTexts, press } from "./support/actions.js";
import { pickDateTime, pickFromLibrary } from "./support/pickers.js";
import { startEditor } from "./support/posts.js";
import { startTeacherApp } from "./support/testApp.js";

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

  it.each([
    ["another date", () => pickDateTime(/^Start date/, "2027-01-20T12:00")],
    ["an event", () => press("Event")],
  ])("asks for a start time for %s", async (name, changeField) => {
    const app = await startEditor("Activities", "New activity");
    await changeField();
    await press("Publish");
    expectTexts("Choose a date and time");
    expect(app.db.activities.list()).toEqual([]);
  });

  it("keeps a chosen start time and shows no end time that was not chosen", async () => {
    await startEditor("Activities", "New activity");
    await pickDateTime(/^Start time/, "2020-01-15T14:00");
    await pickDateTime(/^Start date/, "2027-01-20T12:00");
    await pickDateTime(/^End date/, "2027-01-21T12:00");
    await press("Publish");
    expectTexts("Activity · 14:00 to Thu 21 Jan");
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
