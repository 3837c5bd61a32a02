import type { StoreKitModule, StoreKitRenewal, StoreKitTransaction } from '~/modules/billing';
import { FREE_STATUS, ON_HOLD_STATUS, PENDING_STATUS, type Billing, type BillingStatus } from '.';

function toStatus(
  entitlement: StoreKitTransaction | undefined,
  renewals: StoreKitRenewal[],
): BillingStatus {
  if (!entitlement) {
    const isOnHold = renewals.some(({ state }) => state === 'inBillingRetryPeriod');
    return isOnHold ? ON_HOLD_STATUS : FREE_STATUS;
  }
  const renewal = renewals.find(({ state }) => state === 'subscribed' || state === 'inGracePeriod');
  const isInGracePeriod = renewal?.state === 'inGracePeriod';
  // The product's only introductory offer is the free trial.
  const isTrial = entitlement.isIntroductoryOffer && !isInGracePeriod;
  return {
    plus: true,
    trialEndsAt: isTrial ? entitlement.expirationTime : null,
    periodEndsAt: entitlement.expirationTime,
    willRenew: renewal?.willAutoRenew ?? null,
    paymentIssue: isInGracePeriod ? 'failed' : null,
  };
}

export function createAppStoreBilling(storeKit: StoreKitModule, productId: string): Billing {
  function grantsPlus(transaction: StoreKitTransaction): boolean {
    return transaction.isVerified && transaction.productId === productId;
  }

  async function finishTransactions(): Promise<void> {
    const transactions = await storeKit.getUnfinishedTransactions();
    for (const { id } of transactions.filter(grantsPlus)) await storeKit.finishTransaction(id);
  }

  async function getStatus(): Promise<BillingStatus> {
    const entitlement = (await storeKit.getCurrentEntitlements()).find(grantsPlus);
    await finishTransactions();
    const renewals = storeKit.getRenewals(productId);
    // Offline, an entitlement is proof of Plus, but its absence may be a renewal not yet received.
    return toStatus(entitlement, await (entitlement ? renewals.catch(() => []) : renewals));
  }

  return {
    storeName: 'the App Store',
    getStatus,

    async getOffer() {
      const product = await storeKit.getProduct(productId);
      const { displayPrice, period, introductoryOffer, isEligibleForIntroOffer } = product;
      const hasTrial = isEligibleForIntroOffer && introductoryOffer?.isFreeTrial;
      return { displayPrice, period, trial: hasTrial ? introductoryOffer.period : null };
    },

    async purchase() {
      const result = await storeKit.purchase(productId);
      if (result.outcome === 'userCancelled') return null;
      if (result.outcome === 'pending') return PENDING_STATUS;
      const { transaction } = result;
      if (!grantsPlus(transaction)) throw new Error(`Transaction ${transaction.id} is unverified`);
      await storeKit.finishTransaction(transaction.id);
      return toStatus(transaction, [{ state: 'subscribed', willAutoRenew: true }]);
    },

    async restore() {
      const outcome = await storeKit.syncAccount();
      return outcome === 'userCancelled' ? null : getStatus();
    },

    openSubscriptionSettings: () => storeKit.showManageSubscriptions(),

    subscribe(onChange) {
      const subscription = storeKit.addListener('onTransactionUpdate', onChange);
      return () => subscription.remove();
    },
  };
}
