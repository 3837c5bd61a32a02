import { useClockValue } from '~/hooks/useClockValue';
import { toEpochDay, type EpochDay } from '~/lib/time';

export function useUtcToday(): EpochDay {
  return useClockValue(toEpochDay);
}
