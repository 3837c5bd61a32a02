import { useClockValue } from '~/hooks/useNow';
import { DAY_MS, type EpochDay } from '~/lib/time';

export function useUtcToday(): EpochDay {
  return useClockValue(now => Math.floor(now / DAY_MS));
}
