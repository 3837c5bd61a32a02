import type { KeyValueStorage } from '~/lib/persistence';

export interface StorageLimits {
  maxValueBytes?: number;
  maxTotalBytes?: number;
}

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

/** A stand-in for AsyncStorage. Like Android's, it stores an oversized value but cannot read it. */
export function createMemoryStorage(
  initialValues: Record<string, string> = {},
  { maxValueBytes = Infinity, maxTotalBytes = Infinity }: StorageLimits = {},
): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  const countBytes = (key: string) => Buffer.byteLength(values.get(key) ?? '');
  let totalBytes = [...values.keys()].reduce((sum, key) => sum + countBytes(key), 0);

  return {
    values,
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItem(key) {
      if (countBytes(key) > maxValueBytes)
        return Promise.reject(new Error(`Value of "${key}" exceeds maxValueBytes`));
      return Promise.resolve(values.get(key) ?? null);
    },
    setItem(key, value) {
      const nextTotalBytes = totalBytes - countBytes(key) + Buffer.byteLength(value);
      if (nextTotalBytes > maxTotalBytes)
        return Promise.reject(new Error(`Writing "${key}" exceeds maxTotalBytes`));
      totalBytes = nextTotalBytes;
      values.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      totalBytes -= countBytes(key);
      values.delete(key);
      return Promise.resolve();
    },
  };
}
