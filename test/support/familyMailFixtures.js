import { createEntry } from "./apiRequests.js";
import { createTestChat } from "./chatFixtures.js";

export function setFamilyMail(admin, isOn) {
  return admin.client.requestBody("PATCH", "/admin/school", { family_mail: isOn });
}

export function updateGuardian(admin, guardian, changes) {
  return admin.client.requestBody("PATCH", `/admin/guardians/${guardian.id}`, changes);
}

export function getLinkUrl(mail) {
  return mail.text.match(/http\S+\/family\/[\w-]+/)[0];
}

/**
 * Resolves to `{ status, headers, url, html }`, after any redirect. With `formFields` it posts them
 * as a browser's form would.
 */
export async function requestPage(url, formFields) {
  const response = await fetch(
    url,
    formFields && { method: "POST", body: new URLSearchParams(formFields) },
  );
  return {
    status: response.status,
    headers: response.headers,
    url: response.url,
    html: await response.text(),
  };
}

/** Presses the landing page's "Open" button. */
export const openPage = (url) => requestPage(url, { intent: "open" });

/** createTestChat in a school that mails families. The helpers act for the first guardian by default. */
export async function createMailingClassroom(server) {
  const classroom = await createTestChat(server);
  const { admin, teacher, schoolClass, guardian } = classroom;
  await setFamilyMail(admin, true);

  async function collectMails({ email } = guardian) {
    await server.runDueJobs();
    return server.getMailsTo(email);
  }
  const collectLatestUrl = async () => getLinkUrl((await collectMails()).at(-1));

  return {
    ...classroom,
    collectMails,
    collectLatestUrl,
    collectSubjects: async (recipient) =>
      (await collectMails(recipient)).map((mail) => mail.subject),

    async mailEntry(fields) {
      const entry = await createEntry(teacher, schoolClass, fields);
      return { entry, url: await collectLatestUrl() };
    },

    async getReceipt(entry, { id } = guardian) {
      const { items } = await teacher.client.read(`/diary/${entry.id}/receipts`);
      return items.find((receipt) => receipt.guardian_id === id);
    },
  };
}
