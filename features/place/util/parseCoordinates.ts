import type { Position } from '~/lib/geo';
import { CoordinateError, type CoordinateResult } from '../model/coordinateProblem';
import { containsLink, extractLinkCoordinates } from './extractLinkCoordinates';
import { findAngleBoundary } from './findAngleBoundary';
import { normalizeCoordinateText } from './normalizeCoordinateText';
import { parseAngle, type Angle } from './parseAngle';
import { tokenizeCoordinates } from './tokenizeCoordinates';

/** Room for a long map link. */
const MAX_TEXT_LENGTH = 2000;

const DECIMAL_COMMA = /(?<![\d.]|\d,)(\d+),(\d+)(?![\d.]|,\d)/g;
/** "51,5" is one number or two, and "51,5,3" divides in two ways. "0,0" is the origin. */
const ONLY_DIGITS_AND_COMMAS = /^(?!0,0$)[+-]?\d+(?:,\d+)+$/;

function orderAngles(first: Angle, second: Angle): Position {
  if (first.axis && first.axis === second.axis) {
    throw new CoordinateError(first.axis === 'lat' ? 'twoLatitudes' : 'twoLongitudes');
  }
  // A paste that lost its last letter would otherwise land east of Greenwich.
  if (first.signSource === 'letter' && second.signSource === null) {
    throw new CoordinateError('missingLetter');
  }
  if (first.axis !== 'lon' && second.axis !== 'lat') {
    return { lat: first.degrees, lon: second.degrees };
  }
  // Longitude may come first only if both angles say which they are.
  if (!first.axis || !second.axis) throw new CoordinateError('ambiguousSplit');
  return { lat: second.degrees, lon: first.degrees };
}

function readPosition(text: string): Position {
  const tokens = tokenizeCoordinates(text);
  if (!tokens.some(token => token.type === 'number')) throw new CoordinateError('empty');

  const boundary = findAngleBoundary(tokens);
  const first = parseAngle(tokens.slice(0, boundary));
  if (boundary === undefined) {
    throw new CoordinateError(first.axis === 'lon' ? 'missingLatitude' : 'missingLongitude');
  }

  const position = orderAngles(first, parseAngle(tokens.slice(boundary)));
  if (Math.abs(position.lat) > 90) {
    const fitsSwapped = Math.abs(position.lat) <= 180 && Math.abs(position.lon) <= 90;
    throw new CoordinateError(fitsSwapped && !first.axis ? 'swappedAxes' : 'latitudeRange');
  }
  if (Math.abs(position.lon) > 180) throw new CoordinateError('longitudeRange');
  return position;
}

function tryReadPosition(text: string): CoordinateResult {
  try {
    return { position: readPosition(text) };
  } catch (error) {
    if (error instanceof CoordinateError) return { problem: error.problem };
    throw error;
  }
}

/** A comma between digits is a decimal point or a separator. Only one reading may be valid. */
function resolveCommas(text: string): CoordinateResult {
  if (ONLY_DIGITS_AND_COMMAS.test(text)) return { problem: 'ambiguousComma' };
  const textWithPoints = text.replace(DECIMAL_COMMA, '$1.$2');
  const decimalReading = tryReadPosition(textWithPoints);
  const hasLettersOrLabels = /[A-Z]/.test(text);
  if (textWithPoints === text || hasLettersOrLabels) return decimalReading;

  const separatorReading = tryReadPosition(text);
  if (!separatorReading.position) return decimalReading;
  return decimalReading.position ? { problem: 'ambiguousComma' } : separatorReading;
}

/** Reads a typed or pasted position: decimal degrees, minutes and seconds, or a map link. */
export function parseCoordinates(text: string): CoordinateResult {
  if (text.length > MAX_TEXT_LENGTH) return { problem: 'tooLong' };
  const coordinateText = containsLink(text) ? extractLinkCoordinates(text) : text;
  if (coordinateText === null) return { problem: 'linkWithoutPosition' };
  return resolveCommas(normalizeCoordinateText(coordinateText));
}
