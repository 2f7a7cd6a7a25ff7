import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";

const MIN_TEXT_WIDTH = 130;

/**
 * `badge` sits beside the text and drops below it when space is short. `trailing` always ends the row;
 * a pressable row with neither shows a chevron.
 */
export function ListRow({
  leading,
  title,
  titleVariant = "strong",
  subtitle,
  numberOfLines,
  badge,
  trailing,
  onPress,
  children,
  ...touchableProps
}) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.main}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant={titleVariant} numberOfLines={numberOfLines}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="muted" numberOfLines={numberOfLines}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {badge}
      </View>
      {trailing ?? (onPress && !badge && <Icon name="chevron-forward" size={20} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, touchableProps.disabled && styles.disabled]}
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
  disabled: { opacity: 0.5 },
});
