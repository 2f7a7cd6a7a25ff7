import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { AppText } from "@/components/AppText";
import { usePalette } from "@/contexts/PaletteContext";

const SIZE = 78;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: 34, strokeWidth: 9, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function PercentRing({ percent }) {
  const palette = usePalette();
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={palette.field} />
          {percent > 0 && (
            <Circle
              {...CIRCLE}
              stroke={palette.link}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="heading" maxFontSizeMultiplier={1.1}>
        {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
