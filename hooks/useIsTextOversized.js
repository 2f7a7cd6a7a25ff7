import { useWindowDimensions } from "react-native";

const MIN_WIDTH_PER_FONT_SCALE = 200;

/** Whether text is so large for the window that no icon fits beside it. */
export function useIsTextOversized() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}
