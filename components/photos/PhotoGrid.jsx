import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Photo } from "@/components/photos/Photo";
import { Touchable } from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

const PHOTO_COLUMN_COUNT = 3;

function OverflowCount({ count }) {
  return (
    <View style={[styles.overflow, { backgroundColor: usePalette().slate }]}>
      <AppText variant="label" color="onViolet">
        +{count}
      </AppText>
    </View>
  );
}

/** Thumbnails that open the viewer, unless `isPreview` because the whole card is a button. */
export function PhotoGrid({ photoKeys, isPreview = false }) {
  const navigation = useNavigation();
  if (photoKeys.length === 0) return null;
  const shownKeys = isPreview ? photoKeys.slice(0, PHOTO_COLUMN_COUNT) : photoKeys;
  const hiddenCount = photoKeys.length - shownKeys.length;
  return (
    <View style={styles.grid}>
      {shownKeys.map((photoKey, index) => {
        const label = `Photo ${index + 1} of ${photoKeys.length}`;
        const photo = <Photo photo={{ photoKey }} label={label} style={styles.photo} />;
        return (
          <View key={index} style={styles.cell}>
            {isPreview ? (
              photo
            ) : (
              <Touchable
                aria-label={label}
                onPress={() =>
                  navigation.navigate("PhotoViewer", { photoKeys: photoKeys.join(), index })
                }
                style={styles.button}
              >
                {photo}
              </Touchable>
            )}
          </View>
        );
      })}
      {hiddenCount > 0 && <OverflowCount count={hiddenCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
  cell: { width: "33.33%", padding: 3 },
  // The offset keeps the photo from covering a browser's focus ring.
  button: { borderRadius: CONTROL_RADIUS, outlineOffset: 2 },
  photo: { aspectRatio: 1.1 },
  overflow: {
    position: "absolute",
    right: 9,
    bottom: 9,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: CONTROL_RADIUS,
  },
});
