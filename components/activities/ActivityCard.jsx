import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { formatDate, toSchoolDate } from "@/rules/schoolTime";
import { formatActivityTime } from "@/utils/formatActivityTime";
import { capitalize, formatCount, joinDetails } from "@/utils/formatText";

function DateTile({ date }) {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().lilac }]}>
      <AppText variant="heading">{formatDate(date, "D")}</AppText>
      <AppText variant="badge">{formatDate(date, "MMM").toUpperCase()}</AppText>
    </View>
  );
}

export function ActivityCard({ activity, utcOffsets, onPress }) {
  const photoCount = activity.photo_keys.length;
  return (
    <Card onPress={onPress}>
      <View style={styles.summary}>
        <ListRow
          leading={<DateTile date={toSchoolDate(utcOffsets, activity.starts_at)} />}
          title={activity.title}
          subtitle={joinDetails(
            capitalize(activity.kind),
            formatActivityTime(activity, utcOffsets),
            photoCount > 0 && formatCount(photoCount, "photo"),
          )}
        />
      </View>
      <PhotoGrid photoKeys={activity.photo_keys} isPreview />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -10 },
  tile: { minWidth: 52, padding: 6, alignItems: "center", borderRadius: CONTROL_RADIUS },
});
