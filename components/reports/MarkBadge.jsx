import { Badge } from "@/components/Badge";
import { ATTENDANCE_TONES } from "@/constants/attendanceTones";
import { capitalize } from "@/utils/formatText";

export function MarkBadge({ status }) {
  return <Badge label={capitalize(status)} tone={ATTENDANCE_TONES[status]} />;
}
