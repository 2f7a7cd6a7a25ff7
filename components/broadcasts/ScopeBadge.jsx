import { Badge } from "@/components/Badge";

export function ScopeBadge({ broadcast }) {
  return broadcast.class_id ? (
    <Badge label={broadcast.class_label} />
  ) : (
    <Badge label="School" tone="info" />
  );
}
