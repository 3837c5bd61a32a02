import type { KeyValueStorage } from '~/lib/persistence';
import type { ReplyCache } from './replyCache';

/** Storage for the angler's own data: a write that fails evicts cached replies until it fits. */
export function createEvictingStorage(
  storage: KeyValueStorage,
  cache: ReplyCache,
): KeyValueStorage {
  async function setItem(key: string, value: string): Promise<void> {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      if (!(await cache.evictEntry({ includeProtected: true }))) throw error;
      await setItem(key, value);
    }
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    setItem,
  };
}
