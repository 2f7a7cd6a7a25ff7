import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "../../../rules/durations.js";
import { sendStaffMessage, uploadPhoto } from "../../support/apiRequests.js";
import {
  createMailingClassroom,
  openPage,
  requestPage,
  updateGuardian,
} from "../../support/familyMailFixtures.js";
import { generateEmail } from "../../support/fixtures.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const server = await setUpServerSuite();

async function advanceMinutes(minuteCount) {
  await server.runDueJobs();
  await server.advanceTime(minuteCount * MINUTE_MS);
}

async function createMailingChat() {
  const classroom = await createMailingClassroom(server);
  const { teacher, guardian, thread, collectMails, collectLatestUrl } = classroom;
  const sendText = (text, fields) => sendStaffMessage(teacher, thread, { text, ...fields });
  return {
    ...classroom,
    sendText,
    countMails: async () => (await collectMails()).length,
    markRead: ({ seq }) =>
      guardian.client.create(`/parent/threads/${thread.id}/mark`, { seq, status: "read" }),
    /** Returns the link of the mail that announces the message. */
    async mailMessage(text, fields) {
      await sendText(text, fields);
      await advanceMinutes(5);
      return collectLatestUrl();
    },
  };
}

/** Opens the chat page and returns a function that submits its reply form. */
async function openReplyForm(url) {
  const [, formId] = (await openPage(url)).html.match(/name="form_id" value="(.+?)"/);
  return (text) => requestPage(url, { intent: "reply", form_id: formId, text });
}

describe("chat mail", () => {
  test("a message is mailed once it has been unread for five minutes", async () => {
    const { sendText, collectSubjects } = await createMailingChat();
    await sendText("Hello");
    await advanceMinutes(4);
    assert.deepEqual(await collectSubjects(), []);
    await advanceMinutes(1);
    assert.deepEqual(await collectSubjects(), ["Message from Maya Okafor about Amir Haddad"]);
  });

  test("a message read in time is not mailed, and the next gets its own five minutes", async () => {
    const { sendText, markRead, countMails } = await createMailingChat();
    const message = await sendText("First");
    await advanceMinutes(3);
    await markRead(message);
    await sendText("Second");
    await advanceMinutes(4);
    assert.equal(await countMails(), 0);
    await advanceMinutes(1);
    assert.equal(await countMails(), 1);
  });

  test("no more is mailed until the thread is read", async () => {
    const { mailMessage, countMails } = await createMailingChat();
    const url = await mailMessage("First");
    await mailMessage("Second");
    assert.equal(await countMails(), 1);
    await openPage(url);
    await mailMessage("Third");
    assert.equal(await countMails(), 2);
  });

  test("a message written after an unread mail's link has expired is mailed, with the earlier ones", async () => {
    const { mailMessage, countMails } = await createMailingChat();
    await mailMessage("First");
    await server.advanceTime(7 * DAY_MS);
    assert.equal(await countMails(), 1);

    const url = await mailMessage("Second");
    await mailMessage("Third");
    assert.equal(await countMails(), 2);
    assert.match((await openPage(url)).html, /First.*Second.*Third/s);
  });

  test("in quiet hours, the mail and the page say when the teacher is back", async () => {
    const { teacher, mailMessage, collectMails } = await createMailingChat();
    await teacher.client.patch("/me/notifications", { quiet_starts: "08:30", quiet_ends: "07:30" });
    const url = await mailMessage("Hello");
    const expectedText = /Maya Okafor is back on Tuesday 12 January at 07:30/;
    assert.match((await collectMails())[0].text, expectedText);
    assert.match((await openPage(url)).html, expectedText);
  });
});

