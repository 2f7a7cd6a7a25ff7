import { StyleSheet } from "react-native";
import { Badge } from "@/components/Badge";
import { PairedRow } from "@/components/layout/PairedRow";
import { ATTENDANCE_TONES } from "@/constants/attendanceTones";
import { ATTENDANCE_STATUSES } from "@/rules/attendance";

export function TotalsRow({ totals }) {
  return (
    <PairedRow gap={4}>
      {ATTENDANCE_STATUSES.map((status) => (
        <Badge
          key={status}
          tone={ATTENDANCE_TONES[status]}
          label={`${totals[status]} ${status}`}
          style={styles.total}
        />
      ))}
    </PairedRow>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 6 },
});
