import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { ListRow } from "@/components/ListRow";
import { Meter } from "@/components/Meter";
import { calculatePercent } from "@/rules/diary";
import { isFamilyUnreached } from "@/rules/families";
import { formatCount, joinDetails } from "@/utils/formatText";

function getWarning(family) {
  if (family.guardian_count === 0) return "No guardian on record";
  if (family.reachable_count === 0) return "Cannot be reached";
  return isFamilyUnreached(family) ? "Nothing opened at home" : null;
}

export function FamilyRow({ family, onPress }) {
  const { seen_count: seenCount, entry_count: entryCount, absent_count: absentCount } = family;
  const warning = getWarning(family);
  return (
    <ListRow
      leading={<Avatar name={family.full_name} />}
      title={family.full_name}
      subtitle={joinDetails(
        entryCount > 0 ? `${seenCount} of ${entryCount} seen` : "No entries",
        absentCount > 0 ? formatCount(absentCount, "absence") : "no absences",
      )}
      onPress={onPress}
    >
      {seenCount > 0 && (
        <Meter percent={calculatePercent(seenCount, entryCount)} style={styles.meter} />
      )}
      {Boolean(warning) && (
        <AppText variant="caption" color={isFamilyUnreached(family) ? "danger" : "warning"}>
          {warning}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  meter: { marginVertical: 4 },
});