describe("a chat link", () => {
  test("a GET marks nothing, and Open marks the messages read", async () => {
    const { mailMessage, listMessageValues } = await createMailingChat();
    const url = await mailMessage("Hello");
    await requestPage(url);
    assert.deepEqual(await listMessageValues("status"), ["sent"]);
    await openPage(url);
    assert.deepEqual(await listMessageValues("status"), ["read"]);
  });

  test("it shows the announced messages and what follows, not the thread's past", async () => {
    const { teacher, sendText, markRead, mailMessage } = await createMailingChat();
    const [pastKey, laterKey] = [await uploadPhoto(teacher), await uploadPhoto(teacher)];
    await markRead(await sendText("Past text", { photo_key: pastKey }));
    const url = await mailMessage("Announced <u>text");
    await sendText("Later text", { photo_key: laterKey });

    const { html } = await openPage(url);
    assert.match(html, /Announced &lt;u&gt;text.*Later text/s);
    assert.doesNotMatch(html, /Past text/);
    assert.equal((await requestPage(`${url}/photos/${laterKey}`)).status, 200);
    assert.equal((await requestPage(`${url}/photos/${pastKey}`)).status, 404);
  });

  test("a long chat is paged under 30 kB, and only shown messages are read", async () => {
    const { sendText, mailMessage, listMessageValues } = await createMailingChat();
    for (let index = 0; index < 3; index += 1) await sendText("📚".repeat(2000));
    const url = await mailMessage("🎒".repeat(2000));

    assert.ok(Buffer.byteLength((await openPage(url)).html) < 30000);
    assert.deepEqual(await listMessageValues("status"), ["read", "sent", "sent", "sent"]);
    await openPage(url);
    await openPage(url);
    assert.match((await openPage(url)).html, /🎒/);
  });

  test("a reload offers a newer message without showing or marking it", async () => {
    const { sendText, mailMessage, listMessageValues } = await createMailingChat();
    const page = await openPage(await mailMessage("Hello"));
    await sendText("Newer text");

    const { html } = await requestPage(page.url);
    assert.match(html, /Hello.*Show unread messages/s);
    assert.doesNotMatch(html, /Newer text/);
    assert.deepEqual(await listMessageValues("status"), ["read", "sent"]);
  });

  test("a reply typed as the link expires is kept, on a page without the chat", async () => {
    const { mailMessage } = await createMailingChat();
    const submitReply = await openReplyForm(await mailMessage("Hello"));
    await server.advanceTime(7 * DAY_MS);

    const page = await submitReply("Friday is fine");
    assert.equal(page.status, 410);
    assert.match(page.html, /Friday is fine<\/textarea>/);
    assert.doesNotMatch(page.html, /Hello|Amir/);
  });

  test("a reply form submitted twice sends once", async () => {
    const { mailMessage, listMessageValues } = await createMailingChat();
    const submitReply = await openReplyForm(await mailMessage("Hello"));
    await Promise.all([submitReply("Thank\r\nyou"), submitReply("Thank\r\nyou")]);
    assert.deepEqual(await listMessageValues("text"), ["Hello", "Thank\nyou"]);
  });

  test("new text in a reused form is a new message", async () => {
    const { mailMessage, listMessageValues } = await createMailingChat();
    const submitReply = await openReplyForm(await mailMessage("Hello"));
    await submitReply("Monday");
    await submitReply("Sorry, Tuesday");
    assert.deepEqual(await listMessageValues("text"), ["Hello", "Monday", "Sorry, Tuesday"]);
  });

  test("a reply that is too long stays in the form with the reason", async () => {
    const { mailMessage } = await createMailingChat();
    const submitReply = await openReplyForm(await mailMessage("Hello"));
    const page = await submitReply("x".repeat(2001));
    assert.equal(page.status, 422);
    assert.match(page.html, /Use 2000 characters or fewer.*x{2001}<\/textarea>/s);
  });

  test("a closed thread takes no reply", async () => {
    const { admin, teacher, mailMessage } = await createMailingChat();
    const submitReply = await openReplyForm(await mailMessage("Hello"));
    await admin.client.delete(`/admin/staff/${teacher.id}`);
    const page = await submitReply("Thank you");
    assert.equal(page.status, 403);
    assert.match(page.html, /This chat is closed/);
  });

  test("after an address is corrected, only the new one is mailed or can reply", async () => {
    const { admin, guardian, mailMessage, collectMails } = await createMailingChat();
    const submitReply = await openReplyForm(await mailMessage("Hello"));
    const corrected = await updateGuardian(admin, guardian, { email: generateEmail() });
    await mailMessage("Hello again");

    assert.equal((await submitReply("Wrong number")).status, 404);
    assert.equal((await collectMails(guardian)).length, 1);
    assert.equal((await collectMails(corrected)).length, 1);
  });
});
