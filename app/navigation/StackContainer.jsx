import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Platform, StyleSheet, View } from "react-native";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { usePalette } from "@/contexts/PaletteContext";

const Stack = createNativeStackNavigator();

export const renderScreenLayout = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

/** `screens` are `{ name, title, component }`. */
export function ScreenStack({ screens, layout }) {
  return (
    <Stack.Navigator
      layout={layout}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {screens.map(({ name, title, component }) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}

export function toLinkingScreens(screens) {
  return Object.fromEntries(screens.map(({ name, link }) => [name, link]));
}

/** The root navigator. Each of `screens` also has a `link`: its entry in the linking table. */
export function StackContainer({ screens, sideRail, ...containerProps }) {
  const palette = usePalette();
  const linking = {
    prefixes: ["chalkpost://"],
    config: {
      // Expo also inlines the web build's base URL into phone bundles.
      path: (Platform.OS === "web" && process.env.EXPO_BASE_URL) || undefined,
      initialRouteName: screens[0].name,
      screens: toLinkingScreens(screens),
    },
  };
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.paper } }}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Chalkpost` : "Chalkpost"),
      }}
      {...containerProps}
    >
      <View style={styles.frame}>
        {sideRail}
        <View role="main" style={styles.main}>
          <ScreenStack screens={screens} />
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  main: { flex: 1 },
});
