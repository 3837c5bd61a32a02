import { useMemo } from 'react';
import type { Wish } from '~/features/conditions';
import { findArea } from '~/features/coverage';
import type { Position } from '~/lib/geo';
import type { EpochDay } from '~/lib/time';
import { getPrimeStatus, type PrimeStatus } from '../api/getPrimeStatus';
import { getSpecies } from '../api/profiles';
import type { Species } from '../model/species';
import { targetSpeciesStore } from '../store/targetSpeciesStore';
import { MONTHS } from '../util/calendar';
import { getMonthOfDay } from '../util/getMonth';
import { getShortName } from '../util/names';
import { toWish } from '../util/prime';

export interface PrimeTime {
  /** "Bass prime". */
  label: string;
  /** `null` unless the species is in season on `day` and has a prime time there. */
  getWish: (day: EpochDay) => Wish | null;
}

interface Target {
  species: Species | null;
  /** `null` without a species or a day. */
  status: PrimeStatus | null;
}

/** The picked species and its status at `position`. With none picked, the guide is not loaded. */
export function useTargetSpecies({ lat, lon }: Position, day: EpochDay | null): Target {
  const speciesId = targetSpeciesStore.useValue(value => value.speciesId);
  const month = day === null ? null : getMonthOfDay(day);
  return useMemo(() => {
    const species = speciesId === null ? null : getSpecies(speciesId);
    if (!species || month === null) return { species, status: null };
    return { species, status: getPrimeStatus(species, findArea({ lat, lon }), month) };
  }, [speciesId, lat, lon, month]);
}

/** `null` with no species picked. */
export function usePrimeTime({ lat, lon }: Position): PrimeTime | null {
  const { species } = useTargetSpecies({ lat, lon }, null);
  return useMemo(() => {
    if (!species) return null;
    const area = findArea({ lat, lon });
    const statuses = new Map(MONTHS.map(month => [month, getPrimeStatus(species, area, month)]));

    function getWish(day: EpochDay): Wish | null {
      const status = statuses.get(getMonthOfDay(day));
      return status?.kind === 'prime' ? toWish(status.prime) : null;
    }

    return { label: `${getShortName(species)} prime`, getWish };
  }, [species, lat, lon]);
}
