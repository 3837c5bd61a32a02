import { DAY_MS } from '~/lib/time';
import {
  FREE_STATUS,
  ON_HOLD_STATUS,
  PENDING_STATUS,
  type BillingStatus,
} from '~/services/billing';
import { useDevSettings, type DevSettings } from '../panel/devSettings';
import { devClock } from './devClock';

export const TRIAL_DAYS = 7;
const PAID_PERIOD_DAYS = 30;

function startPeriod(tier: DevSettings['tier'], startTime: number): void {
  const endsAt = startTime + (tier === 'trial' ? TRIAL_DAYS : PAID_PERIOD_DAYS) * DAY_MS;
  useDevSettings.setState({ tier, billingPeriod: { tier, endsAt } });
}

/** Renews or ends the panel's subscription up to the dev clock. Returns its period's end. */
function advanceSubscription(): number {
  const { tier, renewal, billingPeriod } = useDevSettings.getState();
  const now = devClock.getNow();
  if (billingPeriod?.tier !== tier) {
    startPeriod(tier, now);
  } else if ((tier === 'trial' || tier === 'plus') && billingPeriod.endsAt <= now) {
    startPeriod(renewal === 'on' ? 'plus' : 'lapsed', billingPeriod.endsAt);
  } else {
    return billingPeriod.endsAt;
  }
  return advanceSubscription();
}

export function readDevSubscription(): BillingStatus {
  const periodEndsAt = advanceSubscription();
  const { tier, renewal } = useDevSettings.getState();
  const paidStatus = { ...FREE_STATUS, plus: true, periodEndsAt, willRenew: renewal === 'on' };
  const statuses: Record<typeof tier, BillingStatus> = {
    free: FREE_STATUS,
    trial: { ...paidStatus, trialEndsAt: periodEndsAt },
    plus: paidStatus,
    pending: PENDING_STATUS,
    grace: { ...paidStatus, periodEndsAt: null, paymentIssue: 'failed' },
    'on-hold': ON_HOLD_STATUS,
    lapsed: FREE_STATUS,
    restorable: FREE_STATUS,
  };
  return statuses[tier];
}
