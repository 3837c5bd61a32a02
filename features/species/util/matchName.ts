import { foldText, isWithinOneEdit } from '~/lib/text';

/** How well a query matches a name. Lower is better. */
export const MATCH_RANKS = {
  wholeName: 0,
  wholeWords: 1,
  wordPrefix: 2,
  substring: 3,
  reorderedWords: 4,
  wholeNameTypo: 5,
  prefixTypo: 6,
};

/** One edit turns anything shorter into too many unrelated names. */
const MIN_TYPO_QUERY_LENGTH = 4;

const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

export interface SearchKey {
  words: string[];
  /** The words run together, so that "seabass" equals "sea bass". */
  text: string;
}

/** Japanese fish names are written in katakana, but a keyboard types hiragana first. */
function toKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET);
}

export function createSearchKey(name: string): SearchKey {
  const words = foldText(name).replace(HIRAGANA, toKatakana).split(' ');
  return { words, text: words.join('') };
}

/** The offsets in `name.text` at which a word starts or ends. */
function listWordBoundaries(name: SearchKey): number[] {
  let offset = 0;
  return [0].concat(name.words.map(word => (offset += word.length)));
}

export function rankLiteralMatch(name: SearchKey, query: SearchKey): number | null {
  if (!name.text.includes(query.text)) {
    const hasAllWords =
      query.words.length > 1 && query.words.every(word => hasWordPrefix(name, word));
    return hasAllWords ? MATCH_RANKS.reorderedWords : null;
  }
  if (name.text === query.text) return MATCH_RANKS.wholeName;
  const boundaries = listWordBoundaries(name);
  const start = boundaries.find(offset => name.text.startsWith(query.text, offset));
  if (start === undefined) return MATCH_RANKS.substring;
  const endsOnBoundary = boundaries.includes(start + query.text.length);
  return endsOnBoundary ? MATCH_RANKS.wholeWords : MATCH_RANKS.wordPrefix;
}

function hasWordPrefix(name: SearchKey, prefix: string): boolean {
  return name.text.includes(prefix) && name.words.some(word => word.startsWith(prefix));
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

export function rankTypoMatch(name: SearchKey, { text }: SearchKey): number | null {
  if (isWithinOneEdit(name.text, text)) return MATCH_RANKS.wholeNameTypo;
  const lengths = [text.length, text.length - 1, text.length + 1];
  const hasSimilarPrefix = listWordBoundaries(name).some(start =>
    lengths.some(length => isWithinOneEdit(name.text.slice(start, start + length), text)),
  );
  return hasSimilarPrefix ? MATCH_RANKS.prefixTypo : null;
}
