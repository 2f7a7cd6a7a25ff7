import { StyleSheet } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";

/** A card with one row that opens another screen. */
export function LinkCard({ icon, ...rowProps }) {
  return (
    <Card style={styles.card}>
      <ListRow leading={<Avatar icon={icon} />} {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
