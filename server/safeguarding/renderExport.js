import { join } from "node:path";
import { formatFullDate } from "@chalkpost/rules/schoolTime.js";
import { Eta } from "eta";

const templates = new Eta({ views: join(import.meta.dirname, "templates"), cache: true });

/** Renders `document` as a page for a person to read or print. Every value is escaped. */
export function renderExport(templateName, document, photoPathsByKey) {
  const instantFormat = new Intl.DateTimeFormat("en-GB", {
    timeZone: document.timezone,
    dateStyle: "medium",
    timeStyle: "short",
  });
  return templates.render(templateName, {
    ...document,
    photoPathsByKey,
    formatDay: (date) => date && formatFullDate(date),
    formatInstant: (instant) => instant && instantFormat.format(new Date(instant)),
    formatRegister: ({ period_index: index, subject }) =>
      subject ? `Period ${index}, ${subject}` : "Day",
  });
}
