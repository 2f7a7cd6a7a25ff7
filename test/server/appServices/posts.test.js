import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../../../rules/schoolTime.js";
import { TEST_TODAY } from "../../support/testServer.js";
import { saveEntry } from "./support/appModules.js";
import { dropResponse, limitToRoute } from "./support/faults.js";
import { setUpPhoneSuite } from "./support/phoneSuite.js";

const { createSignedInTeacher } = await setUpPhoneSuite();

/** The entry "Spelling 1" is published, but its response is lost, so its draft stays on the phone. */
async function createUnconfirmedEntry() {
  const { phone, teacher, schoolClass } = await createSignedInTeacher();
  const values = { class_id: schoolClass.id, other_class_ids: [], photos: [] };
  const input = { type: "homework", status: "published", entry_date: TEST_TODAY, body: "" };
  const publishDraft = (fields) =>
    saveEntry(phone.session, {
      draftId: "draft",
      entry: null,
      values,
      input: { ...input, ...fields },
    });
  const listEntries = async () =>
    (await teacher.client.read("/diary", { class_id: schoolClass.id })).items;

  await phone.session.drafts.set("draft", { values });
  phone.network.handleRequest = limitToRoute(/^POST \/diary/, dropResponse);
  await assert.rejects(publishDraft({ title: "Spelling 1" }));
  await phone.goOnline();
  const [entry] = await listEntries();
  const listTitles = async () => (await listEntries()).map(({ title }) => title);
  return { phone, entry, publishDraft, listTitles };
}

test("a correction replaces the entry whose response was lost", async () => {
  const { publishDraft, listTitles } = await createUnconfirmedEntry();

  await publishDraft({ title: "Spelling one" });

  assert.deepEqual(await listTitles(), ["Spelling one"]);
});

test("the same draft published on a later day is not duplicated", async () => {
  const { publishDraft, listTitles } = await createUnconfirmedEntry();

  await publishDraft({ title: "Spelling 1", entry_date: addDays(TEST_TODAY, 1) });

  assert.deepEqual(await listTitles(), ["Spelling 1"]);
});

test("a draft rewritten on a later day leaves the earlier entry alone", async () => {
  const { publishDraft, listTitles } = await createUnconfirmedEntry();

  await publishDraft({ title: "Spelling 2", entry_date: addDays(TEST_TODAY, 7) });

  assert.deepEqual(await listTitles(), ["Spelling 2", "Spelling 1"]);
});

test("a draft can be published after its earlier attempt was deleted", async () => {
  const { phone, entry, publishDraft, listTitles } = await createUnconfirmedEntry();
  await phone.session.api.delete(`/diary/${entry.id}`);

  await publishDraft({ title: "Spelling 1" });

  assert.deepEqual(await listTitles(), ["Spelling 1"]);
});
