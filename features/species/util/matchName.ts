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

/** Matches `text` with any one edit after its first character. */
function createLaterEditPattern(text: string): RegExp {
  // Escaping every UTF-16 unit keeps the angler's text from being read as a pattern.
  const [first, ...rest] = text
    .split('')
    .map(unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
  const variants = rest.map((unit, index) => {
    const [before, next = '', after] = [
      rest.slice(0, index).join(''),
      rest[index + 1],
      rest.slice(index + 2).join(''),
    ];
    return `${before}(?:.?${next}|.${unit}${next}|${next}${unit})${after}`;
  });
  return new RegExp(`${first}(?:${variants.join('|')})`);
}

/** A quick test that any text with a match within one edit of `query` passes; `null` if `query` is too short. */
export function createTypoFilter(query: SearchKey): ((text: string) => boolean) | null {
  if (query.text.length < MIN_TYPO_QUERY_LENGTH) return null;
  const afterFirstCharacter = query.text.slice(1);
  const laterEditPattern = createLaterEditPattern(query.text);
  return text => text.includes(afterFirstCharacter) || laterEditPattern.test(text);
}

function hasSimilarWordPrefix({ text, boundaries }: SearchKey, query: string): boolean {
  const queryStart = query.slice(0, 2);
  for (const start of boundaries) {
    if (text.length - start < query.length - 1) break;
    // Within one edit, one of the first two characters is still among the first two.
    if (!queryStart.includes(text.charAt(start)) && !queryStart.includes(text.charAt(start + 1)))
      continue;
    for (const change of LENGTH_CHANGES) {
      if (isWithinOneEdit(text.slice(start, start + query.length + change), query)) return true;
    }
  }
  return false;
}

export function rankTypoMatch(name: SearchKey, { text }: SearchKey): number | null {
  if (!hasSimilarWordPrefix(name, text)) return null;
  if (isWithinOneEdit(name.text, text)) return MATCH_RANKS.wholeNameTypo;
  const hasSimilarWord = name.words.some(word => isWithinOneEdit(word, text));
  return hasSimilarWord ? MATCH_RANKS.wholeWordTypo : MATCH_RANKS.prefixTypo;
}
