import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS } from "../../../rules/durations.js";
import { deleteOldFamilyMail } from "../../../server/familyMail/links.js";
import { createEntry, uploadPhoto } from "../../support/apiRequests.js";
import { createMailingClassroom, openPage, requestPage } from "../../support/familyMailFixtures.js";
import { assertProperties } from "../../support/responseAssertions.js";
import { setUpServerSuite } from "../../support/serverSuite.js";
import { TEST_START_TIME } from "../../support/testServer.js";

const server = await setUpServerSuite();

async function createMailedEntry(fields) {
  const classroom = await createMailingClassroom(server);
  return { ...classroom, ...(await classroom.mailEntry(fields)) };
}

describe("an entry's link", () => {
  test("a GET shows an Open button, reveals nothing and changes nothing", async () => {
    const { entry, url, getReceipt } = await createMailedEntry();
    const { html } = await requestPage(url);
    await requestPage(`${url}/mail`);

    assert.match(html, />Open<\/button>/);
    assert.doesNotMatch(html, /Amir|Fractions/);
    assertProperties(await getReceipt(entry), { seen_at: null, unreachable_reason: null });
  });

  test("Open shows the entry and records that guardian's receipt alone", async () => {
    const { entry, url, guardians, getReceipt } = await createMailedEntry({ requires_ack: true });
    assert.match((await openPage(url)).html, /Page 12/);
    assertProperties(await getReceipt(entry), { seen_at: TEST_START_TIME, ack_at: null });
    assertProperties(await getReceipt(entry, guardians[1]), { seen_at: null });
  });

  test("Open redirects to a page that can be fetched again", async () => {
    const { url } = await createMailedEntry();
    assert.match((await requestPage((await openPage(url)).url)).html, /Page 12/);
  });

  test("the mailed URL still shows only Open afterwards", async () => {
    const { url } = await createMailedEntry();
    await openPage(url);
    assert.doesNotMatch((await requestPage(url)).html, /Amir|Fractions/);
  });

  test("the entry's own page shows nothing before Open", async () => {
    const { url } = await createMailedEntry();
    assert.doesNotMatch((await requestPage(`${url}/item`)).html, /Amir|Fractions/);
  });

  test("a web address in the text is a link", async () => {
    const { url } = await createMailedEntry({ body: "Form: https://example.org/form." });
    assert.match(
      (await openPage(url)).html,
      /<a href="https:\/\/example.org\/form" rel="noreferrer">/,
    );
  });

  test("Acknowledge records the time", async () => {
    const { entry, url, getReceipt } = await createMailedEntry({ requires_ack: true });
    const { html } = await requestPage(url, { intent: "acknowledge" });
    assert.match(html, /You acknowledged this on Monday 11 January at 09:00/);
    assertProperties(await getReceipt(entry), { ack_at: TEST_START_TIME });
  });

  test("typed markup is escaped, under a policy that allows no script", async () => {
    const { url } = await createMailedEntry({ title: "</h1><u>", body: "<script>1</script>" });
    const { html, headers } = await openPage(url);
    assert.match(html, /&lt;script&gt;1/);
    assert.doesNotMatch(html, /<script|<u>/);
    assert.match(headers.get("Content-Security-Policy"), /^default-src 'none'; style-src 'sha256-/);
  });

  const longestBodies = {
    ampersands: "&".repeat(5000),
    "web addresses": "http://a.b ".repeat(454),
    "distinct four-byte characters": Array.from({ length: 5000 }, (item, index) =>
      String.fromCodePoint(0x20000 + index * 7),
    ).join(""),
  };
  for (const [name, body] of Object.entries(longestBodies)) {
    test(`the longest entry of ${name} is sent in under 30 kB`, async () => {
      const { teacher, mailEntry } = await createMailingClassroom(server);
      const { url } = await mailEntry({
        title: "📚".repeat(120),
        body,
        photo_keys: await Promise.all(Array.from({ length: 5 }, () => uploadPhoto(teacher))),
      });
      const { headers, html } = await openPage(url);
      const byteCount = Number.parseInt(headers.get("Content-Length"));
      assert.match(html, /Photo 5 of 5/);
      assert.ok(byteCount < 30000, `byteCount=${byteCount}`);
    });
  }

  test("it serves only its own entry's photos, until it expires", async () => {
    const { teacher, mailEntry } = await createMailingClassroom(server);
    const [ownKey, otherKey] = [await uploadPhoto(teacher), await uploadPhoto(teacher)];
    await mailEntry({ photo_keys: [otherKey] });
    const { url } = await mailEntry({ photo_keys: [ownKey] });
    const getPhotoStatus = async (key) => (await requestPage(`${url}/photos/${key}`)).status;

    assert.equal(await getPhotoStatus(ownKey), 200);
    assert.equal(await getPhotoStatus(otherKey), 404);
    await server.advanceTime(7 * DAY_MS);
    assert.equal(await getPhotoStatus(ownKey), 404);
  });

  test("an incomplete link gets a page that says so", async () => {
    const page = await requestPage(`${server.url}/family/incomplete`);
    assert.equal(page.status, 404);
    assert.match(page.html, /<p>This link is incomplete/);
  });
});

describe("expiry", () => {
  test("a link works for seven days, and then records nothing", async () => {
    const { entry, url, getReceipt } = await createMailedEntry();
    await server.advanceTime(7 * DAY_MS - 1);
    assert.equal((await requestPage(url)).status, 200);
    await server.advanceTime(1);

    const page = await openPage(url);
    assert.equal(page.status, 410);
    assert.match(page.html, /E-mail me a new link/);
    assertProperties(await getReceipt(entry), { seen_at: null });
  });

  test("an opened entry's page expires with its link", async () => {
    const page = await openPage((await createMailedEntry()).url);
    await server.advanceTime(7 * DAY_MS);
    assert.equal((await requestPage(page.url)).status, 410);
  });

  test("an expired link mails one new link, and stays expired", async () => {
    const { url, collectMails, collectLatestUrl } = await createMailedEntry();
    await server.advanceTime(8 * DAY_MS);
    await requestPage(url, { intent: "renew" });
    await requestPage(url, { intent: "renew" });

    assert.equal((await collectMails()).length, 2);
    assert.match((await openPage(await collectLatestUrl())).html, /Page 12/);
    assert.equal((await openPage(url)).status, 410);
  });

  test("the eleventh request for a new link in an hour is refused", async () => {
    const { url } = await createMailedEntry();
    await server.advanceTime(8 * DAY_MS);
    const pages = await Promise.all(
      Array.from({ length: 11 }, () => requestPage(url, { intent: "renew" })),
    );
    assert.equal(pages.filter((page) => page.status === 429).length, 1);
  });

  test("a mail and its links are deleted after 90 days", async () => {
    const { url } = await createMailedEntry();
    await server.advanceTime(90 * DAY_MS);
    await deleteOldFamilyMail(server.instance.context);
    assert.equal((await requestPage(url)).status, 410);

    await server.advanceTime(1);
    await deleteOldFamilyMail(server.instance.context);
    assert.equal((await requestPage(url)).status, 404);
  });
});

describe("unsubscribing", () => {
  for (const Body of [URLSearchParams, FormData]) {
    test(`the one-click header accepts a ${Body.name} body`, async () => {
      const { entry, collectMails, getReceipt } = await createMailedEntry();
      const [{ headerLines }] = await collectMails();
      const getHeader = (name) => headerLines.find(({ key }) => key === name).line;
      assert.match(getHeader("list-unsubscribe-post"), /: List-Unsubscribe=One-Click$/);

      const body = new Body();
      body.append("List-Unsubscribe", "One-Click");
      await fetch(getHeader("list-unsubscribe").match(/<(.+)>/)[1], {
        method: "POST",
        body,
        redirect: "error",
      });
      assertProperties(await getReceipt(entry), { unreachable_reason: "unsubscribed" });
    });
  }

  test("mail stops, and starts again with the next item", async () => {
    const { teacher, schoolClass, url, collectSubjects } = await createMailedEntry();
    await requestPage(`${url}/mail`, { intent: "stop" });
    await createEntry(teacher, schoolClass, { title: "Missed" });
    await server.runDueJobs();
    await requestPage(`${url}/mail`, { intent: "start" });
    await createEntry(teacher, schoolClass, { title: "Spelling" });

    assert.deepEqual((await collectSubjects()).slice(1), ["Homework for Amir Haddad: Spelling"]);
  });

  test("an unsubscribed guardian can start mail again after the retention period", async () => {
    const { url } = await createMailedEntry();
    await requestPage(`${url}/mail`, { intent: "stop" });
    await server.advanceTime(365 * DAY_MS);
    await deleteOldFamilyMail(server.instance.context);
    assert.match((await requestPage(`${url}/mail`, { intent: "start" })).html, /E-mails are on/);
  });

  test("an expired link to a deleted entry still unsubscribes", async () => {
    const { teacher, entry, url } = await createMailedEntry();
    await teacher.client.delete(`/diary/${entry.id}`);
    await server.advanceTime(8 * DAY_MS);
    assert.match(
      (await requestPage(`${url}/mail`, { intent: "stop" })).html,
      /E-mails are stopped/,
    );
  });
});
