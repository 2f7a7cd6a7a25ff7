import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { sql } from "../../server/database/sql.js";
import { readAllPages } from "../support/apiRequests.js";

const MAX_DIFF_LINES = 7;

// Each check takes `(classroom, referenceServer)` and resolves to a list of violations.

const readAllItems = async (person, path, query) =>
  (await readAllPages(person, path, query)).flat();
const readEntries = ({ teacher, schoolClass }) =>
  readAllItems(teacher, "/diary", { class_id: schoolClass.id });
const omitNulls = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== null));

async function readMessages({ teacher, threads }) {
  const lists = threads.map(({ id }) => readAllItems(teacher, `/threads/${id}/messages`));
  return (await Promise.all(lists)).flat();
}

function checkStoredOnce(expectedValues, storedValues) {
  const counts = new Map([...expectedValues].map((value) => [value, 0]));
  for (const value of storedValues) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts]
    .filter(([, count]) => count !== 1)
    .map(([value, count]) => `"${value}" is stored ${count} times`);
}

function checkOutboxes({ phones }) {
  return phones
    .flatMap((phone) => phone.listUnsentItems())
    .map(({ kind, state, reason }) => `unsent ${kind}: state=${state} reason=${reason}`);
}

async function checkMessages(classroom) {
  const describeMessage = (threadId, text, hasPhoto) =>
    `${text} thread=${threadId} hasPhoto=${hasPhoto}`;
  return checkStoredOnce(
    classroom.writes.messages.map(({ threadId, text, hasPhoto }) =>
      describeMessage(threadId, text, hasPhoto),
    ),
    (await readMessages(classroom)).map(({ thread_id, text, photo_key }) =>
      describeMessage(thread_id, text, photo_key !== null),
    ),
  );
}

async function checkRegister({ teacher, registerKey, writes }, { db }) {
  const revisions = await db.queryRows(sql`
    SELECT marks -> 0 ->> 'note' AS note FROM attendance_revisions WHERE saved_by = ${teacher.id}`);
  const { marks } = await teacher.client.read("/attendance", omitNulls(registerKey));
  const staleMarks = marks.filter(
    ({ student_id, status, note }) =>
      !isDeepStrictEqual({ status, note }, writes.lastRegisterMarks[student_id]),
  );
  return [
    ...checkStoredOnce(
      writes.acknowledgedRegisterNotes,
      revisions.map(({ note }) => note),
    ),
    ...staleMarks.map(({ note }) => `the register holds "${note}", which is not the last save`),
  ];
}

async function checkPosts(classroom) {
  const { teacher, writes } = classroom;
  const posts = [
    ...(await readEntries(classroom)),
    ...(await readAllItems(teacher, "/broadcasts")),
  ];
  return checkStoredOnce(
    [...writes.entryTitles, ...writes.broadcastTitles],
    posts.map(({ title }) => title),
  );
}

async function checkPhotos(classroom) {
  const photoKeys = [
    ...(await readEntries(classroom)).map((entry) => entry.photo_keys[0]),
    ...(await readMessages(classroom)).flatMap((message) => message.photo_key ?? []),
  ];
  const violations = [];
  for (const path of photoKeys.flatMap((key) => [`/photos/${key}`, `/photos/${key}?size=thumb`])) {
    const { status } = await classroom.teacher.client.get(path);
    if (status !== 200) violations.push(`GET ${path} answered ${status}`);
  }
  return violations;
}

/** Each mail that the classroom's writes should send, with the `copyCount` that the mail server received. */
export function listExpectedMails({ guardians, writes }, { getMailsTo }) {
  const titles = [...writes.entryTitles, ...writes.broadcastTitles];
  return [
    ...writes.invitedEmails.map((email) => ({ email, subjectSuffix: "on Chalkpost" })),
    ...guardians.flatMap(({ email }) => titles.map((title) => ({ email, subjectSuffix: title }))),
  ].map((mail) => ({
    ...mail,
    copyCount: getMailsTo(mail.email).filter(({ subject }) => subject.endsWith(mail.subjectSuffix))
      .length,
  }));
}

function checkMails(classroom, referenceServer) {
  return listExpectedMails(classroom, referenceServer)
    .filter(({ copyCount }) => copyCount === 0)
    .map(({ email, subjectSuffix }) => `no mail "… ${subjectSuffix}" reached ${email}`);
}

/** The server tells only the sender that a message was delivered, and no staff screen shows it. */
function omitOwnReceipts(view = null) {
  return JSON.parse(JSON.stringify(view), (name, value) => {
    if (name === "delivered_seq") return undefined;
    return value?.sender_role === "parent" ? { ...value, status: null } : value;
  });
}

async function checkViews({ teacher, phones }) {
  const violations = [];
  for (const [phoneIndex, phone] of phones.entries()) {
    const compareView = (path, cached, fresh) => {
      try {
        assert.deepEqual(omitOwnReceipts(cached), omitOwnReceipts(fresh));
      } catch ({ message }) {
        const changedLines = message.match(/^[+-] .*/gm).slice(0, MAX_DIFF_LINES);
        violations.push(
          [`phone ${phoneIndex} differs from a fresh GET ${path}`, ...changedLines].join("\n"),
        );
      }
    };
    for (const query of phone.listQueries) {
      const [path, parameters] = query.queryKey;
      compareView(
        path,
        phone.getQueryData(query),
        await teacher.client.read(path, omitNulls(parameters)),
      );
    }
    for (const query of phone.messageQueries) {
      const [path] = query.queryKey;
      const pages = await readAllPages(teacher, path);
      // A phone holds the newest messages, at least a page of them, and loads the rest on scroll.
      const cached = phone.getQueryData(query)?.messages ?? [];
      compareView(path, cached, pages.flat().slice(0, Math.max(cached.length, pages[0].length)));
    }
  }
  return violations;
}

async function checkJobQueue({ db }) {
  const jobs = await db.queryRows(sql`
    SELECT task_identifier, attempts, (now() - locked_at)::text AS lock_age FROM graphile_worker.jobs
    WHERE attempts > 0 OR run_at <= now()`);
  return jobs.map((job) => `unfinished job: ${JSON.stringify(job)}`);
}

const CLASSROOM_CHECKS = [
  checkOutboxes,
  checkMessages,
  checkRegister,
  checkPosts,
  checkPhotos,
  checkMails,
  checkViews,
];

export async function listViolations(referenceServer, classrooms) {
  const violations = await checkJobQueue(referenceServer);
  for (const classroom of classrooms) {
    for (const check of CLASSROOM_CHECKS)
      violations.push(...(await check(classroom, referenceServer)));
  }
  return violations;
}
