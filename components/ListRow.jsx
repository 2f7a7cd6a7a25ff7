import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { CONTROL_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { useIsTextOversized } from "@/hooks/useIsTextOversized";

const MIN_TEXT_WIDTH = 130;

/**
 * `badge` sits beside the text and drops below it when space is short. `trailing` always ends the row;
 * a pressable row with neither shows a chevron. `titleNote` ends the title's line. `isCurrent` marks the
 * row whose detail is open beside the list.
 */
export function ListRow({
  leading,
  title,
  titleVariant = "strong",
  titleNote,
  subtitle,
  numberOfLines,
  badge,
  trailing,
  isCurrent,
  onPress,
  children,
  ...touchableProps
}) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsTextOversized();
  const hasChevron = Boolean(onPress) && !badge && !touchableProps.disabled;
  const titleText = (
    <AppText
      variant={titleVariant}
      color={touchableProps.disabled ? "muted" : "ink"}
      numberOfLines={numberOfLines}
    >
      {title}
    </AppText>
  );
  const content = (
    <>
      {!isStacked && leading}
      <View style={styles.main}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {isStacked && Boolean(leading) && <View style={styles.stackedLeading}>{leading}</View>}
          {titleNote ? (
            <View style={styles.titleLine}>
              {titleText}
              {titleNote}
            </View>
          ) : (
            titleText
          )}
          {Boolean(subtitle) && (
            <AppText variant="caption" color="muted" numberOfLines={numberOfLines}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {badge}
      </View>
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={20} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-current={isCurrent}
      style={[styles.row, styles.pressable, isCurrent && { backgroundColor: palette.paper }]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  main: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  stackedLeading: { alignSelf: "flex-start", marginBottom: 4 },
  titleLine: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    gap: 8,
  },
  // Keeps the highlight and the focus ring clear of the text.
  pressable: { marginHorizontal: -8, paddingHorizontal: 8, borderRadius: CONTROL_RADIUS },
});
