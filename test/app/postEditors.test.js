import { createForbiddenError, createValidationError } from "../standIns/errors.js";
import { expectTexts, fillFields, getControl, press } from "./support/actions.js";
import { startEditor, unassignTeacher } from "./support/posts.js";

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
    submitLabel: /^Send( to 5B)?$/,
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

  it("cannot be submitted once the class is taken away, and says why", async () => {
    await unassignTeacher(app);
    expect(getControl(submitLabel)).toBeDisabled();
    expectTexts(/^You are no longer assigned to this class/);
  });

  it("cannot be submitted offline, and says why", async () => {
    await app.setOnline(false);
    expect(getControl(submitLabel)).toBeDisabled();
    expectTexts("Offline", /needs a connection\. Your draft is kept\.$/);
  });
});
