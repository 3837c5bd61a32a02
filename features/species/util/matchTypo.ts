import { isWithinOneEdit } from '~/lib/text';
import { MATCH_RANKS, type SearchKey } from './matchName';

/** One edit turns anything shorter into too many unrelated names. */
const MIN_TYPO_QUERY_LENGTH = 4;

/** What one edit can do to the length of a text. */
const LENGTH_CHANGES = [0, -1, 1];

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
