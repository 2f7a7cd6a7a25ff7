import { formatFullDate } from "@chalkpost/rules/schoolTime.js";

/** The dates of `range` for the audit log: "11 Jan 2027", or "11 Jan 2027 – 15 Jan 2027". */
export function describeDates(range) {
  const dates = new Set([range.starts_on, range.ends_on]);
  return [...dates].map(formatFullDate).join(" – ");
}
