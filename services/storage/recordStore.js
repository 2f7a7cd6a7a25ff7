import { createStore } from "zustand/vanilla";
import { StorageError } from "@/services/errors";
import { readByPrefix } from "@/services/storage/keys";
import { createMutex } from "@/utils/createMutex";

function throwStorageError(cause) {
  throw new StorageError({ cause });
}

/**
 * Loads the JSON records under `prefix`, one storage key each, into `store` as `{ [id]: record }`.
 * A null record means removal. `freeSpace` runs before a failed write is tried once more.
 * A browser's tabs share the storage, so `read`, `commit` and `reload` pick up each other's writes.
 */
export async function openRecordStore({ storage, prefix, freeSpace }) {
  const store = createStore(() => ({}));
  const storedTextsById = new Map();
  const runExclusive = createMutex();
  let isClosed = false;

  const get = (id) => store.getState()[id] ?? null;
  const isStored = (id, text) => text === (storedTextsById.get(id) ?? null);

  function publishRecord(id, record) {
    const { [id]: replaced, ...others } = store.getState();
    store.setState(record === null ? others : { ...others, [id]: record }, true);
  }

  function publishIfChanged(id, text) {
    if (isStored(id, text)) return;
    storedTextsById.set(id, text);
    publishRecord(id, JSON.parse(text));
  }

  async function loadRecord(id) {
    publishIfChanged(id, await storage.getItem(prefix + id).catch(throwStorageError));
    return get(id);
  }

  async function loadRecords() {
    const textsById = new Map(await readByPrefix(storage, prefix));
    for (const id of [...storedTextsById.keys(), ...textsById.keys()])
      publishIfChanged(id, textsById.get(id) ?? null);
  }

  async function writeRecord(id, record) {
    if (isClosed) throwStorageError(new Error(`Record store is closed: prefix=${prefix}`));
    const text = record === null ? null : JSON.stringify(record);
    if (isStored(id, text)) return;

    const write = () =>
      text === null ? storage.removeItem(prefix + id) : storage.setItem(prefix + id, text);
    await write()
      .catch(() => freeSpace().then(write))
      .catch(throwStorageError);
    storedTextsById.set(id, text);
  }

  await loadRecords();
  return {
    store,
    get,
    list: () => Object.values(store.getState()),
    read: (id) => runExclusive(() => loadRecord(id)),
    reload: () => runExclusive(loadRecords),

    /** Shows `record` at once and then stores it. For input that must not lag. */
    set(id, record) {
      publishRecord(id, record);
      return runExclusive(() => writeRecord(id, record));
    },

    /** Stores `getNextRecord(current)` and only then shows it. For work that is promised to be safe. */
    commit: (id, getNextRecord) =>
      runExclusive(async () => {
        const record = getNextRecord(await loadRecord(id));
        await writeRecord(id, record);
        publishRecord(id, record);
        return record;
      }),

    close: () =>
      runExclusive(() => {
        isClosed = true;
      }),
  };
}
