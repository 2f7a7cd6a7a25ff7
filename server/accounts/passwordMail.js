import { addMilliseconds, DAY_MS, MINUTE_MS } from "@chalkpost/rules/durations.js";
import { consumeRateLimit } from "../access/rateLimits.js";
import { generateSecret, hashSecret } from "../access/secrets.js";
import { sql } from "../database/sql.js";
import { buildJobSql, enqueueJob, JOB_PRIORITY } from "../jobs/enqueueJob.js";
import { renderMail } from "../mail/renderMail.js";
import { RESET_MAIL_LIMIT } from "./limits.js";
import { findUserByEmail } from "./users.js";

const INVITATION_LIFETIME_MS = 7 * DAY_MS;
const RESET_LIFETIME_MS = 30 * MINUTE_MS;

// The code is generated when the mail is sent, so the job queue never holds it. It travels in the
// URL fragment, which browsers do not send to servers or proxies.
async function createPasswordLink({ db, clock, settings }, userId, lifetimeMs) {
  const code = generateSecret();
  await db.execute(sql`
    INSERT INTO password_codes (code_hash, user_id, expires_at)
    VALUES (${hashSecret(code)}, ${userId}, ${addMilliseconds(clock.now(), lifetimeMs)})`);
  return `${settings.appUrl}/set-password#code=${code}`;
}

export function enqueueInvitations(tx, staffIds, now) {
  const jobSql = buildJobSql("send_invitation_mail", sql`json_build_object('staffId', id)`, {
    priority: JOB_PRIORITY.passwordMail,
  });
  return tx.execute(
    sql`UPDATE staff_users SET invited_at = ${now} WHERE id = ANY (${staffIds}) RETURNING ${jobSql}`,
  );
}

export async function sendInvitationMail(context, { staffId }) {
  const staff = await context.db.queryRow(sql`
    SELECT staff.email, staff.display_name, school.name AS school_name
    FROM staff_users staff JOIN schools school ON school.id = staff.school_id
    WHERE staff.id = ${staffId} AND staff.active`);
  if (!staff) return;

  await context.mailer.send({
    to: staff.email,
    subject: `Join ${staff.school_name} on Chalkpost`,
    ...renderMail({
      heading: `Welcome, ${staff.display_name}`,
      paragraphs: [
        `${staff.school_name} has set up a Chalkpost account for you. Choose a password to get started. You sign in with this e-mail address.`,
      ],
      action: {
        label: "Choose a password",
        url: await createPasswordLink(context, staffId, INVITATION_LIFETIME_MS),
      },
      footer: "This link works once, for 7 days.",
    }),
  });
}

/** Does the same work for known and unknown addresses; the job decides whether to send. */
export async function enqueueResetMail({ db, clock }, email) {
  await consumeRateLimit(db, RESET_MAIL_LIMIT, email, clock.now());
  await enqueueJob(db, "send_reset_mail", { email }, { priority: JOB_PRIORITY.passwordMail });
}

export async function sendResetMail(context, { email }) {
  const user = await findUserByEmail(context.db, email);
  if (!user?.is_staff && !user?.is_parent) return;

  await context.mailer.send({
    to: user.email,
    subject: "Choose a new Chalkpost password",
    ...renderMail({
      heading: "Choose a new password",
      paragraphs: [
        "Someone asked for a new password for your Chalkpost account. If it wasn't you, ignore this e-mail and nothing will change.",
      ],
      action: {
        label: "Choose a password",
        url: await createPasswordLink(context, user.id, RESET_LIFETIME_MS),
      },
      footer: "This link works once, for 30 minutes.",
    }),
  });
}
