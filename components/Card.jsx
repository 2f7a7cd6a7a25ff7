import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Row } from "@/components/layout/Row";
import { Touchable } from "@/components/Touchable";
import { CARD_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

/** `action` is a control shown beside `title`. With `onPress` the whole card is a button. */
export function Card({ title, action, onPress, style, children }) {
  const palette = usePalette();
  const cardStyle = [
    styles.card,
    { backgroundColor: palette.card, boxShadow: `0 2px 6px ${palette.shadow}` },
    style,
  ];
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View style={cardStyle}>
      {Boolean(title) && (
        <Row isSpread>
          <AppText variant="heading" color="plum" role="heading" aria-level={2}>
            {title}
          </AppText>
          {Boolean(action) && <View style={styles.action}>{action}</View>}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: 16, gap: 12 },
  action: { marginVertical: -10 },
});
