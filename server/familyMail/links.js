import { addMilliseconds, DAY_MS } from "@chalkpost/rules/durations.js";
import { generateSecret, hashSecret } from "../access/secrets.js";
import { sql } from "../database/sql.js";
import { NotFoundError } from "../http/errors.js";
import { findMailItem } from "./items.js";
import { getRecipient } from "./recipients.js";

export const LINK_LIFETIME_DAYS = 7;
export const LINK_LIFETIME_MS = LINK_LIFETIME_DAYS * DAY_MS;
const RETENTION_MS = 90 * DAY_MS;

const getLinkPath = (secret) => `/family/${secret}`;

/** The secret is generated as the mail is sent and stored only as a hash, so no queue holds it. */
export async function createLinkUrl({ db, clock, settings }, mail) {
  const secret = generateSecret();
  await db.execute(sql`
    INSERT INTO family_links (secret_hash, mail_id, created_at)
    VALUES (${hashSecret(secret)}, ${mail.id}, ${clock.now()})`);
  return settings.publicUrl + getLinkPath(secret);
}

/** Returns `{ path, itemPath, mail, recipient, parent, isExpired }`, where `parent` is the recipient as an actor. */
export async function requireLink({ db, clock }, secret) {
  const now = clock.now();
  const mail = await db.queryRow(sql`
    SELECT mail.*, link.created_at AS link_created_at
    FROM family_links link JOIN family_mails mail ON mail.id = link.mail_id
    WHERE link.secret_hash = ${hashSecret(secret)}`);
  const recipient = mail && (await getRecipient(db, mail, now));
  if (!recipient)
    throw new NotFoundError(
      "This link is incomplete or too old. Try the latest e-mail from your school.",
    );
  return {
    path: getLinkPath(secret),
    itemPath: `${getLinkPath(secret)}/item`,
    mail,
    recipient,
    parent: { role: "parent", userId: mail.user_id, now },
    isExpired: now - mail.link_created_at >= LINK_LIFETIME_MS,
  };
}

/** requireLink with the link's `item`, which the recipient must still be allowed to see. */
export async function requireItemLink(context, secret) {
  const link = await requireLink(context, secret);
  const item = await findMailItem(context.db, link.mail, link.recipient, link.parent.now);
  if (!item)
    throw new NotFoundError(
      "This is no longer available. If you need it, please contact the school.",
    );
  return { ...link, item };
}

/** An unsubscribed guardian's mail is kept, because its links are their way to start mail again. */
export function deleteOldFamilyMail({ db, clock }) {
  return db.execute(sql`
    DELETE FROM family_mails mail
    WHERE coalesce(sent_at, created_at) < ${addMilliseconds(clock.now(), -RETENTION_MS)}
      AND NOT EXISTS (SELECT FROM unreachable_addresses
                      WHERE user_id = mail.user_id AND school_id = mail.school_id AND reason = 'unsubscribed')`);
}
