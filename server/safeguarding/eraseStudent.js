import { ERASURE_REASONS } from "@chalkpost/rules/safeguarding.js";
import { anonymizeAuditEntries } from "../audit/anonymizeAuditEntries.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { sql } from "../database/sql.js";
import { ValidationError } from "../http/errors.js";
import { enqueueJob } from "../jobs/enqueueJob.js";
import { deletePhotoFiles } from "../photos/photoFiles.js";
import { publishAccessChange } from "../realtime/publishEvent.js";
import { requireLeaver } from "./leavers.js";
import { buildRevisionMatchSql } from "./studentRecords.js";

const nameCollator = new Intl.Collator("en", { sensitivity: "base", ignorePunctuation: true });

async function deleteMarks(tx, studentId) {
  await tx.execute(sql`
    UPDATE attendance_revisions r
    SET marks = jsonb_path_query_array(marks, '$[*] ? (@.student_id != $id)', jsonb_build_object('id', ${studentId}::text))
    WHERE ${buildRevisionMatchSql(studentId)}`);
  await tx.execute(sql`DELETE FROM attendance_marks WHERE student_id = ${studentId}`);
}

async function deleteNotifications(tx, studentId) {
  await tx.execute(sql`
    DELETE FROM notifications WHERE kind IN ('message', 'absence', 'absence_cleared') AND item_id IN (
      SELECT m.id FROM chat_messages m JOIN chat_threads t ON t.id = m.thread_id WHERE t.student_id = ${studentId}
      UNION ALL
      SELECT id FROM absence_notices WHERE student_id = ${studentId})`);

  // A parent keeps the notifications of a class only if another of their children has been in it.
  await tx.execute(sql`
    WITH parent_class AS (
      SELECT g.parent_user_id, e.class_id
      FROM guardians g JOIN enrolments e USING (student_id)
      WHERE g.parent_user_id IN (SELECT parent_user_id FROM guardians WHERE student_id = ${studentId})
      GROUP BY g.parent_user_id, e.class_id
      HAVING every(student_id = ${studentId})
    ), post AS (
      SELECT id, class_id FROM diary_entries
      UNION ALL SELECT id, class_id FROM activities
      UNION ALL SELECT id, class_id FROM broadcasts
    )
    DELETE FROM notifications n USING parent_class JOIN post USING (class_id)
    WHERE n.user_id = parent_class.parent_user_id AND n.role = 'parent' AND n.item_id = post.id`);
}

/** Returns the photo keys that the messages held. */
async function deleteChats(tx, studentId) {
  const messages = await tx.queryRows(sql`
    DELETE FROM chat_messages WHERE thread_id IN (SELECT id FROM chat_threads WHERE student_id = ${studentId})
    RETURNING photo_key`);
  await tx.execute(sql`DELETE FROM chat_threads WHERE student_id = ${studentId}`);
  return messages.flatMap((message) => message.photo_key ?? []);
}

/**
 * Deletes every account with no staff role, child or message, and returns the keys of its uploads.
 * That includes the account of a guardian's earlier address, which no row links to the student.
 */
async function deleteUnusedAccounts(tx) {
  const accounts = await tx.queryRows(sql`
    DELETE FROM users WHERE id IN (
      SELECT id FROM users u
      WHERE NOT EXISTS (SELECT FROM staff_users WHERE id = u.id)
        AND NOT EXISTS (SELECT FROM guardians WHERE parent_user_id = u.id)
        AND NOT EXISTS (SELECT FROM chat_messages WHERE sender_id = u.id)
      FOR UPDATE SKIP LOCKED)
    RETURNING id, ARRAY(SELECT photo_key FROM uploads WHERE uploader_id = users.id) AS photo_keys`);
  for (const account of accounts) await publishAccessChange(tx, { userId: account.id });
  return accounts.flatMap((account) => account.photo_keys);
}

/** A photo that is also on a class post, or in another student's chat, stays. */
async function deleteUnusedPhotos(tx, photoKeys) {
  const uploads = await tx.queryRows(sql`
    DELETE FROM uploads u
    WHERE photo_key = ANY (${photoKeys})
      AND NOT EXISTS (SELECT FROM diary_entries WHERE photo_keys @> ARRAY[u.photo_key] AND status <> 'deleted')
      AND NOT EXISTS (SELECT FROM activities WHERE photo_keys @> ARRAY[u.photo_key] AND NOT deleted)
      AND NOT EXISTS (SELECT FROM chat_messages WHERE photo_key = u.photo_key)
    RETURNING photo_key`);
  await enqueueJob(tx, "delete_erased_photos", {
    photoKeys: uploads.map((upload) => upload.photo_key),
  });
}

/** A job, so that files go only once the erasure has committed, and still go after a crash. */
export async function deleteErasedPhotos({ settings }, { photoKeys }) {
  for (const photoKey of photoKeys) await deletePhotoFiles(settings.photoDirectory, photoKey);
}

/** A job, because it scans the accounts of every school. */
export function eraseUnusedAccounts({ db }) {
  return db.runTransaction(async (tx) => deleteUnusedPhotos(tx, await deleteUnusedAccounts(tx)));
}

/** Removes what still identifies `student` and their guardians once the student's row is deleted. */
export async function eraseStudentTraces(tx, student) {
  await enqueueJob(tx, "erase_unused_accounts", {});
  // An import preview that has not been applied can hold the student's name.
  await tx.execute(
    sql`DELETE FROM imports WHERE school_id = ${student.school_id} AND plan IS NOT NULL`,
  );
  await anonymizeAuditEntries(tx, student);
}

export async function eraseStudent(tx, actor, studentId, { reason, full_name: typedName }) {
  const student = await requireLeaver(tx, actor, studentId);
  if (nameCollator.compare(typedName, student.full_name) !== 0)
    throw new ValidationError({ full_name: "That isn't this student's name" });

  await tx.execute(sql`SELECT FROM students WHERE id = ${studentId} FOR UPDATE`);
  await deleteMarks(tx, studentId);
  await deleteNotifications(tx, studentId);
  await deleteUnusedPhotos(tx, await deleteChats(tx, studentId));
  // Cascades to enrolments, absence notices, guardians and their receipts.
  await tx.execute(sql`DELETE FROM students WHERE id = ${studentId}`);
  await eraseStudentTraces(tx, student);
  await recordAuditEntry(tx, actor, {
    action: "records.erase",
    summary: "Erased all records of a student who had left",
    reason: ERASURE_REASONS[reason],
  });
}
