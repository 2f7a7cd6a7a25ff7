import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import * as indexedDb from "idb-keyval";
import { Platform } from "react-native";
import { removeByPrefix } from "@/services/storage/keys";

// The documents directory, because the system empties the cache that picked photos arrive in.
function openDocumentDirectory(name) {
  const directory = new Directory(Paths.document, name);
  const getFile = (localId) => new File(directory, `${localId}.jpg`);
  return {
    async save(localId, uri) {
      directory.create({ idempotent: true });
      await new File(uri).move(getFile(localId));
    },
    getUri: async (localId) => (getFile(localId).exists ? getFile(localId).uri : null),
    remove: async (localId) => getFile(localId).delete(),
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}

// iOS backs the documents directory up to iCloud, and expo-file-system cannot exclude a file.
// AsyncStorage is excluded and has no size limit there, so it holds the photo and the cache a copy.
function openAsyncStorage(name) {
  const directory = new Directory(Paths.cache, name);
  const getFile = (localId) => new File(directory, `${localId}.jpg`);
  const keyPrefix = `${name}/`;
  return {
    async save(localId, uri) {
      await AsyncStorage.setItem(keyPrefix + localId, await new File(uri).base64());
      new File(uri).delete();
    },
    async getUri(localId) {
      const base64 = await AsyncStorage.getItem(keyPrefix + localId);
      if (base64 === null) return null;
      const file = getFile(localId);
      if (!file.exists) {
        directory.create({ idempotent: true });
        file.write(base64, { encoding: "base64" });
      }
      return file.uri;
    },
    async remove(localId) {
      await AsyncStorage.removeItem(keyPrefix + localId);
      if (getFile(localId).exists) getFile(localId).delete();
    },
    async clear() {
      await removeByPrefix(AsyncStorage, keyPrefix);
      if (directory.exists) directory.delete();
    },
  };
}

const readBlob = async (uri) => (await fetch(uri)).blob();

function openIndexedDb(name) {
  const store = indexedDb.createStore(name, "photos");
  const urlsByLocalId = new Map();

  function revokeUrl(localId) {
    URL.revokeObjectURL(urlsByLocalId.get(localId));
    urlsByLocalId.delete(localId);
  }

  return {
    save: async (localId, uri) => indexedDb.set(localId, await readBlob(uri), store),
    async getUri(localId) {
      const blob = await indexedDb.get(localId, store);
      if (blob && !urlsByLocalId.has(localId))
        urlsByLocalId.set(localId, URL.createObjectURL(blob));
      return urlsByLocalId.get(localId) ?? null;
    },
    remove(localId) {
      revokeUrl(localId);
      return indexedDb.del(localId, store);
    },
    clear() {
      [...urlsByLocalId.keys()].forEach(revokeUrl);
      return indexedDb.clear(store);
    },
  };
}

export const { openPhotoFiles, getFileSize, deleteTemporaryFile } =
  Platform.OS === "web"
    ? {
        openPhotoFiles: openIndexedDb,
        getFileSize: async (uri) => (await readBlob(uri)).size,
        deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
      }
    : {
        openPhotoFiles: Platform.OS === "ios" ? openAsyncStorage : openDocumentDirectory,
        getFileSize: async (uri) => new File(uri).size,
        async deleteTemporaryFile(uri) {
          if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
        },
      };
