import { StatusBar } from "expo-status-bar";
import { useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/layout/Row";
import { SCROLL_VIEW_PROPS } from "@/components/layout/ScrollBody";
import { Photo } from "@/components/photos/Photo";
import { usePalette } from "@/contexts/PaletteContext";
import { useGoBack } from "@/hooks/useGoBack";
import { onEscapeKey } from "@/services/device/escapeKey";

const BUTTON_COLORS = { color: "onViolet", background: "violetHighlight" };

/** `params.photoKeys` is a comma-separated list. */
export function PhotoViewerScreen({ route: { params } }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const listRef = useRef(null);
  const [pageSize, setPageSize] = useState(null);
  const [index, setIndex] = useState(params.index ?? 0);
  const photoKeys = params.photoKeys.split(",");

  const showPhoto = (nextIndex) => listRef.current.scrollToIndex({ index: nextIndex });

  useEffect(() => onEscapeKey(goBack), [goBack]);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: palette.viewer, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style="light" />
      <Row style={styles.bar}>
        <IconButton icon="close" label="Close" onPress={goBack} {...BUTTON_COLORS} />
      </Row>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
      >
        {pageSize?.width > 0 && (
          <FlatList
            {...SCROLL_VIEW_PROPS}
            key={pageSize.width}
            ref={listRef}
            data={photoKeys}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            initialScrollIndex={index}
            initialNumToRender={1}
            windowSize={3}
            scrollEventThrottle={32}
            getItemLayout={(data, itemIndex) => ({
              index: itemIndex,
              length: pageSize.width,
              offset: pageSize.width * itemIndex,
            })}
            onScroll={({ nativeEvent }) =>
              setIndex(Math.round(nativeEvent.contentOffset.x / pageSize.width))
            }
            renderItem={({ item, index: itemIndex }) => (
              <Photo
                photo={{ photoKey: item }}
                size="full"
                label={`Photo ${itemIndex + 1}`}
                style={pageSize}
              />
            )}
          />
        )}
      </View>
      <Row isSpread style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          disabled={index <= 0}
          onPress={() => showPhoto(index - 1)}
          {...BUTTON_COLORS}
        />
        <AppText variant="button" color="onViolet" role="heading" aria-level={1} aria-live="polite">
          {index + 1} of {photoKeys.length}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          disabled={index >= photoKeys.length - 1}
          onPress={() => showPhoto(index + 1)}
          {...BUTTON_COLORS}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { padding: 16 },
});
