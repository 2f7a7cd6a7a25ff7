import { createStore } from "zustand/vanilla";
import { StorageError } from "@/services/errors";
import { readByPrefix } from "@/services/storage/keys";
import { createMutex } from "@/utils/createMutex";

/**
 * Loads the JSON records under `prefix`, one storage key each, into `store` as `{ [id]: record }`.
 * A null record means removal. `freeSpace` runs before a failed write is tried once more.
 */
export async function openRecordStore({ storage, prefix, freeSpace }) {
  const pairs = await readByPrefix(storage, prefix);
  const store = createStore(() =>
    Object.fromEntries(pairs.map(([id, text]) => [id, JSON.parse(text)])),
  );
  const runExclusive = createMutex();
  let isClosed = false;

  const get = (id) => store.getState()[id] ?? null;

  function publishRecord(id, record) {
    const { [id]: replaced, ...others } = store.getState();
    store.setState(record === null ? others : { ...others, [id]: record }, true);
  }

  async function writeRecord(id, record) {
    const write = () =>
      record === null
        ? storage.removeItem(prefix + id)
        : storage.setItem(prefix + id, JSON.stringify(record));
    try {
      if (isClosed) throw new Error(`Record store is closed: prefix=${prefix}`);
      await write().catch(() => freeSpace().then(write));
    } catch (error) {
      throw new StorageError({ cause: error });
    }
  }

  return {
    store,
    get,
    list: () => Object.values(store.getState()),

    /** Shows `record` at once and then stores it. For input that must not lag. */
    set(id, record) {
      publishRecord(id, record);
      return runExclusive(() => writeRecord(id, record));
    },

    /** Stores `getNextRecord(current)` and only then shows it. For work that is promised to be safe. */
    commit: (id, getNextRecord) =>
      runExclusive(async () => {
        const record = getNextRecord(get(id));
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
