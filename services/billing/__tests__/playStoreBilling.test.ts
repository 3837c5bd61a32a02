import { DAY_MS } from '~/lib/time';
import { PLAY_PURCHASE_STATES, PLAY_RESPONSE_CODES } from '~/modules/billing';
import { createMemoryStorage } from '~/test/memoryStorage';
import { FREE_STATUS, ON_HOLD_STATUS, PENDING_STATUS } from '..';
import { createPlayStoreBilling } from '../playStoreBilling';

const PURCHASE_TIME = Date.parse('2027-03-25T10:30:00Z');
const TRIAL_END = PURCHASE_TIME + 7 * DAY_MS;
const BILLING_UNAVAILABLE = 3;

const PAID_PHASE = {
  formattedPrice: '$19.99',
  priceAmountMicros: 19_990_000,
  billingPeriod: 'P1Y',
};
const FREE_PHASE = { formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P1W' };
const BASE_PLAN = { offerToken: 'base', pricingPhases: [PAID_PHASE] };
const TRIAL_OFFER = { offerToken: 'trial', pricingPhases: [FREE_PHASE, PAID_PHASE] };
const PURCHASE = {
  productIds: ['plus'],
  purchaseToken: 'token',
  purchaseState: PLAY_PURCHASE_STATES.purchased,
  purchaseTime: PURCHASE_TIME,
  isAcknowledged: true,
  isAutoRenewing: true,
  isSuspended: false,
};
const UNACKNOWLEDGED = { ...PURCHASE, isAcknowledged: false };
const PENDING = { ...UNACKNOWLEDGED, purchaseState: PLAY_PURCHASE_STATES.pending };

function setUpBilling({
  offers = [BASE_PLAN, TRIAL_OFFER],
  purchases = [],
  responseCode = PLAY_RESPONSE_CODES.ok,
} = {}) {
  const play = {
    getOffers: jest.fn(async () => offers),
    getPurchases: jest.fn(async () => purchases),
    launchBillingFlow: jest.fn(async () => ({
      responseCode,
      purchases: responseCode === PLAY_RESPONSE_CODES.ok ? purchases : [],
    })),
    acknowledgePurchase: jest.fn(async () => {}),
  };
  const clock = { getNow: jest.fn(() => PURCHASE_TIME) };
  const billing = createPlayStoreBilling(play, 'plus', { storage: createMemoryStorage(), clock });
  return { play, clock, billing };
}

afterEach(() => jest.restoreAllMocks());

describe('getOffer', () => {
  it('gives the recurring price and the trial’s length', async () => {
    expect(await setUpBilling().billing.getOffer()).toEqual({
      displayPrice: '$19.99',
      period: { unit: 'year', count: 1 },
      trial: { unit: 'week', count: 1 },
    });
  });

  it('promises no trial when Play lists only the base plan', async () => {
    expect((await setUpBilling({ offers: [BASE_PLAN] }).billing.getOffer()).trial).toBeNull();
  });

  it('rejects a product with no offers', async () => {
    await expect(setUpBilling({ offers: [] }).billing.getOffer()).rejects.toThrow('no base plan');
  });
});

describe('getStatus', () => {
  it.each([
    ['no purchase, as after expiry', [], FREE_STATUS],
    ['another product', [{ ...PURCHASE, productIds: ['other'] }], FREE_STATUS],
    ['a pending purchase', [PENDING], PENDING_STATUS],
    ['a suspended purchase', [{ ...PURCHASE, isSuspended: true }], ON_HOLD_STATUS],
    [
      'a purchase, as in a grace period',
      [PURCHASE],
      { plus: true, willRenew: true, trialEndsAt: null },
    ],
    [
      'a cancelled purchase',
      [{ ...PURCHASE, isAutoRenewing: false }],
      { plus: true, willRenew: false },
    ],
  ])('maps %s', async (_, purchases, expected) => {
    expect(await setUpBilling({ purchases }).billing.getStatus()).toMatchObject(expected);
  });

  it.each([
    ['an unacknowledged purchase', UNACKNOWLEDGED, [['token']]],
    ['no purchase twice', PURCHASE, []],
    ['no pending purchase', PENDING, []],
  ])('acknowledges %s', async (_, purchase, expectedCalls) => {
    const { billing, play } = setUpBilling({ purchases: [purchase] });
    await billing.getStatus();
    expect(play.acknowledgePurchase.mock.calls).toEqual(expectedCalls);
  });

  it('grants Plus when acknowledging fails, and retries on the next query', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { billing, play } = setUpBilling({ purchases: [UNACKNOWLEDGED] });
    play.acknowledgePurchase.mockRejectedValueOnce(new Error('offline'));
    expect((await billing.getStatus()).plus).toBe(true);
    await billing.getStatus();
    expect(play.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('purchase', () => {
  it('buys the trial offer and acknowledges it', async () => {
    const { billing, play } = setUpBilling({ purchases: [UNACKNOWLEDGED] });
    expect(await billing.purchase()).toMatchObject({ plus: true, trialEndsAt: TRIAL_END });
    expect(play.launchBillingFlow).toHaveBeenCalledWith('plus', 'trial');
    expect(play.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it('buys the base plan rather than a discount that Upgrade does not describe', async () => {
    const discountPhase = { ...PAID_PHASE, priceAmountMicros: 990_000 };
    const discount = { offerToken: 'discount', pricingPhases: [discountPhase, PAID_PHASE] };
    const { billing, play } = setUpBilling({
      offers: [discount, BASE_PLAN],
      purchases: [PURCHASE],
    });
    expect(await billing.purchase()).toMatchObject({ plus: true, trialEndsAt: null });
    expect(play.launchBillingFlow).toHaveBeenCalledWith('plus', 'base');
  });

  it('returns null when cancelled, and forgets the offered trial', async () => {
    const { billing } = setUpBilling({
      responseCode: PLAY_RESPONSE_CODES.userCanceled,
      purchases: [PURCHASE],
    });
    expect(await billing.purchase()).toBeNull();
    expect((await billing.getStatus()).trialEndsAt).toBeNull();
  });

  it('does not apply the trial of a failed purchase to a later paid one', async () => {
    const { billing, play } = setUpBilling({ purchases: [PURCHASE] });
    play.launchBillingFlow.mockResolvedValueOnce({
      responseCode: BILLING_UNAVAILABLE,
      purchases: [],
    });
    await expect(billing.purchase()).rejects.toThrow('responseCode 3');
    play.getOffers.mockResolvedValue([BASE_PLAN]);
    expect((await billing.purchase()).trialEndsAt).toBeNull();
  });

  it('queries the purchases when the item is already owned', async () => {
    const { billing } = setUpBilling({
      responseCode: PLAY_RESPONSE_CODES.itemAlreadyOwned,
      purchases: [PURCHASE],
    });
    expect((await billing.purchase()).plus).toBe(true);
  });

  it('rejects on any other response code', async () => {
    const { billing } = setUpBilling({ responseCode: BILLING_UNAVAILABLE });
    await expect(billing.purchase()).rejects.toThrow('responseCode 3');
  });
});

describe('the trial’s end', () => {
  it('is known once a pending purchase completes', async () => {
    const { billing, play } = setUpBilling({ purchases: [PENDING] });
    expect(await billing.purchase()).toEqual(PENDING_STATUS);
    play.getPurchases.mockResolvedValue([PURCHASE]);
    expect((await billing.getStatus()).trialEndsAt).toBe(TRIAL_END);
  });

  it('is cleared when the trial turns paid', async () => {
    const { billing, clock } = setUpBilling({ purchases: [PURCHASE] });
    await billing.purchase();
    clock.getNow.mockReturnValue(TRIAL_END);
    expect(await billing.getStatus()).toMatchObject({ plus: true, trialEndsAt: null });
  });

  it('is not applied to a later subscription', async () => {
    const { billing, play } = setUpBilling({ purchases: [PURCHASE] });
    await billing.purchase();
    play.getPurchases.mockResolvedValue([{ ...PURCHASE, purchaseTime: TRIAL_END + DAY_MS }]);
    expect((await billing.getStatus()).trialEndsAt).toBeNull();
  });
});
