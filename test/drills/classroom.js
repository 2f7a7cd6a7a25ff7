import { observeQuery, queries, registers } from "../server/appServices/support/appModules.js";
import { createPhone } from "../server/appServices/support/phone.js";
import { createThread } from "../support/apiRequests.js";
import { setFamilyMail } from "../support/familyMailFixtures.js";
import { createTestClassroom } from "../support/fixtures.js";

/** The app's real services, signed in through `instance`, with a query mounted for each view. */
async function launchPhone(instance, { teacher, schoolClass, threads, registerKey, writes }) {
  const phone = createPhone(instance);
  await phone.launch();
  await phone.signIn(teacher);

  const { cache, chatCache } = phone.session;
  const listQueries = [
    queries.HOME_QUERY,
    queries.THREADS_QUERY,
    queries.getRegisterQuery(registerKey),
    queries.defineQuery("/diary", { params: { class_id: schoolClass.id }, topics: ["diary"] }),
    queries.defineQuery("/broadcasts", { topics: ["broadcasts"] }),
  ];
  const messageQueries = threads.map(({ id }) => chatCache.getMessagesQuery(id));
  for (const query of [...listQueries, ...messageQueries]) observeQuery(cache.queryClient, query);

  phone.network.handleRequest = async (request) => {
    const response = await request.forward();
    if (response.status === 500) writes.failures.push(`${request.route} answered 500`);
    if (response.ok && request.route === "PUT /attendance")
      writes.acknowledgedRegisterNotes.add((await response.clone().json()).marks[0].note);
    return response;
  };
  return Object.assign(phone, { listQueries, messageQueries });
}

/** A school of one class whose teacher has a phone on each instance. `writes` records its load. */
export async function createDrillClassroom({ referenceServer, instances }) {
  const fixture = await createTestClassroom(referenceServer);
  const { admin, teacher, schoolClass, guardians } = fixture;
  await setFamilyMail(admin, true);
  const { today } = await teacher.client.read("/me/home");
  const classroom = {
    ...fixture,
    threads: await Promise.all(guardians.map((guardian) => createThread(teacher, guardian))),
    registerKey: registers.createRegisterKey(schoolClass.id, today, null),
    writes: {
      messages: [],
      acknowledgedRegisterNotes: new Set(),
      lastRegisterMarks: null,
      entryTitles: [],
      broadcastTitles: [],
      invitedEmails: [],
      failures: [],
    },
  };
  const phones = await Promise.all(instances.map((instance) => launchPhone(instance, classroom)));
  return { ...classroom, phones };
}
