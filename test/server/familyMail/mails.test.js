import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sql } from "../../../server/database/sql.js";
import { enqueueFamilyMail } from "../../../server/familyMail/enqueueFamilyMail.js";
import { recordNotifications } from "../../../server/notifications/recordNotifications.js";
import { createActivity, createBroadcast, createEntry } from "../../support/apiRequests.js";
import {
  createMailingClassroom,
  openPage,
  setFamilyMail,
  updateGuardian,
} from "../../support/familyMailFixtures.js";
import { generateEmail } from "../../support/fixtures.js";
import { setUpServerSuite } from "../../support/serverSuite.js";

const ENTRY_SUBJECT = "Homework for Amir Haddad: Fractions";

const server = await setUpServerSuite();

/** Queues the guardian's mail without sending it. */
async function queueMail(guardian) {
  const notifications = await server.db.queryRows(
    sql`SELECT * FROM notifications WHERE user_id = ${guardian.parent_user_id}`,
  );
  await enqueueFamilyMail(server.instance.context, notifications);
}

describe("what is mailed", () => {
  test("an entry sends each guardian one mail that names their child", async () => {
    const { guardians, mailEntry, collectSubjects } = await createMailingClassroom(server);
    await mailEntry();
    assert.deepEqual(await collectSubjects(guardians[0]), [ENTRY_SUBJECT]);
    assert.deepEqual(await collectSubjects(guardians[1]), ["Homework for Bea Ortega: Fractions"]);
  });

  test("an entry published before mailing starts is never mailed", async () => {
    const { admin, teacher, schoolClass, collectMails } = await createMailingClassroom(server);
    await setFamilyMail(admin, false);
    await createEntry(teacher, schoolClass);
    await server.runDueJobs();
    await setFamilyMail(admin, true);
    assert.deepEqual(await collectMails(), []);
  });

  test("a reminder goes only to guardians who have not seen the entry", async () => {
    const { teacher, guardians, mailEntry, collectSubjects } = await createMailingClassroom(server);
    const { entry, url } = await mailEntry();
    await openPage(url);
    await teacher.client.create(`/diary/${entry.id}/remind`);

    assert.deepEqual(await collectSubjects(guardians[0]), [ENTRY_SUBJECT]);
    assert.equal(
      (await collectSubjects(guardians[1]))[1],
      "Reminder: Homework for Bea Ortega: Fractions",
    );
  });

  test("a school broadcast is mailed, and its text stays behind the link", async () => {
    const { admin, collectMails, collectLatestUrl } = await createMailingClassroom(server);
    await createBroadcast(admin, null);
    const [mail] = await collectMails();
    assert.equal(mail.subject, "Announcement for Amir Haddad: Early finish");
    assert.doesNotMatch(mail.text + mail.html, /We close at 2/);
    assert.match((await openPage(await collectLatestUrl())).html, /We close at 2/);
  });

  test("an activity's mail gives its start in the school's time", async () => {
    const { teacher, schoolClass, collectMails } = await createMailingClassroom(server);
    await createActivity(teacher, schoolClass, { starts_at: "2027-03-28T08:00:00Z" });
    const [mail] = await collectMails();
    assert.equal(mail.subject, "Event for Amir Haddad: Museum trip");
    assert.match(mail.text, /Sunday 28 March at 09:00/);
  });

  test("a parent of twins gets one mail, whose link marks both receipts", async () => {
    const { school, students, guardian, mailEntry, collectSubjects, getReceipt } =
      await createMailingClassroom(server);
    const twinGuardian = await school.addGuardian(students[1], guardian.name, {
      email: guardian.email,
    });
    const { entry, url } = await mailEntry();
    await openPage(url);

    assert.deepEqual(await collectSubjects(), [
      "Homework for Amir Haddad and Bea Ortega: Fractions",
    ]);
    assert.ok((await getReceipt(entry, guardian)).seen_at);
    assert.ok((await getReceipt(entry, twinGuardian)).seen_at);
  });

  test("a notification delivered twice sends one mail", async () => {
    const { guardian, mailEntry, collectSubjects } = await createMailingClassroom(server);
    await mailEntry();
    await queueMail(guardian);
    assert.deepEqual(await collectSubjects(), [ENTRY_SUBJECT]);
  });

  test("markup and line breaks stay text in the mail and its headers", async () => {
    const { admin, student, guardian, mailEntry, collectMails } =
      await createMailingClassroom(server);
    await admin.client.requestBody("PATCH", `/admin/students/${student.id}`, {
      full_name: "<u>Amir</u>",
    });
    await mailEntry({ title: "<img src=x>\r\nBcc: other@school.example" });

    const [mail] = await collectMails();
    assert.equal(mail.subject, "Homework for <u>Amir</u>: <img src=x> Bcc: other@school.example");
    assert.deepEqual(mail.recipients, [guardian.email]);
    assert.match(mail.html, /&lt;img src=x&gt;/);
    assert.doesNotMatch(mail.html, /<img|<u>/);
  });
});

