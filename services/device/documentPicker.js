import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

// Expo's fetch sends a form part that has bytes(), as a File does, and throws on { uri, name, type }.
function openCachedCopy(asset) {
  const file = new File(asset.uri);
  return { formPart: file, size: file.size, release: () => file.exists && file.delete() };
}

function openBrowserFile(asset) {
  return { formPart: asset.file, size: asset.size, release: () => URL.revokeObjectURL(asset.uri) };
}

const openAsset = Platform.OS === "web" ? openBrowserFile : openCachedCopy;

/**
 * Resolves to `{ name, size, formPart, release }`, or to null if the user cancels. `release` deletes
 * the picker's copy. Types are not filtered, because Android providers disagree on a CSV file's.
 */
export async function pickDocumentFile() {
  const { canceled, assets } = await getDocumentAsync({
    copyToCacheDirectory: true,
    base64: false,
  });
  return canceled ? null : { name: assets[0].name, ...openAsset(assets[0]) };
}
