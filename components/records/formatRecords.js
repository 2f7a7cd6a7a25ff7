import { formatDate } from "@/rules/schoolTime";

export function formatFullDate(date) {
  return formatDate(date, "D MMM YYYY");
}

export function describeLeaver(leaver) {
  return `Left ${leaver.class_label} on ${formatFullDate(leaver.left_on)}`;
}
