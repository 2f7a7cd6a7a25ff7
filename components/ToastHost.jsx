import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { TONE_ICONS } from "@/components/Notice";
import { Touchable } from "@/components/Touchable";
import { CARD_RADIUS, HEADER_HEIGHT } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

const CONFIRMATION_DURATION_MS = 2000;
const ALERT_DURATION_MS = 6000;

export function showToast(
  title,
  { body, tone = "success", icon = TONE_ICONS[tone], onPress } = {},
) {
  AccessibilityInfo.announceForAccessibility(body ? `${title}. ${body}` : title);
  Toast.show({
    type: "banner",
    text1: title,
    text2: body,
    props: { tone, icon },
    visibilityTime: tone === "success" ? CONFIRMATION_DURATION_MS : ALERT_DURATION_MS,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

function Banner({ isVisible, text1, text2, props, onPress }) {
  const palette = usePalette();
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.frame, Boolean(text2) && styles.wide]}>
      <Touchable
        onPress={onPress}
        style={[
          styles.banner,
          {
            backgroundColor: palette.ink,
            boxShadow: `0 4px 20px ${palette.shadow}`,
          },
        ]}
      >
        <Icon name={props.icon} color={`${props.tone}Tint`} />
        <View style={styles.text}>
          <AppText variant="strong" color="paper">
            {text1}
          </AppText>
          {Boolean(text2) && (
            <AppText variant="caption" color="paper" numberOfLines={2}>
              {text2}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const TOAST_TYPES = { banner: (toast) => <Banner {...toast} /> };

export function ToastHost() {
  return (
    <Toast
      config={TOAST_TYPES}
      type="banner"
      topOffset={useSafeAreaInsets().top + HEADER_HEIGHT + 8}
    />
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: 480, paddingHorizontal: 16 },
  wide: { width: "100%" },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  text: { flexShrink: 1 },
});
