import { useMemo } from 'react';
import type { Wish } from '~/features/conditions';
import { findArea } from '~/features/coverage';
import type { Position } from '~/lib/geo';
import type { EpochDay } from '~/lib/time';
import { getPrimeStatus, type PrimeStatus } from '../api/getPrimeStatus';
import { getSpecies } from '../api/profiles';
import type { Species } from '../model/species';
import { targetSpeciesStore } from '../store/targetSpeciesStore';
import { getMonthOfDay } from '../util/getMonth';
import { getShortName } from '../util/names';
import { toWish } from '../util/prime';

export interface PrimeTime {
  /** "Bass prime". */
  label: string;
  wish: Wish;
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

/** `null` unless the picked species is in season at `position` and has a prime time there. */
export function usePrimeTime(position: Position, day: EpochDay | null): PrimeTime | null {
  const { species, status } = useTargetSpecies(position, day);
  const prime = status?.kind === 'prime' ? status.prime : null;
  return useMemo(
    () => species && prime && { label: `${getShortName(species)} prime`, wish: toWish(prime) },
    [species, prime],
  );
}
