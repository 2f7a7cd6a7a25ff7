import { AppText } from "@/components/AppText";
import { LinkCard } from "@/components/LinkCard";
import { useToday } from "@/hooks/office/useToday";
import { formatCount, joinDetails } from "@/utils/formatText";

function summarizeToday(today, { missing, absent, late }) {
  if (!today.is_school_day && today.students.length === 0)
    return joinDetails("No school today", today.closure_name);
  return joinDetails(
    `${formatCount(missing.length, "register")} missing`,
    `${absent.length} absent`,
    `${late.length} late`,
  );
}

export function TodayLink({ onPress }) {
  const { query, lists } = useToday();
  return (
    <LinkCard
      icon="today"
      title="Today at school"
      subtitle={lists ? summarizeToday(query.data, lists) : "Missing registers and absences"}
      onPress={onPress}
    >
      {query.data?.held_notices.length > 0 && (
        <AppText variant="caption" color="warning">
          Absence notices are waiting for your approval
        </AppText>
      )}
    </LinkCard>
  );
}
