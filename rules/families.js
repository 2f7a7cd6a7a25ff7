import { DAY_MS } from "./durations.js";
import { addDays, getWeekStart } from "./schoolTime.js";

export const INVOLVEMENT_DAY_COUNT = 30;
// An unopened entry counts as missed this long after it was published.
export const MISSED_ENTRY_AGE_MS = 2 * DAY_MS;
const CHART_WEEK_COUNT = 8;

export const UNREACHABLE_REASON_LABELS = {
  no_guardian: "No guardian to contact",
  no_address: "No e-mail address",
  refused: "Address refused by the mail server",
  unsubscribed: "Unsubscribed from e-mails",
};

/** Whether a receipt is "not seen" for a guardian whom mail does not reach. It still counts as not seen. */
export function isReceiptUnreachable(receipt) {
  return !receipt.seen_at && Boolean(receipt.unreachable_reason);
}

/** The Mondays of the charted weeks, oldest first, ending with the week of `today`. */
export function listChartWeeks(today) {
  const monday = getWeekStart(today);
  return Array.from({ length: CHART_WEEK_COUNT }, (_, index) =>
    addDays(monday, 7 * (index + 1 - CHART_WEEK_COUNT)),
  );
}

/** Whether nobody at home saw any recent entry, and they have missed one or cannot be mailed. */
export function isFamilyUnreached(family) {
  return family.seen_count === 0 && (family.missed_count > 0 || family.reachable_count === 0);
}

const getSeenShare = (family) => (family.entry_count ? family.seen_count / family.entry_count : 1);

/** Unreached families first, those that cannot be mailed on top; then by share seen, then by absences. */
export function compareFamilies(first, second) {
  const getRank = (family) => (isFamilyUnreached(family) ? Math.min(family.reachable_count, 1) : 2);
  return (
    getRank(first) - getRank(second) ||
    getSeenShare(first) - getSeenShare(second) ||
    second.absent_count - first.absent_count
  );
}

/** The tel: URL of the first number in the free text `phone`, or null if it has none. */
export function toPhoneUrl(phone) {
  // In "+44 (0)20 …" the bracketed trunk prefix is not dialled.
  const number = phone?.replace(/(\+\d+\s*)\(0\)/, "$1").match(/\+?\d[\d\s().-]*/)?.[0];
  return number ? `tel:${number.replace(/[^+\d]/g, "")}` : null;
}
