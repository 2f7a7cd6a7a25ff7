const VIOLET = "#6C47C2";
const APP_ID = "org.chalkpost.staff";

export default {
  name: "Chalkpost",
  slug: "chalkpost",
  scheme: "chalkpost",
  description: "Homework, attendance, photos and parent chat for school staff",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a debug build reach Metro and a development server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: VIOLET },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: VIOLET },
  experiments: { baseUrl: "/app" },
  plugins: [
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Chalkpost adds the photos that you choose to homework, activities and chats.",
        cameraPermission: "Chalkpost takes photos for homework, activities and chats.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 180, backgroundColor: VIOLET },
    ],
    "@react-native-community/datetimepicker",
  ],
};
