import { randomUUID } from "node:crypto";
import { createStore } from "zustand/vanilla";

const countEntryBytes = (key, value) => Buffer.byteLength(key) + Buffer.byteLength(value);

/** What outlives the app's process. `capacityBytes` limits `values`, the contents of AsyncStorage. */
export function createDisk() {
  const values = new Map();
  return {
    values,
    secrets: new Map(),
    photoUris: new Map(),
    capacityBytes: Infinity,
    cachedFilesClearCount: 0,
    beforeWrite: null,
    countBytes: () => [...values].reduce((sum, entry) => sum + countEntryBytes(...entry), 0),
    includesText: (text) => [...values].some((entry) => entry.join().includes(text)),
  };
}

/** The shape of services/device/createDevice.js, on `disk`. Writes fail once `killSignal` aborts. */
export function createMemoryDevice(disk, killSignal) {
  const { values, secrets, photoUris } = disk;

  async function writeToDisk(applyChange, key) {
    disk.beforeWrite?.(key);
    killSignal.throwIfAborted();
    applyChange();
  }

  function setValue(key, value) {
    const replacedBytes = values.has(key) ? countEntryBytes(key, values.get(key)) : 0;
    const addedBytes = countEntryBytes(key, value) - replacedBytes;
    if (disk.capacityBytes < Infinity && disk.countBytes() + addedBytes > disk.capacityBytes)
      throw new Error("database or disk is full");
    values.set(key, value);
  }

  return {
    storage: {
      getItem: async (key) => values.get(key) ?? null,
      getAllKeys: async () => [...values.keys()],
      multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
      setItem: (key, value) => writeToDisk(() => setValue(key, value), key),
      removeItem: (key) => writeToDisk(() => values.delete(key), key),
      multiRemove: (keys) => writeToDisk(() => keys.forEach((key) => values.delete(key))),
    },
    onStorageChange: () => () => {},
    appState: createStore(() => ({ isActive: true })),
    createId: randomUUID,
    openPhotoFiles: (directory) => ({
      save: (localId, uri) => writeToDisk(() => photoUris.set(`${directory}/${localId}`, uri)),
      getUri: async (localId) => photoUris.get(`${directory}/${localId}`) ?? null,
      remove: (localId) => writeToDisk(() => photoUris.delete(`${directory}/${localId}`)),
      clear: () =>
        writeToDisk(() => {
          for (const path of photoUris.keys()) {
            if (path.startsWith(`${directory}/`)) photoUris.delete(path);
          }
        }),
    }),
    openTokenStorage: (key) => ({
      usesCookie: false,
      read: async () => secrets.get(key) ?? null,
      write: (token) => writeToDisk(() => secrets.set(key, token)),
      clear: () => writeToDisk(() => secrets.delete(key)),
    }),
    async clearCachedFiles() {
      disk.cachedFilesClearCount += 1;
    },
  };
}
