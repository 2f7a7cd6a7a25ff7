import { formatCount, joinDetails } from "@/utils/formatText";

export function describeClassSize({ student_count: studentCount, joiner_count: joinerCount }) {
  return joinDetails(
    formatCount(studentCount, "student"),
    joinerCount > 0 && `${joinerCount} due to join`,
  );
}
