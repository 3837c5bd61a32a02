import { parseJson } from '~/lib/parseJson';
import type { KeyValueStorage } from '~/lib/persistence';
import { cacheEntrySchema, type CacheEntry } from '../model/cacheEntry';

const KEY_PREFIX = 'youngflood.cache:';

/**
 * Stores each reply under a key that holds its `CacheEntry` as JSON. The list of keys is then the
 * index, which can never disagree with what is stored.
 */
export function createCacheStorage(storage: KeyValueStorage) {
  const keysByEntry = new Map<CacheEntry, string>();

  /** A key that cannot be removed is listed again at the next start. */
  async function removeKey(key: string): Promise<void> {
    await storage.removeItem(key).catch(() => undefined);
  }

  async function loadIndex(): Promise<void> {
    const keys = await storage.getAllKeys().catch(() => []);
    for (const key of keys.filter(candidate => candidate.startsWith(KEY_PREFIX))) {
      const entry = parseJson(key.slice(KEY_PREFIX.length), cacheEntrySchema);
      if (entry) keysByEntry.set(entry, key);
      else await removeKey(key);
    }
  }

  function listEntries(): CacheEntry[] {
    return [...keysByEntry.keys()];
  }

  async function readText(entry: CacheEntry): Promise<string | null> {
    const key = keysByEntry.get(entry);
    return key === undefined ? null : storage.getItem(key);
  }

  async function writeText(entry: CacheEntry, text: string): Promise<void> {
    const key = KEY_PREFIX + JSON.stringify(entry);
    await storage.setItem(key, text);
    for (const [otherEntry, otherKey] of keysByEntry) {
      if (otherKey === key) keysByEntry.delete(otherEntry);
    }
    keysByEntry.set(entry, key);
  }

  async function removeEntry(entry: CacheEntry): Promise<void> {
    const key = keysByEntry.get(entry);
    keysByEntry.delete(entry);
    if (key !== undefined) await removeKey(key);
  }

  return { loadIndex, listEntries, readText, writeText, removeEntry };
}
