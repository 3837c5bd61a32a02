import { useClockValue } from '~/hooks/useNow';
import { toEpochDay, type EpochDay } from '~/lib/time';

export function useUtcToday(): EpochDay {
  return useClockValue(toEpochDay);
}
