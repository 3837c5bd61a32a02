import Hourglass from 'lucide-react-native/icons/hourglass';
import { Banner } from '~/components/ui';
import { useFormatter, useSetting } from '~/features/settings';
import { useClockValue } from '~/hooks/useClockValue';
import { useManageSubscription } from '../hooks/useManageSubscription';
import { useTrialEnd } from '../hooks/useTrialEnd';
import { TRIAL_WARNING_MS } from '../model/trialReminders';
import { formatPhoneTime } from '../util/formatPhoneTime';

/** Warns that a trial is about to turn paid, whether or not notifications are allowed. */
export function TrialNotice() {
  const formatter = useFormatter();
  const manageSubscription = useManageSubscription();
  const willRenew = useSetting('willRenew');
  const trialEnd = useTrialEnd();
  const deadline = useClockValue(now =>
    trialEnd !== null && trialEnd - now <= TRIAL_WARNING_MS
      ? formatPhoneTime(trialEnd, formatter)
      : null,
  );
  if (deadline === null || !willRenew) return null;
  return (
    <Banner
      icon={Hourglass}
      tone='warning'
      className='mx-4 mb-2'
      message={`Your Plus trial turns paid on ${deadline}. To stay free, cancel a day before.`}
      action={{ label: 'Manage', onPress: manageSubscription }}
    />
  );
}
