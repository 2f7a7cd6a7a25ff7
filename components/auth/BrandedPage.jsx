import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { CredentialsForm } from "@/components/form/CredentialsForm";
import { Logo } from "@/components/Logo";
import { usePalette } from "@/contexts/PaletteContext";
import { useIsWide } from "@/hooks/useIsWide";

/** The frame of the screens that come before signing in. */
export function BrandedPage({ title, footer, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.paper }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: insets.top, backgroundColor: palette.violet }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, isWide && styles.widePage]}
      >
        <View style={[styles.brand, isWide && styles.half, { backgroundColor: palette.violet }]}>
          <Logo />
          <AppText variant="brand" color="onViolet" maxFontSizeMultiplier={1.2}>
            Chalkpost
          </AppText>
          <AppText color="onVioletMuted" isCentered maxFontSizeMultiplier={1.2}>
            From your classroom to every home
          </AppText>
        </View>
        {!isWide && (
          <Svg
            aria-hidden
            width="100%"
            height={64}
            viewBox="0 0 100 20"
            preserveAspectRatio="none"
            style={styles.wave}
          >
            <Path
              d="M0 0H100C92 18 78 24 62 16C46 8 38 14 26 18C14 22 6 16 0 10Z"
              fill={palette.violet}
            />
          </Svg>
        )}
        <View style={[styles.body, isWide && styles.half, { paddingBottom: insets.bottom + 16 }]}>
          <Card style={styles.card}>
            <AppText
              variant="title"
              color="plum"
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
            <CredentialsForm>{children}</CredentialsForm>
          </Card>
          {footer}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  widePage: { flexDirection: "row" },
  brand: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingTop: 40,
    paddingBottom: 8,
    paddingHorizontal: 16,
  },
  wave: { marginTop: -1 },
  body: { flexGrow: 1, alignItems: "center", padding: 16 },
  half: { width: "50%", justifyContent: "center" },
  card: { width: "100%", maxWidth: 420, padding: 20 },
});
