import { useNavigation } from "@react-navigation/native";
import { LinkCard } from "@/components/LinkCard";
import { LOW_ATTENDANCE_PERCENT } from "@/rules/reports";

export function ClassReportLink({ assignedClass }) {
  const navigation = useNavigation();
  const mode = assignedClass.takes_day_attendance ? "day" : "period";
  return (
    <LinkCard
      icon="bar-chart"
      title="Attendance report"
      subtitle={`Totals, history and who is under ${LOW_ATTENDANCE_PERCENT}%`}
      onPress={() => navigation.navigate("Report", { classId: assignedClass.id, mode })}
    />
  );
}
