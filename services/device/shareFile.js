import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { EXPORT_DIRECTORY_NAME } from "@/services/device/cachedFiles";

// Android's share target may read the file after shareAsync resolves, so it stays until the next
// export or the end of the session.
async function openShareSheet({ fileName, mimeType, bytes }) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function downloadInBrowser({ fileName, mimeType, bytes }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const shareFile = Platform.OS === "web" ? downloadInBrowser : openShareSheet;
