import { addMilliseconds, MINUTE_MS } from "@chalkpost/rules/durations.js";
import { DIARY_ENTRIES } from "./diaryEntries.js";
import { hashToFraction } from "./hashToFraction.js";
import { listParentAccounts } from "./people.js";
import { MOVE_DAY } from "./roster.js";

const READ_PROBABILITY = 0.88;
const ACK_PROBABILITY = 0.8;
const MAX_READ_DELAY_MINUTES = 360;
const INACTIVE_PARENT_NAME = "Ola Nowak";

function chooseReaders({ classLabel, title, day, requiresAck }) {
  return listParentAccounts(classLabel)
    .filter(({ students }) => day >= MOVE_DAY || !students[0].previousClassLabel)
    .filter(
      ({ name }) =>
        name !== INACTIVE_PARENT_NAME && hashToFraction("read", name, title) < READ_PROBABILITY,
    )
    .map(({ name }, index) => ({
      name,
      delayMinutes: 1 + Math.floor(hashToFraction("delay", index, day) * MAX_READ_DELAY_MINUTES),
      acknowledges: requiresAck && hashToFraction("ack", name, title) < ACK_PROBABILITY,
    }));
}

export function scheduleDiary({ timeline, calendar, staff, classes, guardians, uploadPictures }) {
  for (const entry of DIARY_ENTRIES) {
    const schoolClass = classes.get(entry.classLabel);
    const { client } = staff.get(entry.authorName) ?? schoolClass.teacher;
    const createdAt = calendar.getInstant(entry.day, entry.time ?? "15:05");
    const scheduleAfter = (minutes, action) =>
      timeline.schedule(addMilliseconds(createdAt, minutes * MINUTE_MS), action);
    const isHomework = entry.dueDay !== undefined;
    let created = null;

    timeline.schedule(createdAt, async () => {
      created = await client.post("/diary", {
        class_id: schoolClass.id,
        type: isHomework ? "homework" : "note",
        title: entry.title,
        body: entry.body,
        entry_date: calendar.getDate(entry.day),
        due_date: isHomework ? calendar.getDate(entry.dueDay) : null,
        requires_ack: entry.requiresAck,
        status: entry.isDraft ? "draft" : "published",
        photo_keys: await uploadPictures(client, entry.pictures),
      });
    });
    if (entry.isDraft) continue;

    if (entry.editedBody)
      scheduleAfter(20, () => client.patch(`/diary/${created.id}`, { body: entry.editedBody }));
    for (const { name, delayMinutes, acknowledges } of entry.readers ?? chooseReaders(entry)) {
      scheduleAfter(delayMinutes, () =>
        guardians
          .get(name)
          .client.post(`/parent/diary/${created.id}/${acknowledges ? "ack" : "seen"}`),
      );
    }
  }
}
