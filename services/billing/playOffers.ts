import type { PlayOffer } from '~/modules/billing';
import type { BillingPeriod, PlusOffer } from '.';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parsePeriod(isoDuration: string): BillingPeriod {
  const [, count, unitSymbol = ''] = /^P(\d+)([DWMY])$/.exec(isoDuration) ?? [];
  const unit = PERIOD_UNITS[unitSymbol];
  if (!unit) throw new Error(`billingPeriod "${isoDuration}" is not a single-unit ISO duration`);
  return { unit, count: Number(count) };
}

function isFreeTrial({ pricingPhases }: PlayOffer): boolean {
  return pricingPhases.length === 2 && pricingPhases[0]?.priceAmountMicros === 0;
}

function isBasePlan({ pricingPhases }: PlayOffer): boolean {
  return pricingPhases.length === 1;
}

/** The free trial if there is one, or else the base plan. Upgrade cannot describe other offers. */
export function selectPlayOffer(offers: PlayOffer[]): { offer: PlusOffer; offerToken: string } {
  const trialOffer = offers.find(isFreeTrial);
  const selectedOffer = trialOffer ?? offers.find(isBasePlan);
  const recurringPhase = selectedOffer?.pricingPhases.at(-1);
  if (!selectedOffer || !recurringPhase) throw new Error('The product has no base plan or trial');
  const trialPhase = trialOffer?.pricingPhases[0];
  return {
    offerToken: selectedOffer.offerToken,
    offer: {
      displayPrice: recurringPhase.formattedPrice,
      period: parsePeriod(recurringPhase.billingPeriod),
      trial: trialPhase ? parsePeriod(trialPhase.billingPeriod) : null,
    },
  };
}