describe("a waiting mail and a sent link are withdrawn", () => {
  const revocations = {
    "the address is corrected": ({ admin, guardian }) =>
      updateGuardian(admin, guardian, { email: generateEmail() }),
    "the guardian is restricted": ({ admin, guardian }) =>
      updateGuardian(admin, guardian, { restricted: true }),
    "the guardian is removed": ({ admin, guardian }) =>
      admin.client.delete(`/admin/guardians/${guardian.id}`),
    "the student leaves": ({ admin, student }) =>
      admin.client.patch(`/admin/students/${student.id}`, { active: false }),
    "the entry is deleted": ({ teacher }, entry) => teacher.client.delete(`/diary/${entry.id}`),
  };
  for (const [cause, revokeAccess] of Object.entries(revocations)) {
    test(`when ${cause}`, async () => {
      const classroom = await createMailingClassroom(server);
      const { entry, url } = await classroom.mailEntry();
      await classroom.teacher.client.create(`/diary/${entry.id}/remind`);
      await queueMail(classroom.guardian);
      await revokeAccess(classroom, entry);

      assert.deepEqual(await classroom.collectSubjects(), [ENTRY_SUBJECT]);
      const page = await openPage(url);
      assert.equal(page.status, 404);
      assert.doesNotMatch(page.html, /Amir|Fractions/);
    });
  }
});

describe("absence notices", () => {
  function recordNotice({ school, schoolClass, student, guardian }, kind) {
    const now = server.parts.clock.now();
    return server.db.runTransaction(async (tx) => {
      const notice = await tx.queryRow(sql`
        INSERT INTO absence_notices (school_id, class_id, student_id, date, status, updated_at)
        VALUES (${school.id}, ${schoolClass.id}, ${student.id}, '2027-01-11', ${kind === "absence" ? "sent" : "cleared"}, ${now})
        ON CONFLICT (class_id, date, student_id) DO UPDATE SET status = excluded.status
        RETURNING id`);
      const recipients = sql`
        SELECT ${guardian.parent_user_id}::uuid AS user_id, 'parent' AS role, ${notice.id}::uuid AS item_id`;
      await recordNotifications(tx, { kind, recipients, now });
    });
  }

  test("an absence and its correction are each mailed", async () => {
    const classroom = await createMailingClassroom(server);
    await recordNotice(classroom, "absence");
    await server.runDueJobs();
    await recordNotice(classroom, "absence_cleared");
    assert.deepEqual(await classroom.collectSubjects(), [
      "Amir Haddad was marked absent",
      "Amir Haddad is no longer marked absent",
    ]);
  });

  test("an absence link shows a later correction", async () => {
    const classroom = await createMailingClassroom(server);
    await recordNotice(classroom, "absence");
    const url = await classroom.collectLatestUrl();
    await recordNotice(classroom, "absence_cleared");
    assert.match((await openPage(url)).html, /Amir Haddad is no longer marked absent/);
  });

  test("an absence corrected before its mail is sent sends neither mail", async () => {
    const classroom = await createMailingClassroom(server);
    await recordNotice(classroom, "absence");
    await recordNotice(classroom, "absence_cleared");
    assert.deepEqual(await classroom.collectSubjects(), []);
  });
});
