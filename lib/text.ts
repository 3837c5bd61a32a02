export const NO_BREAK_SPACE = '\u00a0';

/** Letters that Unicode decomposition leaves alone, as a searcher without them types them. */
const LETTER_FOLDS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
};

const FOLDABLE_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents and Arabic vowel marks. Kana voicing marks change the word.
const OPTIONAL_MARKS = /[\u0300-\u036f\u064b-\u0655]/g;
const APOSTROPHES = /['‘’ʻʼ`]/g;
const SEPARATORS = /[\s\-‐–—_.,/()"“”„«»!?¿¡:;・\u200b]+/g;

/** Reduces text to a search key that ignores case, accents, width and punctuation. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(FOLDABLE_LETTERS, letter => LETTER_FOLDS[letter] ?? letter)
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Whether one insertion, deletion, substitution or adjacent transposition makes the two equal. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  if (first.length > second.length) return first.slice(index + 1) === second.slice(index);
  if (first.length < second.length) return first.slice(index) === second.slice(index + 1);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  const tailIndex = index + (isTransposed ? 2 : 1);
  return first.slice(tailIndex) === second.slice(tailIndex);
}

/** "1 mark", "1,200 marks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Joins the details that are present. */
export function joinDetails(
  details: readonly (string | false | null | undefined)[],
  separator = ' · ',
): string {
  return details.filter(Boolean).join(separator);
}

/** "dawn, dusk or dark". Hermes has no `Intl.ListFormat`. */
export function joinList(items: readonly string[], conjunction: 'and' | 'or'): string {
  return joinDetails([items.slice(0, -1).join(', '), items.at(-1)], ` ${conjunction} `);
}
