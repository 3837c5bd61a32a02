import { isWithinOneEdit } from '~/lib/text';

interface Keyed {
  key: string;
}

export interface NameIndex<Entry> {
  /** A prefix of one character matches only a key of one character. */
  findByPrefix(prefix: string): Entry[];
  /** Entries whose key is `text` or, unless it is short, one edit from it. May hold duplicates. */
  findSimilar(text: string): Entry[];
}

/** In a shorter word, one edit matches too many unrelated names. */
export const MIN_SIMILAR_LENGTH = 4;

/** A small-integer hash of a key's length and two of its characters. Collisions cost only time. */
function getBucketId(length: number, pair: string): number {
  return (length << 22) ^ (pair.charCodeAt(0) << 7) ^ (pair.charCodeAt(1) || 0);
}

function groupEntries<Entry extends Keyed>(
  entries: readonly Entry[],
  getPair: (key: string) => string,
): (length: number, pair: string) => Entry[] {
  const buckets = new Map<number, Entry[]>();
  for (const entry of entries) {
    const bucketId = getBucketId(entry.key.length, getPair(entry.key));
    const bucket = buckets.get(bucketId);
    if (bucket) bucket.push(entry);
    else buckets.set(bucketId, [entry]);
  }
  return (length, pair) => buckets.get(getBucketId(length, pair)) ?? [];
}

/** Hash buckets that a query scans. They build in linear time, which keeps start-up short. */
export function createNameIndex<Entry extends Keyed>(entries: readonly Entry[]): NameIndex<Entry> {
  const listByStart = groupEntries(entries, key => key.slice(0, 2));
  const listByEnd = groupEntries(entries, key => key.slice(-2));
  const maxKeyLength = entries.reduce((max, { key }) => Math.max(max, key.length), 0);

  function findByPrefix(prefix: string): Entry[] {
    const matches: Entry[] = [];
    for (let length = prefix.length; length <= maxKeyLength; length += 1) {
      for (const entry of listByStart(length, prefix.slice(0, 2))) {
        if (entry.key.startsWith(prefix)) matches.push(entry);
      }
    }
    return matches;
  }

  // One edit changes the length by at most one, and keeps the first two characters or the last two,
  // unless it transposes the middle two of four.
  function findSimilar(text: string): Entry[] {
    if (text.length < MIN_SIMILAR_LENGTH) {
      return listByStart(text.length, text.slice(0, 2)).filter(({ key }) => key === text);
    }
    const buckets = [text.length - 1, text.length, text.length + 1].flatMap(length => [
      listByStart(length, text.slice(0, 2)),
      listByEnd(length, text.slice(-2)),
    ]);
    if (text.length === 4) buckets.push(listByStart(4, text.charAt(0) + text.charAt(2)));
    return buckets.flatMap(bucket => bucket.filter(({ key }) => isWithinOneEdit(key, text)));
  }

  return { findByPrefix, findSimilar };
}
