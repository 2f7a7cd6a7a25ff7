// Raise this with a migration of every stored key whenever a stored shape changes.
const STORAGE_FORMAT_VERSION = 1;

export function getServerPrefix(apiUrl) {
  return `chalkpost/v${STORAGE_FORMAT_VERSION}/${encodeURIComponent(apiUrl)}/`;
}

export function getUserPrefix(apiUrl, userId) {
  return `${getServerPrefix(apiUrl)}${userId}/`;
}

/** `key` in the characters that SecureStore and file names allow. */
export function toSafeName(key) {
  return key.replace(/[^\w.-]/g, "_");
}

async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns `[key without prefix, text]` for each stored key that starts with `prefix`. */
export async function readByPrefix(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
  return pairs
    .filter(([, text]) => text !== null)
    .map(([key, text]) => [key.slice(prefix.length), text]);
}

export async function removeByPrefix(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}
