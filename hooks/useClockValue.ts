import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Derives a primitive from the time or the phone's time zone, and re-renders only when it changes. */
export function useClockValue<Value extends number | string | boolean | null>(
  select: (now: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => select(clock.getNow()));
}
