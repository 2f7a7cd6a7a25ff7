import { entrySchema, getNextReminderTime, summarizeInvolvement } from "../../../rules/diary.js";
import { createRateLimitError, createValidationError, requireValid } from "../errors.js";
import {
  insertPost,
  requireAssignment,
  requireAuthor,
  toPage,
  toPostResponse,
} from "../records.js";

function listReceipts(db, entry) {
  return db.students.list({ class_id: entry.class_id }).flatMap((student) =>
    db.guardians.list({ student_id: student.id }).map((guardian) => {
      const receipt = db.receipts.find({ entry_id: entry.id, user_id: guardian.parent_user_id });
      return {
        guardian_id: guardian.id,
        name: guardian.name,
        relation: guardian.relation,
        student_id: student.id,
        student_name: student.full_name,
        do_not_contact: guardian.restricted,
        seen_at: receipt?.seen_at ?? null,
        ack_at: receipt?.ack_at ?? null,
      };
    }),
  );
}

function toEntryResponse(db, entry) {
  const { seen_count, ack_count, guardian_count } = summarizeInvolvement(
    listReceipts(db, entry),
    entry.requires_ack,
  );
  return { ...toPostResponse(db, entry), seen_count, ack_count, guardian_count };
}

function getEntry(request) {
  const entry = request.db.entries.get(request.id);
  requireAssignment(request, entry.class_id);
  return entry;
}

function finishSave({ db, now, sockets }, entry) {
  if (entry.status === "published") entry.published_at ??= now;
  sockets.publishChange("diary");
  return toEntryResponse(db, entry);
}

function recordReceipt({ db, id, user, now, sockets }, ackAt) {
  const receipt = db.receipts.findOrInsert({ entry_id: id, user_id: user.id }, { seen_at: now });
  receipt.ack_at ??= ackAt;
  sockets.publishChange("diary");
  return { seen_at: receipt.seen_at, ack_at: receipt.ack_at };
}

export function addDiaryRoutes(addRoute) {
  addRoute("GET /diary", "staff", (request) => {
    const { db, user, query } = request;
    requireAssignment(request, query.class_id);
    const entries = db.entries
      .list({ class_id: query.class_id })
      .filter((entry) => entry.status === "published" || entry.author_id === user.id)
      .reverse()
      .sort((first, second) => second.entry_date.localeCompare(first.entry_date));
    return toPage(entries.map((entry) => toEntryResponse(db, entry)));
  });

  addRoute("POST /diary 201", "staff", (request) => {
    const input = requireValid(entrySchema, request.body);
    requireAssignment(request, input.class_id);
    const fields = { ...input, published_at: null, edited_at: null, last_reminder_at: null };
    return finishSave(request, insertPost(request, request.db.entries, fields));
  });

  addRoute("GET /diary/:id", "staff", (request) => toEntryResponse(request.db, getEntry(request)));

  addRoute("PATCH /diary/:id", "staff", (request) => {
    const entry = requireAuthor(request, getEntry(request));
    const input = requireValid(entrySchema, { ...entry, ...request.body });
    return finishSave(
      request,
      Object.assign(entry, input, { edited_at: entry.published_at && request.now }),
    );
  });

  addRoute("DELETE /diary/:id 204", "staff", (request) => {
    request.db.entries.remove(requireAuthor(request, getEntry(request)));
    request.sockets.publishChange("diary");
  });

  addRoute("GET /diary/:id/receipts", "staff", (request) => {
    const entry = getEntry(request);
    const receipts = listReceipts(request.db, entry);
    return { ...toPage(receipts), ...summarizeInvolvement(receipts, entry.requires_ack) };
  });

  addRoute("POST /diary/:id/remind", "staff", (request) => {
    const { db, now } = request;
    const entry = getEntry(request);
    const nextAllowedAt = getNextReminderTime(entry.last_reminder_at, now);
    if (nextAllowedAt)
      throw createRateLimitError("A reminder went out less than 12 hours ago", nextAllowedAt);
    const unseenCount = listReceipts(db, entry).filter((receipt) => !receipt.seen_at).length;
    if (unseenCount === 0)
      throw createValidationError({ id: "There is nobody to remind" }, "nobody_to_remind");
    entry.last_reminder_at = now;
    return { reminded_count: unseenCount, next_allowed_at: getNextReminderTime(now, now) };
  });

  addRoute("POST /parent/diary/:id/seen", "parent", (request) => recordReceipt(request, null));
  addRoute("POST /parent/diary/:id/ack", "parent", (request) =>
    recordReceipt(request, request.now),
  );
}
