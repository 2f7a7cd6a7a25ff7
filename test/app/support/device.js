import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, Paths } from "expo-file-system";
import { AppState, DeviceEventEmitter, Platform } from "react-native";
import { runAndFlush } from "./actions.js";
import { imagePicker, imagesByUri, secureValues, writeCacheFile } from "./nativeModules.js";

const writeToStorage = AsyncStorage.multiSet.getMockImplementation();

/** Defines the tests only in the project for `platform`, so that the other reports none as skipped. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}

export function emptyDirectory(directory) {
  for (const entry of directory.list()) entry.delete();
}

export function resetDevice() {
  secureValues.clear();
  [Paths.cache, Paths.document].forEach(emptyDirectory);
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.getPendingResultAsync.mockResolvedValue(null);
  AsyncStorage.multiSet.mockImplementation(writeToStorage);
  return AsyncStorage.clear();
}

export function fillDisk() {
  AsyncStorage.multiSet.mockRejectedValue(new Error("database or disk is full"));
}

/** Every AsyncStorage key and value, as one string. */
export async function dumpStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join("\n");
}

export function listFileUris(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

/** The picker's result for `photos`, each `{ width?, height?, extension?, encodedByteCount?, isImage? }`. */
export function createPickerResult(...photos) {
  const assets = photos.map(({ extension = "jpg", isImage = true, ...image }) => {
    const uri = writeCacheFile("ImagePicker", extension, "original bytes");
    if (isImage) imagesByUri.set(uri, { width: 800, height: 600, encodedByteCount: 100, ...image });
    return { uri };
  });
  return { canceled: false, assets };
}

export function setAppState(state) {
  const listenerCalls = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  return runAndFlush(() => listenerCalls.forEach(([, listener]) => listener(state)));
}

export function pressAndroidBack() {
  return runAndFlush(() => DeviceEventEmitter.emit("hardwareBackPress"));
}
