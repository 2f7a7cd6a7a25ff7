import { getQuietHoursEnd } from "@chalkpost/rules/notifications.js";
import { sql } from "../database/sql.js";
import { buildMailAudienceSql } from "./audiences.js";
import { formatActivityTimes, formatFullDay, formatInstant } from "./formatTimes.js";

const nameListFormat = new Intl.ListFormat("en-GB");

function findPost(db, table, postId) {
  return db.queryRow(sql`
    SELECT post.*, author.display_name AS author_name, c.label AS class_label
    FROM ${table} post
    JOIN staff_users author ON author.id = post.author_id
    LEFT JOIN classes c ON c.id = post.class_id
    WHERE post.id = ${postId}`);
}

function describePost(post, label, childNames) {
  return {
    label,
    subject: `${label} for ${childNames}: ${post.title}`,
    title: post.title,
    summary: `${label} for ${childNames} (${post.class_label ?? "whole school"}), from ${post.author_name}.`,
    body: post.body ?? post.description,
    photoKeys: post.photo_keys ?? [],
  };
}

async function loadEntry(db, mail, { childNames, guardianIds, utcOffsets }) {
  const entry = await findPost(db, sql`diary_entries`, mail.item_id);
  const receipts = await db.queryRow(sql`
    SELECT count(seen_at) AS seen_count, min(ack_at) AS ack_at FROM diary_receipts
    WHERE entry_id = ${entry.id} AND guardian_id = ANY (${guardianIds})`);
  return {
    ...describePost(entry, entry.type === "homework" ? "Homework" : "Note", childNames),
    type: "entry",
    details: entry.due_date ? [`Due ${formatFullDay(entry.due_date)}`] : [],
    requiresAck: entry.requires_ack,
    isEdited: entry.edited_at !== null,
    isSeen: receipts.seen_count === guardianIds.length,
    acknowledgedTime: receipts.ack_at && formatInstant(utcOffsets, receipts.ack_at),
  };
}

async function loadActivity(db, mail, { childNames, utcOffsets }) {
  const activity = await findPost(db, sql`activities`, mail.item_id);
  return {
    ...describePost(activity, activity.kind === "event" ? "Event" : "Activity", childNames),
    type: "activity",
    details: [formatActivityTimes(utcOffsets, activity)],
  };
}

async function loadBroadcast(db, mail, { childNames }) {
  const broadcast = await findPost(db, sql`broadcasts`, mail.item_id);
  return { ...describePost(broadcast, "Announcement", childNames), type: "broadcast", details: [] };
}

async function loadAbsence(db, mail, { childNames }) {
  const notice = await db.queryRow(sql`SELECT * FROM absence_notices WHERE id = ${mail.item_id}`);
  const isAbsent = notice.status === "sent";
  const title = `${childNames} ${isAbsent ? "was marked absent" : "is no longer marked absent"}`;
  return {
    type: "absence",
    label: "Attendance notice",
    subject: title,
    title,
    summary: isAbsent
      ? "If you didn't expect this, please contact the school office straight away."
      : "The register has been corrected since our earlier e-mail.",
    details: [formatFullDay(notice.date)],
    photoKeys: [],
    isAbsent,
  };
}

async function loadChat(db, mail, { childNames, utcOffsets, now }) {
  const staff = await db.queryRow(sql`
    SELECT staff.display_name, staff.quiet_starts, staff.quiet_ends, access.is_open
    FROM chat_threads t
    JOIN thread_access(${now}) access ON access.thread_id = t.id
    JOIN staff_users staff ON staff.id = t.staff_id
    WHERE t.id = ${mail.thread_id}`);
  const staffName = staff.display_name;
  const backAt = staff.is_open && getQuietHoursEnd(staff, utcOffsets, now);
  return {
    type: "chat",
    label: "Message",
    subject: `Message from ${staffName} about ${childNames}`,
    title: `Message from ${staffName}`,
    summary: `${staffName} wrote to you about ${childNames}.`,
    details: backAt
      ? [`${staffName} is back on ${formatInstant(utcOffsets, backAt)}. You can still reply.`]
      : [],
    staffName,
    childNames,
    isOpen: staff.is_open,
  };
}

const ITEM_LOADERS = {
  diary: loadEntry,
  reminder: loadEntry,
  activity: loadActivity,
  broadcast: loadBroadcast,
  absence: loadAbsence,
  absence_cleared: loadAbsence,
  message: loadChat,
};

/**
 * What `mail` is about, or null if its recipient may not see that at `now`. Every item has
 * `{ type, label, subject, title, summary, details }`, worded for the family.
 */
export async function findMailItem(db, mail, recipient, now) {
  const children = await db.queryRows(sql`
    SELECT audience.guardian_id, s.full_name
    FROM (${buildMailAudienceSql(mail, now)}) audience JOIN students s ON s.id = audience.student_id
    ORDER BY s.full_name`);
  if (children.length === 0) return null;
  return ITEM_LOADERS[mail.kind](db, mail, {
    childNames: nameListFormat.format(children.map((child) => child.full_name)),
    guardianIds: children.map((child) => child.guardian_id),
    utcOffsets: recipient.utc_offsets,
    now,
  });
}
