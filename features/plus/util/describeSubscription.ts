import type { Formatter } from '~/lib/format';
import { TIER_LIMITS } from '../model/tier';
import { formatPhoneDate, formatPhoneTime } from './formatPhoneTime';

export interface SubscriptionFacts {
  isPlus: boolean;
  willRenew: boolean;
  /** Epoch milliseconds in the future, like `periodEnd`, or `null`. */
  trialEnd: number | null;
  periodEnd: number | null;
}

const { maxMarks, maxStars } = TIER_LIMITS.free;

export function describeSubscription(
  { isPlus, willRenew, trialEnd, periodEnd }: SubscriptionFacts,
  formatter: Formatter,
): { title: string; detail: string } {
  if (!isPlus) {
    return {
      title: 'Free plan',
      detail: `Today and tomorrow, ${maxMarks} marks and ${maxStars} starred fish.`,
    };
  }
  if (trialEnd !== null) {
    const endTime = formatPhoneTime(trialEnd, formatter);
    return {
      title: 'Plus trial',
      detail: willRenew
        ? `Free until ${endTime}, then it turns paid.`
        : `Cancelled. Plus ends on ${endTime}, and nothing is deleted.`,
    };
  }
  const endDate = periodEnd === null ? null : `on ${formatPhoneDate(periodEnd, 'full')}`;
  return {
    title: 'Plus plan',
    detail: willRenew
      ? `Renews ${endDate ?? 'automatically'}.`
      : `Cancelled. Plus ends ${endDate ?? 'with this period'}, and nothing is deleted.`,
  };
}
