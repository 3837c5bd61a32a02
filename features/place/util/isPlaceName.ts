import { parseCoordinates } from './parseCoordinates';

const TWO_LETTERS = /\p{L}\p{M}*\p{L}/u;
const DECIMAL_OR_DEGREES = /\d[.,]\d|\d°/;
/** A short code's plus sign, or the start of a full code. Requiring a digit spares "Cwmffrwd". */
const PLUS_CODE = /[2-9CFGHJMPQRVWX]{4}\+|\b(?=\w*\d)[2-9CFGHJMPQRVWX]{7}/i;
const DIGITS = /\p{Nd}/gu;

/** Enough for a pier's number or a ZIP code, and too few for a position in degrees and minutes. */
const MAX_DIGIT_COUNT = 5;

/** Whether `text` may go to the place search. A position, even half typed, stays on the phone. */
export function isPlaceName(text: string): boolean {
  if (!TWO_LETTERS.test(text) || DECIMAL_OR_DEGREES.test(text) || PLUS_CODE.test(text))
    return false;
  if ((text.match(DIGITS) ?? []).length > MAX_DIGIT_COUNT) return false;

  const { position, problem } = parseCoordinates(text);
  return !position && problem !== 'linkWithoutPosition' && problem !== 'tooLong';
}
