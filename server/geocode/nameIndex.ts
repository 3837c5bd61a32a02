import { isWithinOneEdit } from '~/lib/text';

export interface NameEntry<Item> {
  /** A folded name, or its tail from a later word onward. */
  key: string;
  kind: 'name' | 'alias' | 'tail';
  item: Item;
}

export interface NameIndex<Item> {
  findByPrefix(prefix: string): NameEntry<Item>[];
  /** Entries whose whole key is at most one edit from `text`. */
  findSimilar(text: string): NameEntry<Item>[];
}

/** In a shorter word, one edit matches too many unrelated names. */
const MIN_SIMILAR_LENGTH = 4;

const CODE_UNIT_COUNT = 0x10000;

/** Bucket ids pack two small integers into one, which builds faster than string keys. */
function getPrefixId(text: string): number {
  return (text.charCodeAt(0) << 14) ^ (text.charCodeAt(1) || 0);
}

function getEdgeId(length: number, codeUnit: number): number {
  return length * CODE_UNIT_COUNT + codeUnit;
}

function groupEntries<Item>(
  entries: readonly NameEntry<Item>[],
  getBucketId: (key: string) => number,
): Map<number, NameEntry<Item>[]> {
  const buckets = new Map<number, NameEntry<Item>[]>();
  for (const entry of entries) {
    const bucketId = getBucketId(entry.key);
    const bucket = buckets.get(bucketId);
    if (bucket) bucket.push(entry);
    else buckets.set(bucketId, [entry]);
  }
  return buckets;
}

/** Hash buckets that a query scans. Unlike a trie or a sorted list, they build in linear time. */
export function createNameIndex<Item>(entries: readonly NameEntry<Item>[]): NameIndex<Item> {
  const getFirst = (text: string) => text.charCodeAt(0);
  const getLast = (text: string) => text.charCodeAt(text.length - 1);
  const byPrefix = groupEntries(entries, getPrefixId);
  const byFirst = groupEntries(entries, key => getEdgeId(key.length, getFirst(key)));
  const byLast = groupEntries(entries, key => getEdgeId(key.length, getLast(key)));

  return {
    findByPrefix: prefix =>
      (byPrefix.get(getPrefixId(prefix)) ?? []).filter(({ key }) => key.startsWith(prefix)),

    // One edit changes the length by at most one, and keeps the first or the last character.
    findSimilar(text) {
      if (text.length < MIN_SIMILAR_LENGTH) return [];
      return [text.length - 1, text.length, text.length + 1]
        .flatMap(length => [
          byFirst.get(getEdgeId(length, getFirst(text))),
          byLast.get(getEdgeId(length, getLast(text))),
        ])
        .flatMap((bucket = []) => bucket.filter(({ key }) => isWithinOneEdit(key, text)));
    },
  };
}
