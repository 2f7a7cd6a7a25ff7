import { useWindowDimensions, View } from "react-native";
import { CONTENT_COLUMN } from "@/constants/layout";
import { MaxFontScaleContext } from "@/contexts/MaxFontScaleContext";

const MIN_WIDTH_PER_FONT_SCALE = 230;

/** A header or footer. Its text grows only as far as the window's width allows, which leaves room to scroll. */
export function FixedBar({ style, children }) {
  const { width } = useWindowDimensions();
  return (
    <MaxFontScaleContext value={Math.max(1, width / MIN_WIDTH_PER_FONT_SCALE)}>
      <View style={[CONTENT_COLUMN, style]}>{children}</View>
    </MaxFontScaleContext>
  );
}
