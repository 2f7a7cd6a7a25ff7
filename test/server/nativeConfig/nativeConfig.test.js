import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { runScript } from "../../support/serverProcess.js";

// Runs every config plugin against Expo's templates, without writing a native project.
const { output } = await runScript(
  "node_modules/expo/bin/cli",
  { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NODE_NO_WARNINGS: "1" },
  ["config", "--type", "introspect", "--json"],
);
const { ios, android } = JSON.parse(output)._internal.modResults;

describe("Info.plist", () => {
  const { infoPlist } = ios;

  it("asks only for the camera and the photo library, in our own words", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
    assert.deepEqual(usageKeys.sort(), [
      "NSCameraUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    for (const key of usageKeys) assert.match(infoPlist[key], /homework, activities and chats/);
  });

  it("refuses plain HTTP outside the local network", () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it("adopts the scene life cycle", () => {
    assert.ok(infoPlist.UIApplicationSceneManifest.UISceneConfigurations);
  });

  it("does not show the documents directory in the Files app", () => {
    assert.equal(infoPlist.UIFileSharingEnabled, undefined);
  });

  it("keeps AsyncStorage's default exclusion from backups", () => {
    assert.notEqual(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });
});

describe("AndroidManifest.xml", () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application[0].$;

  function listPermissions({ isRemoved }) {
    return manifest["uses-permission"]
      .filter(({ $: attributes }) => (attributes["tools:node"] === "remove") === isRemoved)
      .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""))
      .sort();
  }

  it("adds only network, vibration and storage permissions", () => {
    assert.deepEqual(listPermissions({ isRemoved: false }), [
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("removes the microphone and overlay permissions", () => {
    assert.deepEqual(listPermissions({ isRemoved: true }), ["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]);
  });

  it("turns backups off", () => {
    assert.equal(applicationAttributes["android:allowBackup"], "false");
  });

  // allowBackup does not cover device-to-device transfer since Android 12.
  it("uses SecureStore's transfer rules, which include no database or file", () => {
    assert.equal(
      applicationAttributes["android:dataExtractionRules"],
      "@xml/secure_store_data_extraction_rules",
    );
  });

  it("does not allow plain HTTP", () => {
    assert.notEqual(applicationAttributes["android:usesCleartextTraffic"], "true");
  });
});
