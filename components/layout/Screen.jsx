import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { FixedBar } from "@/components/layout/FixedBar";
import { HeaderBackdrop } from "@/components/layout/HeaderBackdrop";
import { OfflineBanner } from "@/components/layout/OfflineBanner";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ButtonWidthContext } from "@/contexts/ButtonWidthContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useSession } from "@/contexts/SessionContext";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useIsWide } from "@/hooks/useIsWide";

const BACKDROP_HEIGHT = 200;
const WIDE_BUTTON_WIDTH = 280;

function FloatingAddButton(buttonProps) {
  const palette = usePalette();
  return (
    <IconButton
      icon="add"
      size={30}
      color="onApricot"
      background="apricot"
      style={[styles.addButton, { boxShadow: `0 3px 8px -2px ${palette.scrim}` }]}
      {...buttonProps}
    />
  );
}

/**
 * The frame of every screen: safe areas, keyboard avoidance, header and offline banner. Its child is a
 * ScrollBody or a QueryList.
 *
 * `leading` is "back", "close", "home" or "none". `isTitleUserText` sets a name in the system font.
 * `addAction` is `{ label, onPress }` for the round "+" button, which the wide layout puts in the header.
 * `updatedAt` is the main query's dataUpdatedAt.
 */
export function Screen({
  leading = "back",
  hasSolidBars = false,
  offlineMessage,
  updatedAt,
  actions,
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
  const { fontScale } = useWindowDimensions();
  const isAboveTabBar = useNavigation().getState().type === "tab" && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // A solid header runs unbroken across screens that sit side by side.
  const hasSolidHeader = hasSolidBars || isWide;
  const isWidePage = isWide && !hasSolidBars;
  const headerActions =
    addAction && isWide ? (
      <>
        {actions}
        <Button icon="add" isCompact {...addAction} />
      </>
    ) : (
      actions
    );

  return (
    // Edge-to-edge Android no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise show as a gap above it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: palette.paper }]}
    >
      {!hasSolidHeader && <HeaderBackdrop height={BACKDROP_HEIGHT + insets.top} />}
      <View style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <View
          style={[{ paddingTop: insets.top }, hasSolidHeader && { backgroundColor: palette.lilac }]}
        >
          <ScreenHeader leading={leading} actions={headerActions} {...headerProps} />
        </View>
        {isOffline && session && (
          <OfflineBanner
            message={offlineMessage}
            updatedAt={updatedAt}
            style={!hasSolidHeader && styles.banner}
          />
        )}
        <ButtonWidthContext value={isWidePage ? WIDE_BUTTON_WIDTH * fontScale : undefined}>
          <View style={isWidePage && footer ? styles.shrink : styles.fill}>
            {children}
            {addAction && !isWide && <FloatingAddButton {...addAction} />}
          </View>
          <View
            style={[
              { paddingBottom: bottomInset },
              hasSolidBars && { backgroundColor: palette.card },
            ]}
          >
            {Boolean(footer) && <FixedBar style={styles.footer}>{footer}</FixedBar>}
          </View>
        </ButtonWidthContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The footer follows short content instead of staying at the bottom of the window.
  shrink: { flexShrink: 1 },
  banner: { marginBottom: 12 },
  footer: { gap: 8, paddingTop: 8, paddingBottom: 12 },
  addButton: { position: "absolute", right: 18, bottom: 18, width: 60, height: 60 },
});
