import type { Position } from '~/lib/geo';

/** Each reason that text is not a position, in the words shown at the field. */
export const COORDINATE_MESSAGES = {
  empty: 'Enter a latitude and a longitude, such as 51.5, −3.2.',
  tooLong: 'That is too long to be coordinates. Paste only the position.',
  linkWithoutPosition: 'That link holds no coordinates. Open it, then copy them from the map.',
  letterO: 'There is a letter O here. Type 0 for zero, and E or W for east or west.',
  unknownText: 'Coordinates take only numbers, the signs ° ′ ″ and the letters N, S, E and W.',
  extraDecimalPoint: 'A number has two decimal points. Put a space after the degrees: 51 30.250.',
  ambiguousComma:
    'A comma here could be a decimal point or the gap between two numbers. Write it as 51.5, 3.2.',
  ambiguousDash: 'That dash could be a minus or a gap. Join it to its number, or use a comma.',
  ambiguousSplit:
    'It isn’t clear which numbers are the latitude and which the longitude. Add N or S, and E or W.',
  missingLatitude: 'The latitude is missing.',
  missingLongitude: 'The longitude is missing.',
  missingLetter: 'A letter is missing. Give N or S for the latitude, and E or W for the longitude.',
  twoLatitudes: 'Those are two latitudes. The longitude takes E or W.',
  twoLongitudes: 'Those are two longitudes. The latitude takes N or S.',
  conflictingLabel: 'A latitude takes N or S, and a longitude takes E or W.',
  conflictingSign: 'The sign and the letter disagree. A minus means south or west.',
  unitOrder: 'Give degrees, then minutes, then seconds, with any minus before the degrees.',
  earlyDecimal: 'Only the last of degrees, minutes and seconds can have decimals.',
  minutesRange: 'Minutes must be below 60.',
  secondsRange: 'Seconds must be below 60. For decimal minutes, use a point: 51 30.250.',
  latitudeRange: 'Latitude must be between −90 and 90.',
  longitudeRange: 'Longitude must be between −180 and 180.',
  swappedAxes: 'Latitude must be between −90 and 90. These look swapped: put the latitude first.',
};

export type CoordinateProblem = keyof typeof COORDINATE_MESSAGES;

export type CoordinateResult =
  | { position: Position; problem?: undefined }
  | { position?: undefined; problem: CoordinateProblem };

/** Internal to the parser: `parseCoordinates` returns it as a `CoordinateResult`. */
export class CoordinateError extends Error {
  override name = 'CoordinateError';
  readonly problem: CoordinateProblem;

  constructor(problem: CoordinateProblem) {
    super(`Invalid coordinates: ${problem}`);
    this.problem = problem;
  }
}
