import { roundTo } from '~/lib/math';
import type { Mark } from '../model/mark';

type NamedPosition = Pick<Mark, 'name' | 'lat' | 'lon'>;

/** About 0.1 m. A mark that has been through a plotter comes back with other last digits. */
const POSITION_DECIMALS = 6;

function getIdentityKey({ name, lat, lon }: NamedPosition): string {
  return `${roundTo(lat, POSITION_DECIMALS)} ${roundTo(lon, POSITION_DECIMALS)} ${name}`;
}

/** The `candidates` that do not share both name and position with a saved mark. */
export function excludeSavedMarks<Candidate extends NamedPosition>(
  candidates: readonly Candidate[],
  savedMarks: readonly Mark[],
): Candidate[] {
  const savedKeys = new Set(savedMarks.map(getIdentityKey));
  return candidates.filter(candidate => !savedKeys.has(getIdentityKey(candidate)));
}
