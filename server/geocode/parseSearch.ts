import { toSearchKey } from './searchKey';

/** One way to split a search into a place name and the regions that qualify it. */
export interface ParsedSearch {
  name: string;
  qualifiers: string[];
  /** Whether `name` can be just the start of a place's name. */
  allowsPrefix: boolean;
}

/** As in "Newport New South Wales Australia". */
const MAX_QUALIFIER_WORD_COUNT = 4;

/** Every plausible split, longest name first: the last words can be part of the name or a region. */
export function parseSearch(text: string): ParsedSearch[] {
  const [head, ...qualifiers] = text
    .split(/[,，、]/)
    .map(toSearchKey)
    .filter(Boolean);
  if (head === undefined) return [];

  // The whole text comes first even if it has a comma, since some station names do.
  const searches: ParsedSearch[] = [
    { name: toSearchKey(text), qualifiers: [], allowsPrefix: true },
  ];
  if (qualifiers.length > 0) searches.push({ name: head, qualifiers, allowsPrefix: true });

  const words = head.split(' ');
  const maxWordCount = Math.min(MAX_QUALIFIER_WORD_COUNT, words.length - 1);
  for (let wordCount = 1; wordCount <= maxWordCount; wordCount += 1) {
    searches.push({
      name: words.slice(0, -wordCount).join(' '),
      qualifiers: [words.slice(-wordCount).join(' '), ...qualifiers],
      allowsPrefix: false,
    });
  }
  return searches;
}
