import {
  advanceTime,
  expectNoText,
  expectTexts,
  fillFields,
  getControl,
  press,
  runAndFlush,
} from "./support/actions.js";
import { pickFromLibrary } from "./support/pickers.js";
import { createTestApp, startTeacherApp } from "./support/testApp.js";

const WRITE_TIMEOUT_MS = 20000;

describe.each([
  { tab: "Diary", noun: "entry", path: "/diary", table: "entries", textField: "body" },
  {
    tab: "Activities",
    noun: "activity",
    path: "/activities",
    table: "activities",
    textField: "description",
  },
])("$tab", ({ tab, noun, path, table, textField }) => {
  let app;
  let post;

  const listTitles = () => app.db[table].list().map(({ title }) => title);

  async function writeNewPost() {
    await press(`New ${noun}`);
    await fillFields({ Title: "Volcanoes" });
  }

  async function editTitle() {
    await press("Rivers", "Edit");
    await fillFields({ Title: "Lakes" });
  }

  function restoreNetwork() {
    app.network.clearFaults();
    return app.setOnline(true);
  }

  beforeEach(async () => {
    app = await createTestApp();
    post = await (noun === "entry" ? app.addEntry : app.addActivity)({ title: "Rivers" });
    await app.launchAndSignIn();
    await press(tab);
  });

  it("keeps text written on another device while the title was being edited", async () => {
    await editTitle();
    await runAndFlush(() =>
      app.teacher.send("PATCH", `${path}/${post.id}`, { [textField]: "Bring boots" }),
    );
    await press("Save changes");
    expect(app.db[table].get(post.id)).toMatchObject({
      title: "Lakes",
      [textField]: "Bring boots",
    });
  });

  it("reverses an edit whose response was lost", async () => {
    await editTitle();
    app.network.setFault(`PATCH ${path}/:id`, "lostResponse");
    await press("Save changes");
    await restoreNetwork();
    await fillFields({ Title: "" });
    await fillFields({ Title: "Rivers" });
    await press("Save changes");
    expect(listTitles()).toEqual(["Rivers"]);
  });

  it("says that a post whose response was lost may have been published", async () => {
    await writeNewPost();
    app.network.setFault(`POST ${path}`, "lostResponse");
    await press("Publish");
    expectTexts(/may or may not have been sent/);
  });

  it("gives a post that is opened offline the age of its list", async () => {
    await press("Rivers");
    await app.restartOfflineAt("2027-01-12T08:00Z");
    await press(tab, "Rivers");
    expectTexts("Last updated yesterday at 09:00");
  });

  describe("when the requests after a write time out", () => {
    beforeEach(() => {
      app.network.setFault(`GET ${path}`, "timeout");
      app.network.setFault(`GET ${path}/:id`, "timeout");
    });

    it("shows the edit on the post", async () => {
      await editTitle();
      await press("Save changes");
      expectTexts("Lakes");
    });

    it("shows the edit in the list", async () => {
      await editTitle();
      await press("Save changes", "Back");
      expectTexts("Lakes");
    });

    it("drops a deleted post from the list", async () => {
      await press("Rivers", "Delete", "Delete");
      expectTexts(/^No .* for 5B/);
    });
  });

  describe("while Publish is pending", () => {
    const finishRequest = () => runAndFlush(app.network.releaseHeldRequests);

    beforeEach(async () => {
      await writeNewPost();
      await pickFromLibrary({});
      app.network.setFault(`POST ${path}`, "held");
      await press("Publish");
    });

    it("accepts no text that would be lost", async () => {
      await fillFields({ Title: "Volcanoes, page 12" });
      expect(getControl("Title")).toHaveDisplayValue("Volcanoes");
    });

    it("does not remove a photo that is being published", async () => {
      await press("Remove photo 1");
      expect(getControl("Photo 1")).toBeOnTheScreen();
    });

    it("closes a reopened editor once the post is published", async () => {
      await press("Close", "Draft on this device");
      await finishRequest();
      expectNoText("Publish");
    });

    it("reports a failure after the editor was closed", async () => {
      await press("Close");
      await advanceTime(WRITE_TIMEOUT_MS);
      expectTexts(`Check your ${noun}`);
    });
  });

  it("reports a failed deletion after its screen was left", async () => {
    app.network.setFault(`DELETE ${path}/:id`, "timeout");
    await press("Rivers", "Delete", "Delete", "Back");
    await advanceTime(WRITE_TIMEOUT_MS);
    expectTexts("Deleting didn't finish");
  });
});

it("lists a published entry although the list's request times out", async () => {
  const app = await startTeacherApp("Diary", "New entry");
  app.network.setFault("GET /diary", "timeout");
  await fillFields({ Title: "Volcanoes" });
  await press("Publish");
  expectTexts("Volcanoes", "seen by 0 of 2 parents");
});

it("does not report a failed Publish to the next user", async () => {
  const app = await startTeacherApp("Diary", "New entry");
  await fillFields({ Title: "Volcanoes" });
  app.network.setFault("POST /diary", "timeout");
  await press("Publish", "Close", "Home", "Profile", "Sign out", "Delete and sign out");
  await app.signIn(app.admin);
  await advanceTime(WRITE_TIMEOUT_MS);
  expectNoText("Check your entry");
});

describe("a draft on the server", () => {
  let app;
  const listStatuses = () => app.db.entries.list().map(({ status }) => status);

  async function pressWithLostResponse(routeName, ...controlNames) {
    app.network.setFault(routeName, "lostResponse");
    await press(...controlNames);
    app.network.clearFaults();
    await app.setOnline(true);
  }

  beforeEach(async () => {
    app = await createTestApp();
    await app.addEntry({ status: "draft" });
    await app.launchAndSignIn();
    await press("Diary", "Fractions");
  });

  it("is not deleted as a draft once it has been published", async () => {
    await fillFields({ Details: "Page 12" });
    await pressWithLostResponse("PATCH /diary/:id", "Publish");
    await press("Close", "Unsaved changes on this device", "Delete", "Delete");
    expect(listStatuses()).toEqual(["published"]);
    expectTexts(/^This entry has been published/);
  });

  it("counts as deleted when the first deletion's response was lost", async () => {
    await pressWithLostResponse("DELETE /diary/:id", "Delete", "Delete");
    await press("Delete", "Delete");
    expectTexts("Draft deleted");
  });
});
