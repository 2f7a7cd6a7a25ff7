import { formatFullDate } from "@/rules/schoolTime";
import { joinDetails } from "@/utils/formatText";

export function formatRelation({ relation, student_name: studentName }) {
  return `${relation} of ${studentName}`;
}

export function describeContact(contact) {
  return joinDetails(formatRelation(contact), contact.class_label);
}

export function describeLeaver(leaver) {
  return `Left ${leaver.class_label} on ${formatFullDate(leaver.left_on)}`;
}

export function formatSeenCount({ seen_count: seenCount, guardian_count: guardianCount }) {
  return `seen by ${seenCount} of ${guardianCount} parents`;
}
