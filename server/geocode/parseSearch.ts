import { toSearchKey } from './searchKey';

/** One way to split a search into a place name and the regions that qualify it. */
export interface ParsedSearch {
  name: string;
  qualifiers: string[];
}

/** As in "Newport New South Wales". */
const MAX_QUALIFIER_WORD_COUNT = 3;

/** Every plausible split, since the last words can be either part of the name or a region. */
export function parseSearch(text: string): ParsedSearch[] {
  const [head, ...qualifiers] = text
    .split(/[,，、]/)
    .map(toSearchKey)
    .filter(Boolean);
  if (head === undefined) return [];

  const searches = [{ name: head, qualifiers }];
  // Some station names contain a comma.
  if (qualifiers.length > 0) searches.push({ name: toSearchKey(text), qualifiers: [] });

  const words = head.split(' ');
  const maxWordCount = Math.min(MAX_QUALIFIER_WORD_COUNT, words.length - 1);
  for (let wordCount = 1; wordCount <= maxWordCount; wordCount += 1) {
    searches.push({
      name: words.slice(0, -wordCount).join(' '),
      qualifiers: [words.slice(-wordCount).join(' '), ...qualifiers],
    });
  }
  return searches;
}
