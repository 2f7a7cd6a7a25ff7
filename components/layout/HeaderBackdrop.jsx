import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "@/contexts/PaletteContext";

const SWEEP_PATH = "M0 0H100V24C90 22 87 40 74 54C55 75 26 98 0 100Z";

export const HeaderBackdrop = memo(function Backdrop({ height }) {
  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={SWEEP_PATH} fill={usePalette().lilac} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
