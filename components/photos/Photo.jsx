import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { usePhotoSource } from "@/hooks/photos/usePhotoSource";

/** `photo` is `{ photoKey }` or `{ localId }`. A "thumb" is cropped to its frame; a "full" photo is not. */
export function Photo({ photo, size = "thumb", label = "Photo", style }) {
  const palette = usePalette();
  const { attemptCount, hasFailed, imageProps } = usePhotoSource(photo, size);
  const isThumb = size === "thumb";
  return (
    <View
      style={[styles.frame, isThumb && [styles.thumb, { backgroundColor: palette.lilac }], style]}
    >
      <Icon
        name={hasFailed ? "cloud-offline-outline" : "image"}
        size={26}
        color={isThumb ? "muted" : "onViolet"}
      />
      {hasFailed && !isThumb && (
        <AppText color="onViolet" isCentered>
          This photo could not be loaded.
        </AppText>
      )}
      <Image
        key={attemptCount}
        {...imageProps}
        accessibilityLabel={label}
        contentFit={isThumb ? "cover" : "contain"}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", gap: 8, overflow: "hidden" },
  thumb: { borderRadius: CONTROL_RADIUS },
});
