import { renderMail } from "../mail/renderMail.js";
import { LINK_LIFETIME_DAYS } from "./links.js";

// A typed line break must not start a header, or a line of the plain-text part that looks like ours.
const toSingleLine = (text) => text.replace(/[\s\p{Cc}]+/gu, " ");

/** The message for mailer.send. An item's body, photos and chat text stay behind `linkUrl`. */
export function composeMail(mail, recipient, item, linkUrl) {
  const settingsUrl = `${linkUrl}/mail`;
  const prefix = mail.kind === "reminder" ? "Reminder: " : "";
  const requests = item.requiresAck ? ["Please open it and acknowledge it."] : [];
  return {
    to: recipient.email,
    subject: toSingleLine(prefix + item.subject),
    headers: {
      "Auto-Submitted": "auto-generated",
      // `prepared` keeps the URL on the header's first line.
      "List-Unsubscribe": { prepared: true, value: `<${settingsUrl}>` },
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
    ...renderMail({
      heading: toSingleLine(prefix + item.title),
      paragraphs: [item.summary, ...item.details, ...requests].map(toSingleLine),
      action: {
        label: item.type === "chat" ? "Read and reply" : `See the ${item.label.toLowerCase()}`,
        url: linkUrl,
      },
      footer: toSingleLine(
        `Sent by ${recipient.school_name}. The link works for ${LINK_LIFETIME_DAYS} days and is only for you, so please don't forward this e-mail. Replies by e-mail don't reach the teacher.`,
      ),
      footerLinks: [{ label: "Stop these e-mails", url: settingsUrl }],
    }),
  };
}
