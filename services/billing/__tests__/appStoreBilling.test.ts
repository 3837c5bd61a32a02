import { FREE_STATUS, ON_HOLD_STATUS, PENDING_STATUS } from '..';
import { createAppStoreBilling } from '../appStoreBilling';

const EXPIRATION_TIME = Date.parse('2027-01-15T10:30:00Z');
const MONTH = { unit: 'month', count: 1 };
const WEEK = { unit: 'week', count: 1 };
const PRODUCT = {
  displayPrice: '3,49 €',
  period: MONTH,
  introductoryOffer: { isFreeTrial: true, period: WEEK },
  isEligibleForIntroOffer: true,
};
const PAID = {
  id: '42',
  productId: 'plus',
  isVerified: true,
  isIntroductoryOffer: false,
  expirationTime: EXPIRATION_TIME,
};
const TRIAL = { ...PAID, isIntroductoryOffer: true };
const RENEWING = { state: 'subscribed', willAutoRenew: true };

/** Each of `answers` is what that native function resolves with, or the error it rejects with. */
function setUpBilling(answers) {
  const allAnswers = {
    getCurrentEntitlements: [],
    getUnfinishedTransactions: [],
    getRenewals: [],
    finishTransaction: undefined,
    syncAccount: 'success',
    ...answers,
  };
  const storeKit = Object.fromEntries(
    Object.entries(allAnswers).map(([name, answer]) => [
      name,
      jest.fn(() => (answer instanceof Error ? Promise.reject(answer) : Promise.resolve(answer))),
    ]),
  );
  return { storeKit, billing: createAppStoreBilling(storeKit, 'plus') };
}

describe('getOffer', () => {
  it('gives the store’s price, and the trial to an eligible account', async () => {
    const { billing } = setUpBilling({ getProduct: PRODUCT });
    expect(await billing.getOffer()).toEqual({
      displayPrice: '3,49 €',
      period: MONTH,
      trial: WEEK,
    });
  });

  it.each([
    ['the account is ineligible', { isEligibleForIntroOffer: false }],
    ['the product has no introductory offer', { introductoryOffer: null }],
    ['the offer is not free', { introductoryOffer: { isFreeTrial: false, period: WEEK } }],
  ])('promises no trial when %s', async (_, changes) => {
    const { billing } = setUpBilling({ getProduct: { ...PRODUCT, ...changes } });
    expect((await billing.getOffer()).trial).toBeNull();
  });
});

describe('getStatus', () => {
  it.each([
    ['no purchase', [], [], FREE_STATUS],
    ['an expired subscription', [], [{ state: 'expired' }], FREE_STATUS],
    ['a refund', [], [{ state: 'revoked' }], FREE_STATUS],
    ['billing retry', [], [{ state: 'inBillingRetryPeriod' }], ON_HOLD_STATUS],
    ['an unverified entitlement', [{ ...PAID, isVerified: false }], [RENEWING], FREE_STATUS],
    ['another product', [{ ...PAID, productId: 'other' }], [], FREE_STATUS],
    ['a trial', [TRIAL], [RENEWING], { plus: true, trialEndsAt: EXPIRATION_TIME, willRenew: true }],
    [
      'a paid period',
      [PAID],
      [RENEWING],
      { plus: true, trialEndsAt: null, periodEndsAt: EXPIRATION_TIME },
    ],
    [
      'a cancelled trial',
      [TRIAL],
      [{ ...RENEWING, willAutoRenew: false }],
      { plus: true, willRenew: false },
    ],
    [
      'a grace period',
      [TRIAL],
      [{ ...RENEWING, state: 'inGracePeriod' }],
      { plus: true, trialEndsAt: null, paymentIssue: 'failed' },
    ],
  ])('maps %s', async (_, getCurrentEntitlements, getRenewals, expected) => {
    const { billing } = setUpBilling({ getCurrentEntitlements, getRenewals });
    expect(await billing.getStatus()).toMatchObject(expected);
  });

  it('grants Plus offline from the entitlement, with renewal unknown', async () => {
    const { billing } = setUpBilling({
      getCurrentEntitlements: [PAID],
      getRenewals: new Error('offline'),
    });
    expect(await billing.getStatus()).toMatchObject({ plus: true, willRenew: null });
  });

  it('rejects offline without an entitlement, since a renewal may not have arrived', async () => {
    const { billing } = setUpBilling({ getRenewals: new Error('offline') });
    await expect(billing.getStatus()).rejects.toThrow('offline');
  });

  it('finishes only the verified unfinished transactions', async () => {
    const { billing, storeKit } = setUpBilling({
      getUnfinishedTransactions: [PAID, { ...PAID, id: '43', isVerified: false }],
    });
    await billing.getStatus();
    expect(storeKit.finishTransaction.mock.calls).toEqual([['42']]);
  });

  it('never syncs the account, which would ask for a sign-in', async () => {
    const { billing, storeKit } = setUpBilling({});
    await billing.getStatus();
    expect(storeKit.syncAccount).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it('grants and finishes a verified transaction', async () => {
    const { billing, storeKit } = setUpBilling({
      purchase: { outcome: 'success', transaction: TRIAL },
    });
    expect(await billing.purchase()).toMatchObject({ plus: true, trialEndsAt: EXPIRATION_TIME });
    expect(storeKit.finishTransaction).toHaveBeenCalledWith('42');
  });

  it('rejects an unverified transaction', async () => {
    const transaction = { ...PAID, isVerified: false };
    const { billing } = setUpBilling({ purchase: { outcome: 'success', transaction } });
    await expect(billing.purchase()).rejects.toThrow('Transaction 42 is unverified');
  });

  it.each([
    ['pending', PENDING_STATUS],
    ['userCancelled', null],
  ])('grants nothing when the outcome is %s', async (outcome, expected) => {
    const { billing } = setUpBilling({ purchase: { outcome } });
    expect(await billing.purchase()).toEqual(expected);
  });
});

describe('restore', () => {
  it('reads the status after syncing the account', async () => {
    const { billing, storeKit } = setUpBilling({});
    storeKit.syncAccount.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([PAID]);
      return 'success';
    });
    expect((await billing.restore()).plus).toBe(true);
  });

  it('returns null when the sign-in is cancelled', async () => {
    const { billing } = setUpBilling({ syncAccount: 'userCancelled' });
    expect(await billing.restore()).toBeNull();
  });
});
