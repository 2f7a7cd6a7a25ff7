import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { FixedBar } from "@/components/layout/FixedBar";
import { HEADER_HEIGHT, LONG_NAME_LENGTH } from "@/constants/layout";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsWide } from "@/hooks/useIsWide";

// The longest one-word title just fits between the buttons of a window this wide.
const TITLE_WINDOW_WIDTH = 320;
const MAX_TITLE_FONT_SCALE = 1.5;

function getTitleProps({ title, isTitleUserText, windowWidth }) {
  if (isTitleUserText && title?.length > LONG_NAME_LENGTH)
    return { variant: "bold", maxFontSizeMultiplier: 1.2 };
  if (isTitleUserText) return { variant: "headline", maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE };
  const fittingScale = Math.max(1, windowWidth / TITLE_WINDOW_WIDTH);
  return {
    variant: "title",
    maxFontSizeMultiplier: Math.min(fittingScale, MAX_TITLE_FONT_SCALE),
  };
}

function LeadingButton({ type }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isWide = useIsWide();
  if (type === "back") return <IconButton icon="chevron-back" label="Back" onPress={goBack} />;
  if (type === "close") return <IconButton icon="close" label="Close" onPress={goBack} />;
  // The side rail has its own Home button.
  if (type === "home" && !isWide)
    return (
      <IconButton icon="home-outline" label="Home" onPress={() => navigation.navigate("Home")} />
    );
  return null;
}

export const ScreenHeader = memo(function Header({
  title,
  subtitle,
  isTitleUserText,
  leading,
  actions,
}) {
  const { width: windowWidth } = useWindowDimensions();
  return (
    <FixedBar style={styles.header}>
      <LeadingButton type={leading} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          aria-level={1}
          {...getTitleProps({ title, isTitleUserText, windowWidth })}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </FixedBar>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: HEADER_HEIGHT,
    paddingVertical: 12,
  },
  titles: { flex: 1, paddingLeft: 2 },
});
