import { useSetting } from '~/features/settings';
import { useClockValue } from '~/hooks/useNow';

/** The end of the running trial, in epoch milliseconds; `null` if none is running. */
export function useTrialEnd(): number | null {
  const trialEndsAt = useSetting('trialEndsAt');
  const trialEnd = trialEndsAt === null ? null : Date.parse(trialEndsAt);
  return useClockValue(now => (trialEnd !== null && now < trialEnd ? trialEnd : null));
}
