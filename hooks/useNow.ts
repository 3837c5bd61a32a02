import { MINUTE_MS } from '~/lib/time';
import { useClockValue } from './useClockValue';

/** The start of the current minute, in epoch milliseconds. */
export function useNow(): number {
  return useClockValue(now => now - (now % MINUTE_MS));
}
