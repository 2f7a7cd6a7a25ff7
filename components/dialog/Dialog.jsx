import { createContext, useContext, useEffect, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { CARD_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { useIsWide } from "@/hooks/useIsWide";

const BackdropLockContext = createContext(null);

/** While `isLocked`, a press on the backdrop closes the keyboard and leaves the dialog open. */
export function useBackdropLock(isLocked) {
  const setIsBackdropLocked = useContext(BackdropLockContext);
  useEffect(() => setIsBackdropLocked(isLocked), [setIsBackdropLocked, isLocked]);
}

/** A bottom sheet on a phone and a centred card in the wide layout. */
export function Dialog({ title, renderContent, isVisible, onClose, onDismiss }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [isBackdropLocked, setIsBackdropLocked] = useState(false);
  const cancel = () => onClose(undefined);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={cancel}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.overlay,
          isWide && styles.centeredOverlay,
          { paddingTop: insets.top + 24, backgroundColor: palette.scrim },
        ]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={isBackdropLocked ? Keyboard.dismiss : cancel}
        />
        <View
          onAccessibilityEscape={cancel}
          style={[
            styles.sheet,
            { backgroundColor: palette.card, paddingBottom: insets.bottom + 20 },
            isWide && styles.centeredSheet,
          ]}
        >
          <View style={styles.header}>
            <AppText
              variant="headline"
              color="plum"
              role="heading"
              aria-level={2}
              maxFontSizeMultiplier={1.6}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="muted" onPress={cancel} />
          </View>
          <BackdropLockContext value={setIsBackdropLocked}>
            {renderContent(onClose)}
          </BackdropLockContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  centeredOverlay: { justifyContent: "center" },
  sheet: {
    width: "100%",
    maxWidth: 480,
    flexShrink: 1,
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: 20,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  centeredSheet: { borderRadius: CARD_RADIUS, marginBottom: 24 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    marginRight: -10,
  },
});
