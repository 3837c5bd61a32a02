import { formatDecimal } from '~/lib/format';
import type { Position } from '~/lib/geo';

/** About a metre. */
const DEGREE_DECIMALS = 5;
const MILLIMINUTES_PER_DEGREE = 60_000;

/** "51.50000, −3.20000". */
export function formatDecimalPosition({ lat, lon }: Position): string {
  return `${formatDecimal(lat, DEGREE_DECIMALS)}, ${formatDecimal(lon, DEGREE_DECIMALS)}`;
}

function formatDegreesAndMinutes(angle: number, degreeDigits: number): string {
  // Rounding before the split carries 59.9996′ into the next degree.
  const milliminutes = Math.round(Math.abs(angle) * MILLIMINUTES_PER_DEGREE);
  const degrees = String(Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE));
  const minutes = ((milliminutes % MILLIMINUTES_PER_DEGREE) / 1000).toFixed(3);
  return `${degrees.padStart(degreeDigits, '0')}°${minutes.padStart('00.000'.length, '0')}′`;
}

/** "51°30.000′N 003°12.000′W", as a chart plotter shows it. */
export function formatNauticalPosition({ lat, lon }: Position): string {
  const latitude = formatDegreesAndMinutes(lat, 2) + (lat < 0 ? 'S' : 'N');
  const longitude = formatDegreesAndMinutes(lon, 3) + (lon < 0 ? 'W' : 'E');
  return `${latitude} ${longitude}`;
}
