import { foldText } from '~/lib/text';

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
