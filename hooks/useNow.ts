import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '~/lib/time';
import { useServices } from './useServices';

/** Derives a primitive from the time or the phone's time zone, and re-renders only when it changes. */
export function useClockValue<Value extends number | string | boolean | null>(
  select: (now: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => select(clock.getNow()));
}

/** The start of the current minute, in epoch milliseconds. */
export function useNow(): number {
  return useClockValue(now => now - (now % MINUTE_MS));
}
