import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { CONTENT_COLUMN, HEADER_HEIGHT, LONG_NAME_LENGTH } from "@/constants/layout";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsWide } from "@/hooks/useIsWide";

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
  const nameVariant = title?.length > LONG_NAME_LENGTH ? "bold" : "headline";
  return (
    <View style={styles.header}>
      <LeadingButton type={leading} />
      <View style={styles.titles}>
        <AppText
          variant={isTitleUserText ? nameVariant : "title"}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: HEADER_HEIGHT,
    paddingTop: 12,
    paddingBottom: 8,
  },
  titles: { flex: 1, paddingLeft: 2 },
});
