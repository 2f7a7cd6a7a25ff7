import { ignoreError } from "@/services/errors";
import { readByPrefix } from "@/services/storage/keys";
import { createMutex } from "@/utils/createMutex";

// Android's AsyncStorage holds 6 MB in all, and cannot read back a value over about 2 MB.
const CACHE_BUDGET_BYTES = 2_500_000;
const MAX_CACHE_VALUE_BYTES = 800_000;

const countBytes = (text) => new TextEncoder().encode(text).length;

/**
 * The query persister's storage, held to a budget by evicting the least recently written values,
 * except those whose key `isPinned`. A value is stored as "<written at> <text>".
 */
export function createCacheStorage({ storage, prefix, isPinned }) {
  const runExclusive = createMutex();
  let sizesOldestFirst = null;
  let isClosed = false;

  // Losing a cached list is harmless, so no cache failure reaches the caller.
  function changeCache(change) {
    return runExclusive(async () => {
      if (isClosed) return;
      if (!sizesOldestFirst) {
        const pairs = await readByPrefix(storage, prefix);
        pairs.sort(([, first], [, second]) => parseInt(first, 10) - parseInt(second, 10));
        sizesOldestFirst = new Map(
          pairs.map(([key, value]) => [key, countBytes(prefix + key + value)]),
        );
      }
      await change();
    }).catch(ignoreError);
  }

  async function removeKey(key) {
    await storage.removeItem(prefix + key);
    sizesOldestFirst.delete(key);
  }

  async function evictDownTo(maxBytes) {
    let totalBytes = [...sizesOldestFirst.values()].reduce((sum, size) => sum + size, 0);
    for (const [key, size] of [...sizesOldestFirst]) {
      if (totalBytes <= maxBytes) break;
      if (isPinned(key)) continue;
      await removeKey(key);
      totalBytes -= size;
    }
    return totalBytes <= maxBytes;
  }

  return {
    async getItem(key) {
      const value = await storage.getItem(prefix + key);
      return value && value.slice(value.indexOf(" ") + 1);
    },
    setItem: (key, text) =>
      changeCache(async () => {
        const value = `${Date.now()} ${text}`;
        const size = countBytes(prefix + key + value);
        sizesOldestFirst.delete(key);
        const doesFit =
          size <= MAX_CACHE_VALUE_BYTES && (await evictDownTo(CACHE_BUDGET_BYTES - size));
        if (!doesFit) return removeKey(key);
        sizesOldestFirst.set(key, size);
        await storage.setItem(prefix + key, value);
      }),
    removeItem: (key) => changeCache(() => removeKey(key)),
    freeSpace: () => changeCache(() => evictDownTo(0)),
    clearExcept: (keptKeys) =>
      changeCache(async () => {
        // Read again, because another browser tab may have added keys.
        for (const [key] of await readByPrefix(storage, prefix)) {
          if (!keptKeys.includes(key)) await removeKey(key);
        }
      }),
    close: () =>
      runExclusive(() => {
        isClosed = true;
      }),
  };
}
