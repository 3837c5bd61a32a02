import { useMemo } from 'react';
import type { Wish } from '~/features/conditions';
import { findArea } from '~/features/coverage';
import type { Position } from '~/lib/geo';
import type { EpochDay } from '~/lib/time';
import { getPrimeStatus } from '../api/getPrimeStatus';
import { MONTHS } from '../util/calendar';
import { getMonthOfDay } from '../util/getMonth';
import { getShortName } from '../util/names';
import { toWish } from '../util/prime';
import { useTargetSpecies } from './useTargetSpecies';

export interface PrimeTime {
  /** "Bass prime". */
  label: string;
  /** `null` unless the species is in season on `day` and has a prime time there. */
  getWish: (day: EpochDay) => Wish | null;
}

/** `null` with no species picked. */
export function usePrimeTime({ lat, lon }: Position): PrimeTime | null {
  const species = useTargetSpecies();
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
