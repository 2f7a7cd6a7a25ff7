import { sql } from "../../../server/database/sql.js";

/** Replaces the thread's messages with "Message 1" to "Message <messageCount>", all read, one an hour until `now`. */
export async function fillThread(db, threadId, messageCount, now) {
  await db.execute(sql`DELETE FROM chat_messages WHERE thread_id = ${threadId}`);
  await db.execute(sql`
    INSERT INTO chat_messages (thread_id, seq, sender_role, sender_id, text, client_id, created_at)
    SELECT t.id, seq, (ARRAY['parent', 'staff'])[seq % 2 + 1], (ARRAY[g.parent_user_id, t.staff_id])[seq % 2 + 1],
           'Message ' || seq, gen_random_uuid(), ${now}::timestamptz - (${messageCount}::integer - seq) * interval '1 hour'
    FROM chat_threads t JOIN guardians g ON g.id = t.guardian_id, generate_series(1, ${messageCount}::integer) seq
    WHERE t.id = ${threadId}`);
  await db.execute(sql`
    UPDATE chat_threads SET last_message_at = ${now}, last_seq = seq,
      staff_delivered_seq = seq, staff_read_seq = seq, parent_delivered_seq = seq, parent_read_seq = seq
    FROM (SELECT ${messageCount}::integer AS seq) newest WHERE id = ${threadId}`);
}

/**
 * Scrolls the list whose rows read "<rowPrefix> <number>" by a screen each frame, until it has
 * mounted row `lastNumber`. Resolves to the most rows that were mounted at once.
 */
export function scrollToRow(page, rowPrefix, lastNumber) {
  return page.evaluate(
    async ([prefix, targetNumber]) => {
      const rowPattern = new RegExp(`^${prefix} (\\d+)$`);
      const getRowNumber = (element) =>
        Number(element.firstChild?.nodeValue?.match(rowPattern)?.[1]);
      let maxRowCount = 0;
      for (;;) {
        const rows = [...document.querySelectorAll("[dir=auto]")].filter(
          (element) => getRowNumber(element) && element.checkVisibility(),
        );
        maxRowCount = Math.max(maxRowCount, rows.length);
        if (rows.map(getRowNumber).includes(targetNumber)) return maxRowCount;
        const list = rows[0].closest("div[tabindex='0']:not([role])");
        list.scrollTop += list.clientHeight;
        await new Promise(requestAnimationFrame);
      }
    },
    [rowPrefix, lastNumber],
  );
}
