import type { Area } from '~/features/coverage';
import type { Prime } from '../model/prime';
import type { Month } from '../model/season';
import type { Species } from '../model/species';
import { getSeasonState } from '../util/calendar';
import { getSeason } from './seasons';

export type PrimeStatus =
  { kind: 'prime'; prime: Prime } | { kind: 'notCovered' | 'outOfSeason' | 'unrecorded' };

export function getPrimeStatus(species: Species, area: Area | null, month: Month): PrimeStatus {
  if (!area) return { kind: 'notCovered' };
  const season = getSeason(species, area);
  if (season && getSeasonState(season, month) === 'outOfSeason') return { kind: 'outOfSeason' };
  return season?.prime ? { kind: 'prime', prime: season.prime } : { kind: 'unrecorded' };
}
