import { formatCount } from '~/lib/text';
import { DAYS_PER_WEEK } from '~/lib/time';
import type { BillingPeriod, PlusOffer } from '~/services/billing';

/** The stores report a 7-day trial as one week. */
function convertWeeksToDays(period: BillingPeriod): BillingPeriod {
  return period.unit === 'week' ? { unit: 'day', count: period.count * DAYS_PER_WEEK } : period;
}

/** "7 days", "1 month". */
function formatPeriod({ unit, count }: BillingPeriod): string {
  return formatCount(count, unit);
}

/** The wording that both stores require beside a purchase button. */
export function describeOffer({ displayPrice, period, trial }: PlusOffer, storeName: string) {
  const frequency = period.count === 1 ? `a ${period.unit}` : `every ${formatPeriod(period)}`;
  const price = `${displayPrice} ${frequency}`;
  const renewalTerms = `Youngflood Plus renews automatically at ${price} until you cancel in ${storeName}, at least 24 hours before a renewal.`;
  if (!trial) {
    return {
      price,
      summary: 'Charged today. Cancel any time.',
      buttonLabel: 'Subscribe',
      terms: renewalTerms,
    };
  }
  const trialLength = convertWeeksToDays(trial);
  return {
    price,
    summary: `After ${formatPeriod(trialLength)} free. Cancel any time.`,
    buttonLabel: `Start ${trialLength.count}-${trialLength.unit} free trial`,
    terms: `You pay nothing today, and we remind you two days before the trial ends. Cancel at least 24 hours before it ends and you won’t be charged. After that, ${renewalTerms}`,
  };
}
