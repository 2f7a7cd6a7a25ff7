import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { HeaderBackdrop } from "@/components/layout/HeaderBackdrop";
import { OfflineBanner } from "@/components/layout/OfflineBanner";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { CONTENT_COLUMN } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { useSession } from "@/contexts/SessionContext";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useIsWide } from "@/hooks/useIsWide";

const BACKDROP_HEIGHT = 200;

/**
 * The frame of every screen: safe areas, keyboard avoidance, header and offline banner. Its child is a
 * ScrollBody or a QueryList.
 *
 * `leading` is "back", "close", "home" or "none". `isTitleUserText` sets a name in the system font.
 * `addAction` is `{ label, onPress }` for the round "+" button. `updatedAt` is the main query's dataUpdatedAt.
 */
export function Screen({
  leading = "back",
  hasSolidBars = false,
  offlineMessage,
  updatedAt,
  addAction,
  footer,
  children,
  ...headerProps
}) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const isOffline = useIsOffline();
  const isWide = useIsWide();
  const isAboveTabBar = useNavigation().getState().type === "tab" && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    // Edge-to-edge Android no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise show as a gap above it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: palette.paper }]}
    >
      {!hasSolidBars && <HeaderBackdrop height={BACKDROP_HEIGHT + insets.top} />}
      <View style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <View
          style={[{ paddingTop: insets.top }, hasSolidBars && { backgroundColor: palette.lilac }]}
        >
          <ScreenHeader leading={leading} {...headerProps} />
        </View>
        {isOffline && session && (
          <OfflineBanner
            message={offlineMessage}
            updatedAt={updatedAt}
            style={!hasSolidBars && styles.banner}
          />
        )}
        <View style={styles.fill}>
          {children}
          {addAction && (
            <IconButton
              icon="add"
              size={30}
              color="onApricot"
              background="apricot"
              {...addAction}
              style={[styles.addButton, { boxShadow: `0 3px 8px -2px ${palette.scrim}` }]}
            />
          )}
        </View>
        <View
          style={[
            { paddingBottom: bottomInset },
            hasSolidBars && { backgroundColor: palette.card },
          ]}
        >
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { marginBottom: 12 },
  footer: { ...CONTENT_COLUMN, gap: 8, paddingTop: 8, paddingBottom: 12 },
  addButton: { position: "absolute", right: 18, bottom: 18, width: 60, height: 60 },
});
