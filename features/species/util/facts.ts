import { MISSING_VALUE, type Formatter } from '~/lib/format';
import type { GuideLocation } from '../model/guideLocation';
import { NO_PRIME_TIME_MESSAGE, SEASON_LABELS } from '../model/labels';
import type { Prime } from '../model/prime';
import type { Season } from '../model/season';
import type { Species } from '../model/species';
import { getSeasonState } from './calendar';
import { formatMonth, summarizeSeason } from './formatMonths';
import { formatRoughRange } from './measures';
import { describePrime } from './prime';

/** A longer name would push its figure out of line with the others. */
const MAX_LABEL_NAME_LENGTH = 9;

export interface Fact {
  label: string;
  value: string;
  detail?: string;
}

export function getSizeFact(
  { usualCm: [minCm, maxCm], usualKg }: Pick<Species, 'usualCm' | 'usualKg'>,
  { length, weight }: Formatter,
): Fact {
  return {
    label: 'Usual size',
    value: `${length.formatNumber(minCm)}–${length.format(maxCm)}`,
    detail: usualKg && formatRoughRange(usualKg.map(weight.convert), weight.symbol),
  };
}

/** Without `hasAllMonths`, it says nothing of other months. */
export function getSeasonFact(
  season: Season | null,
  { area, markName, currentMonth }: GuideLocation,
  hasAllMonths: boolean,
): Fact {
  const fitsLabel = markName !== null && markName.length <= MAX_LABEL_NAME_LENGTH;
  const label = fitsLabel ? `At ${markName} now` : 'Here now';
  if (!area) return { label, value: 'Not covered here' };
  if (!season) return { label, value: 'Not listed', detail: 'in this area' };
  return {
    label,
    value: SEASON_LABELS[getSeasonState(season, currentMonth)],
    detail: hasAllMonths ? summarizeSeason(season) : `in ${formatMonth(currentMonth, 'long')}`,
  };
}

export function getPrimeFact(prime: Prime | null | undefined): Fact {
  const [value = MISSING_VALUE, detail] = prime ? describePrime(prime) : [];
  return { label: 'Prime time', value, detail: prime ? detail : NO_PRIME_TIME_MESSAGE };
}
