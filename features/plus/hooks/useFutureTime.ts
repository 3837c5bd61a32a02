import { useClockValue } from '~/hooks/useClockValue';

/** `time` until it passes, and `null` from then on. */
export function useFutureTime(time: number | null): number | null {
  return useClockValue(now => (time !== null && now < time ? time : null));
}
