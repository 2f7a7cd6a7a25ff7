import { Directory, File, Paths } from "expo-file-system";
import * as indexedDb from "idb-keyval";
import { Platform } from "react-native";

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
        openPhotoFiles: openDocumentDirectory,
        getFileSize: async (uri) => new File(uri).size,
        async deleteTemporaryFile(uri) {
          if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
        },
      };
