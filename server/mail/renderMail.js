import { Eta } from "eta";

const templates = new Eta({ views: import.meta.dirname, cache: true });

/**
 * Renders `{ text, html }` for a mail. Every value is escaped.
 * `action` and each of `footerLinks` is `{ label, url }`.
 */
export function renderMail({ heading, paragraphs, action, footer, footerLinks = [] }) {
  const formatLink = ({ label, url }) => `${label}: ${url}`;
  return {
    text: [heading, ...paragraphs, formatLink(action), footer, ...footerLinks.map(formatLink)].join(
      "\n\n",
    ),
    html: templates.render("mail", { heading, paragraphs, action, footer, footerLinks }),
  };
}
