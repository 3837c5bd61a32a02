import { CoordinateError } from '../model/coordinateProblem';
import type { Axis, CoordinateToken, NumberToken } from '../model/coordinateToken';

export interface Angle {
  degrees: number;
  /** `undefined` if neither a letter nor a label names it. */
  axis: Axis | undefined;
  /** What gave the angle its hemisphere, if anything did. */
  signSource: 'letter' | 'symbol' | null;
}

function sumSexagesimal(numbers: readonly NumberToken[]): number {
  for (const [index, { unitIndex, sign, hasDecimals }] of numbers.entries()) {
    if ((unitIndex ?? index) !== index) throw new CoordinateError('unitOrder');
    if (index > 0 && sign !== null) throw new CoordinateError('unitOrder');
    if (hasDecimals && index < numbers.length - 1) throw new CoordinateError('earlyDecimal');
  }
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map(number => number.magnitude);
  if (minutes >= 60) throw new CoordinateError('minutesRange');
  // "51 30 025" is a plotter's 30.025′ with its point left out, not 25″.
  const hasThreeDigitSeconds = (numbers[2]?.integerDigitCount ?? 0) > 2;
  if (seconds >= 60 || hasThreeDigitSeconds) throw new CoordinateError('secondsRange');
  return degrees + minutes / 60 + seconds / 3600;
}

/** Nothing may come between degrees, minutes and seconds, but for a comma after a unit. */
function areNumbersAdjacent(tokens: readonly CoordinateToken[]): boolean {
  const isNumber = (token: CoordinateToken) => token.type === 'number';
  const span = tokens.slice(tokens.findIndex(isNumber), tokens.findLastIndex(isNumber));
  return span.every((token, index) => {
    const previous = span[index - 1];
    const followsUnit = previous?.type === 'number' && previous.unitIndex !== null;
    return isNumber(token) || (token.type === 'separator' && followsUnit);
  });
}

/** Reads one latitude or longitude. */
export function parseAngle(tokens: readonly CoordinateToken[]): Angle {
  const numbers = tokens.filter(token => token.type === 'number');
  const [hemisphere, extraHemisphere] = tokens.filter(token => token.type === 'hemisphere');
  const [label, extraLabel] = tokens.filter(token => token.type === 'label');
  if (
    !numbers[0] ||
    numbers.length > 3 ||
    extraHemisphere ||
    extraLabel ||
    !areNumbersAdjacent(tokens)
  ) {
    throw new CoordinateError('ambiguousSplit');
  }

  // The sign is kept apart from the degrees, so that −0°30′ stays negative.
  const sign = numbers[0].sign ?? hemisphere?.sign ?? 1;
  const axis = label?.axis ?? hemisphere?.axis;
  if (hemisphere && hemisphere.sign !== sign) throw new CoordinateError('conflictingSign');
  if (hemisphere && hemisphere.axis !== axis) throw new CoordinateError('conflictingLabel');

  const magnitude = sumSexagesimal(numbers);
  const symbolSource = numbers[0].sign === null ? null : 'symbol';
  return {
    degrees: magnitude === 0 ? 0 : sign * magnitude,
    axis,
    signSource: hemisphere ? 'letter' : symbolSource,
  };
}
