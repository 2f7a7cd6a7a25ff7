import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "../../../rules/durations.js";
import { buildMarks, createEntry, saveRegister } from "../../support/apiRequests.js";
import { queries } from "./support/appModules.js";
import { setUpPhoneSuite } from "./support/phoneSuite.js";

const { launchPhone, createSignedInTeacher } = await setUpPhoneSuite();

/** Two offline instances of the app that share one storage, as a browser's tabs do. */
async function createOfflineTabs() {
  const { phone: firstTab, ...fixture } = await createSignedInTeacher();
  const secondTab = await launchPhone({ disk: firstTab.disk });
  await Promise.all([firstTab.goOffline(), secondTab.goOffline()]);
  return { ...fixture, firstTab, secondTab };
}

test("a tab sends what a closed tab queued", async () => {
  const { firstTab, secondTab, guardian, listMessageValues } = await createOfflineTabs();
  await secondTab.sendMessage(guardian, "From the closed tab");
  await secondTab.kill();

  await firstTab.goOnline();

  assert.deepEqual(await listMessageValues("text"), ["From the closed tab"]);
});

test("a tab that comes to the front shows the other tab's drafts and queue", async () => {
  const { firstTab, secondTab, guardian } = await createOfflineTabs();
  await secondTab.sendMessage(guardian, "Hello");
  await secondTab.session.drafts.set("draft", { kind: "entry" });

  await firstTab.setActive(true);

  assert.deepEqual(firstTab.listUnsentStates(), ["waiting"]);
  assert.deepEqual(firstTab.session.drafts.list(), [{ kind: "entry" }]);
});

test("a tab's older save does not replace the other tab's newer one", async () => {
  const { firstTab, secondTab, students, registerKey, readStatuses } = await createOfflineTabs();
  await firstTab.saveRegister(registerKey, buildMarks(students, ["absent"]));
  await secondTab.saveRegister(registerKey, buildMarks(students, ["late"]));
  await secondTab.kill();
  await firstTab.advanceTime(MINUTE_MS);

  await firstTab.goOnline();

  assert.deepEqual(await readStatuses(), ["late", "present"]);
});

test("a conflict that both tabs receive still waits for the teacher", async () => {
  const { firstTab, secondTab, teacher, students, registerKey, readStatuses } =
    await createOfflineTabs();
  await firstTab.saveRegister(registerKey, buildMarks(students));
  await saveRegister(teacher, registerKey, buildMarks(students, ["absent"]));

  await Promise.all([firstTab.goOnline(), secondTab.goOnline()]);

  assert.deepEqual(
    [...firstTab.listUnsentStates(), ...secondTab.listUnsentStates()],
    ["conflict", "conflict"],
  );
  assert.deepEqual(await readStatuses(), ["absent", "present"]);
});

test("a class that is no longer assigned also leaves the lists that a closed tab cached", async () => {
  const { firstTab, secondTab, admin, teacher, schoolClass } = await createOfflineTabs();
  await createEntry(teacher, schoolClass);
  await secondTab.goOnline();
  await secondTab.loadQuery(
    queries.defineQuery("/diary", { params: { class_id: schoolClass.id } }),
  );
  await secondTab.kill();
  assert.equal(firstTab.disk.includesText("Fractions"), true);
  await admin.client.requestBody("PATCH", `/admin/classes/${schoolClass.id}`, {
    class_teacher_id: null,
  });

  await firstTab.goOnline();

  assert.equal(firstTab.disk.includesText("Fractions"), false);
});

test("signing out in one tab signs out the other when it comes to the front", async () => {
  const { firstTab, secondTab } = await createOfflineTabs();
  await firstTab.signOut();

  await secondTab.setActive(true);

  assert.equal(secondTab.session, null);
});

test("a background tab neither sends nor stores anything after the other has signed out", async () => {
  const { firstTab, secondTab, guardian, listMessageValues } = await createOfflineTabs();
  await secondTab.sendMessage(guardian, "Deleted by the sign-out");
  await firstTab.signOut();

  await secondTab.goOnline();

  assert.deepEqual(await listMessageValues("text"), []);
  assert.deepEqual([...secondTab.disk.values.keys()], []);
});
