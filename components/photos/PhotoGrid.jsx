import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Photo } from "@/components/photos/Photo";
import { Touchable } from "@/components/Touchable";

const PHOTO_COLUMN_COUNT = 3;

/** Thumbnails that open the viewer, unless `isPreview` because the whole card is a button. */
export function PhotoGrid({ photoKeys, isPreview = false }) {
  const navigation = useNavigation();
  if (photoKeys.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photoKeys.slice(0, isPreview ? PHOTO_COLUMN_COUNT : undefined).map((photoKey, index) => {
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
              >
                {photo}
              </Touchable>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
  cell: { width: "33.33%", padding: 3 },
  photo: { aspectRatio: 1.1 },
});
