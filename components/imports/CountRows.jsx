import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Row } from "@/components/layout/Row";

const ENTITY_LABELS = {
  classes: "Classes",
  students: "Students",
  guardians: "Guardians",
  staff: "Staff",
  periods: "Periods",
};
const BADGES = [
  { name: "added", label: "new", tone: "success" },
  { name: "changed", label: "changed", tone: "info" },
  { name: "leaving", label: "leaving", tone: "warning" },
  { name: "unchanged", label: "unchanged", tone: "muted" },
];

export function CountRows({ counts }) {
  const allCounts = { ...counts, students: { ...counts.students, leaving: counts.leavers } };
  return Object.entries(ENTITY_LABELS).map(([entity, entityLabel]) => {
    const badges = BADGES.filter(({ name }) => allCounts[entity][name] > 0);
    if (badges.length === 0) return null;
    return (
      <Row key={entity} isSpread>
        <AppText variant="strong">{entityLabel}</AppText>
        <Row style={styles.badges}>
          {badges.map(({ name, label, tone }) => (
            <Badge key={name} label={`${allCounts[entity][name]} ${label}`} tone={tone} />
          ))}
        </Row>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
});
