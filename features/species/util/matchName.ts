import { foldText, isWithinOneEdit } from '~/lib/text';

/** How well a query matches a name. Lower is better. */
export const MATCH_RANKS = {
  wholeName: 0,
  wholeWords: 1,
  wordPrefix: 2,
  substring: 3,
  reorderedWords: 4,
  wholeNameTypo: 5,
  wholeWordTypo: 6,
  prefixTypo: 7,
};

/** One edit turns anything shorter into too many unrelated names. */
const MIN_TYPO_QUERY_LENGTH = 4;

/** What one edit can do to the length of a text. */
const LENGTH_CHANGES = [0, -1, 1];

const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

export interface SearchKey {
  words: string[];
  /** The words run together, so that "seabass" equals "sea bass". */
  text: string;
  /** The offsets in `text` at which a word starts or ends. */
  boundaries: number[];
}

/** Japanese fish names are written in katakana, but a keyboard types hiragana first. */
function toKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET);
}

export function createSearchKey(name: string): SearchKey {
  const words = foldText(name).replace(HIRAGANA, toKatakana).split(' ');
  let offset = 0;
  const boundaries = [0].concat(words.map(word => (offset += word.length)));
  return { words, text: words.join(''), boundaries };
}

export function rankLiteralMatch(name: SearchKey, query: SearchKey): number | null {
  if (!name.text.includes(query.text)) {
    return query.words.length > 1 && hasWordPrefixes(name, query.words)
      ? MATCH_RANKS.reorderedWords
      : null;
  }
  if (name.text === query.text) return MATCH_RANKS.wholeName;
  for (const start of name.boundaries) {
    if (!name.text.startsWith(query.text, start)) continue;
    const endsOnBoundary = name.boundaries.includes(start + query.text.length);
    return endsOnBoundary ? MATCH_RANKS.wholeWords : MATCH_RANKS.wordPrefix;
  }
  return name.words.some(word => word.includes(query.text)) ? MATCH_RANKS.substring : null;
}

function hasWordPrefixes(name: SearchKey, prefixes: string[]): boolean {
  return prefixes.every(prefix => name.words.some(word => word.startsWith(prefix)));
}

/**
 * Text that a name within one edit of `query` must contain one of. An edit leaves one half of the
 * query intact, unless it transposes the two characters in the middle.
 */
export function listTypoFragments({ text }: SearchKey): string[] {
  if (text.length < MIN_TYPO_QUERY_LENGTH) return [];
  const middle = Math.floor(text.length / 2);
  const head = text.slice(0, middle);
  const tail = text.slice(middle);
  return [head, tail, head.slice(0, -1) + tail.charAt(0) + head.slice(-1) + tail.slice(1)];
}

/** Within one edit, one of the first two characters is still among the first two. */
function hasSimilarStart(text: string, start: number, query: string): boolean {
  const first = text[start];
  const second = text[start + 1];
  return first === query[0] || first === query[1] || second === query[0] || second === query[1];
}

export function rankTypoMatch(name: SearchKey, { text }: SearchKey): number | null {
  const starts = name.boundaries.filter(start => hasSimilarStart(name.text, start, text));
  const hasSimilarPrefix = starts.some(start =>
    LENGTH_CHANGES.some(change =>
      isWithinOneEdit(name.text.slice(start, start + text.length + change), text),
    ),
  );
  if (!hasSimilarPrefix) return null;
  if (isWithinOneEdit(name.text, text)) return MATCH_RANKS.wholeNameTypo;
  const hasSimilarWord = name.words.some(word => isWithinOneEdit(word, text));
  return hasSimilarWord ? MATCH_RANKS.wholeWordTypo : MATCH_RANKS.prefixTypo;
}
