import { UnsentCard } from "@/components/profile/UnsentCard";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { countTotals } from "@/rules/attendance";
import { formatDayAndTime } from "@/utils/formatDates";
import { joinDetails } from "@/utils/formatText";
import { formatTotals, isRegisterRecord } from "@/utils/registers";

function describeState({ kind, state, reason, queuedAt }, schoolTime) {
  if (state === "waiting")
    return {
      tone: "warning",
      label: "Waiting",
      explanation: `Waiting for a connection since ${formatDayAndTime(queuedAt, schoolTime)}`,
    };
  return {
    tone: "danger",
    label: kind === "register" ? "Not saved" : "Failed",
    explanation:
      state === "conflict"
        ? "This register already has different marks. Open it to choose."
        : reason,
  };
}

export function UnsentItemCard({ item, ...handlers }) {
  const schoolTime = useSchoolTime();
  const { title, marks, photos, text } = item.payload;
  const content = isRegisterRecord(item)
    ? formatTotals(countTotals(marks))
    : joinDetails(photos.length > 0 && "Photo", text);
  return (
    <UnsentCard
      title={title}
      content={content}
      {...describeState(item, schoolTime)}
      {...handlers}
    />
  );
}
