import { formatDay } from "@/utils/formatDates";
import { capitalize } from "@/utils/formatText";

/** "Today – Fri 15 Jan", or one day when `range` starts and ends on it. */
export function formatDayRange(range, today) {
  const dates = new Set([range.starts_on, range.ends_on]);
  return capitalize([...dates].map((date) => formatDay(date, today)).join(" – "));
}

export function formatRegisterName({ period_index: periodIndex, subject }) {
  return subject ? `P${periodIndex} ${subject}` : "Day register";
}
