import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

export const EXPORT_DIRECTORY_NAME = "exports";

// Where Expo's modules copy picked and re-encoded files, on both platforms.
const LIBRARY_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator", "DocumentPicker"];

async function deleteCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Deletes downloaded photos, exports and pickers' copies. One failure does not stop the others. */
export function clearCachedFiles() {
  const directoryNames =
    Platform.OS === "web" ? [] : [EXPORT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES];
  return Promise.allSettled([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    ...directoryNames.map(deleteCacheDirectory),
  ]);
}
