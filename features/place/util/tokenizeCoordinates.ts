import { CoordinateError } from '../model/coordinateProblem';
import type { CoordinateToken } from '../model/coordinateToken';

/** A number with its sign and unit, a word, or one other character. Loose quotes are skipped. */
const LEXEME = /[+-]?[\d.]+(?: ?[°'"])?|[A-Z]+|[^ '"]/g;
const NUMBER = /^([+-]?)([\d.]+) ?([°'"]?)$/;
/** A number or a pair in quotes, as in CSV and JSON. The closing quote is not a unit. */
const QUOTED_NUMBERS = /(?<!\d ?)(["'])([+-]?\d[-\d., ]*)\1/g;

const UNIT_SYMBOLS = ['°', "'", '"'];
const SIGNS: Record<string, 1 | -1> = { '+': 1, '-': -1 };

const FIXED_TOKENS: Record<string, CoordinateToken> = {
  N: { type: 'hemisphere', axis: 'lat', sign: 1 },
  S: { type: 'hemisphere', axis: 'lat', sign: -1 },
  E: { type: 'hemisphere', axis: 'lon', sign: 1 },
  W: { type: 'hemisphere', axis: 'lon', sign: -1 },
  LAT: { type: 'label', axis: 'lat' },
  LATITUDE: { type: 'label', axis: 'lat' },
  LNG: { type: 'label', axis: 'lon' },
  LON: { type: 'label', axis: 'lon' },
  LONG: { type: 'label', axis: 'lon' },
  LONGITUDE: { type: 'label', axis: 'lon' },
  ',': { type: 'separator' },
  ';': { type: 'separator' },
  '/': { type: 'separator' },
  '|': { type: 'separator' },
};

function readToken(lexeme: string): CoordinateToken {
  const fixedToken = FIXED_TOKENS[lexeme];
  if (fixedToken) return fixedToken;
  if (lexeme === '-') throw new CoordinateError('ambiguousDash');
  // O is also west in French and Spanish, and east in German and Dutch.
  if (/^O+[NSEW]?$/.test(lexeme)) throw new CoordinateError('letterO');

  const [, sign = '', digits, unit] = NUMBER.exec(lexeme) ?? [];
  if (digits === undefined) throw new CoordinateError('unknownText');
  if (Number.isNaN(Number(digits))) throw new CoordinateError('extraDecimalPoint');
  return {
    type: 'number',
    magnitude: Number(digits),
    integerDigitCount: digits.search(/\.|$/),
    hasDecimals: digits.includes('.'),
    sign: SIGNS[sign] ?? null,
    unitIndex: unit ? UNIT_SYMBOLS.indexOf(unit) : null,
  };
}

/** Splits the output of `normalizeCoordinateText`, and drops separators at either end. */
export function tokenizeCoordinates(text: string): CoordinateToken[] {
  const tokens = (text.replace(QUOTED_NUMBERS, '$2').match(LEXEME) ?? []).map(readToken);
  const isContent = (token: CoordinateToken) => token.type !== 'separator';
  return tokens.slice(tokens.findIndex(isContent), tokens.findLastIndex(isContent) + 1);
}
