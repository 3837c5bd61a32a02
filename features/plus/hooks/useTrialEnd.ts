import { useSetting } from '~/features/settings';
import { useFutureTime } from './useFutureTime';

/** The end of the running trial, in epoch milliseconds; `null` if none is running. */
export function useTrialEnd(): number | null {
  const trialEndsAt = useSetting('trialEndsAt');
  return useFutureTime(trialEndsAt === null ? null : Date.parse(trialEndsAt));
}
