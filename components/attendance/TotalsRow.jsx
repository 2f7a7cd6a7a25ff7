import { StyleSheet } from "react-native";
import { Badge } from "@/components/Badge";
import { Row } from "@/components/layout/Row";
import { ATTENDANCE_TONES } from "@/constants/attendanceTones";
import { ATTENDANCE_STATUSES } from "@/rules/attendance";

export function TotalsRow({ totals }) {
  return (
    <Row isSpread style={styles.totals}>
      {ATTENDANCE_STATUSES.map((status) => (
        <Badge key={status} tone={ATTENDANCE_TONES[status]} label={`${totals[status]} ${status}`} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { columnGap: 0, rowGap: 4 },
});
