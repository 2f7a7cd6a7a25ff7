import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { sql } from "../database/sql.js";
import { readPhotoFile } from "../photos/photoFiles.js";
import { createZipStream } from "./createZipStream.js";
import { requireLeaver, requireStudent } from "./leavers.js";
import { renderExport } from "./renderExport.js";
import { listConversations, loadStudentRecords } from "./studentRecords.js";

export const CONVERSATIONS_EXPORT = {
  name: "conversations",
  title: "Conversations",
  requireSubject: requireStudent,
  loadContent: async (db, studentId) => ({ conversations: await listConversations(db, studentId) }),
};

export const RECORDS_EXPORT = {
  name: "records",
  title: "Student records",
  requireSubject: requireLeaver,
  loadContent: loadStudentRecords,
};

async function loadDocument(db, actor, exportType, { student, reason }) {
  const origin = await db.queryRow(sql`
    SELECT school.name AS school_name, school.timezone, staff.display_name AS exported_by
    FROM staff_users staff JOIN schools school ON school.id = staff.school_id
    WHERE staff.id = ${actor.userId}`);
  return {
    title: exportType.title,
    ...origin,
    exported_at: actor.now,
    reason,
    student: { full_name: student.full_name, external_id: student.external_id },
    ...(await exportType.loadContent(db, student.id)),
  };
}

// Photos come first, so that the page can say which ones are missing.
async function* generateFiles(name, document, photoDirectory) {
  const messages = document.conversations.flatMap((conversation) => conversation.messages);
  const photoPathsByKey = new Map();
  for (const photoKey of new Set(messages.flatMap((message) => message.photo_key ?? []))) {
    const bytes = await readPhotoFile(photoDirectory, photoKey, "full");
    if (!bytes) continue;
    const path = `photos/${photoKey}.jpg`;
    photoPathsByKey.set(photoKey, path);
    yield { path, bytes };
  }
  yield { path: `${name}.html`, bytes: Buffer.from(renderExport(name, document, photoPathsByKey)) };
  yield { path: `${name}.json`, bytes: Buffer.from(JSON.stringify(document, null, 2)) };
}

/** Returns the options of sendDownload. The audit entry commits before the first byte is sent. */
export async function exportStudent({ db, settings }, actor, exportType, { studentId, reason }) {
  const { name } = exportType;
  const document = await db.runTransaction(async (tx) => {
    // Without the lock, a concurrent erasure could miss the audit entry written below.
    await tx.execute(
      sql`SELECT FROM students WHERE id = ${studentId} AND school_id = ${actor.schoolId} FOR KEY SHARE`,
    );
    const student = await exportType.requireSubject(tx, actor, studentId);
    await recordAuditEntry(tx, actor, {
      action: `${name}.export`,
      summary: `Exported the ${name} of ${student.full_name}`,
      targetId: studentId,
      studentId,
      reason,
    });
    return loadDocument(tx, actor, exportType, { student, reason });
  });
  return {
    fileName: `${name}-${actor.today}.zip`,
    contentType: "application/zip",
    body: createZipStream(generateFiles(name, document, settings.photoDirectory)),
  };
}
