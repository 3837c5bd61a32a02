import { Linking } from 'react-native';
import type { KeyValueStorage } from '~/lib/persistence';
import {
  PLAY_PURCHASE_STATES,
  PLAY_RESPONSE_CODES,
  type PlayBillingModule,
  type PlayPurchase,
} from '~/modules/billing';
import { FREE_STATUS, ON_HOLD_STATUS, PENDING_STATUS, type Billing, type BillingStatus } from '.';
import type { Clock } from '../clock';
import { selectPlayOffer } from './playOffers';
import { removeOfferedTrial, resolveTrialEnd, saveOfferedTrial } from './playTrialRecord';

function grantsPlus({ purchaseState, isSuspended }: PlayPurchase): boolean {
  return purchaseState === PLAY_PURCHASE_STATES.purchased && !isSuspended;
}

function isPending({ purchaseState }: PlayPurchase): boolean {
  return purchaseState === PLAY_PURCHASE_STATES.pending;
}

export function createPlayStoreBilling(
  play: PlayBillingModule,
  productId: string,
  { storage, clock }: { storage: KeyValueStorage; clock: Clock },
): Billing {
  async function processPurchases(allPurchases: PlayPurchase[]): Promise<BillingStatus> {
    const purchases = allPurchases.filter(({ productIds }) => productIds.includes(productId));
    const purchase = purchases.find(grantsPlus);
    if (!purchase) {
      if (purchases.some(isPending)) return PENDING_STATUS;
      return purchases.some(({ isSuspended }) => isSuspended) ? ON_HOLD_STATUS : FREE_STATUS;
    }
    if (!purchase.isAcknowledged) {
      // Play refunds after three days without this. A failure is retried by the next status query.
      await play.acknowledgePurchase(purchase.purchaseToken).catch(console.warn);
    }
    const trialEnd = await resolveTrialEnd(storage, purchase.purchaseTime);
    return {
      plus: true,
      trialEndsAt: trialEnd !== null && trialEnd > clock.getNow() ? trialEnd : null,
      periodEndsAt: null,
      willRenew: purchase.isAutoRenewing,
      paymentIssue: null,
    };
  }

  async function getStatus(): Promise<BillingStatus> {
    return processPurchases(await play.getPurchases());
  }

  return {
    storeName: 'Google Play',
    getStatus,
    restore: getStatus,
    getOffer: async () => selectPlayOffer(await play.getOffers(productId)).offer,

    async purchase() {
      const { offer, offerToken } = selectPlayOffer(await play.getOffers(productId));
      if (offer.trial) await saveOfferedTrial(storage, offer.trial);
      else await removeOfferedTrial(storage);
      const { responseCode, purchases } = await play.launchBillingFlow(productId, offerToken);
      if (responseCode === PLAY_RESPONSE_CODES.ok) return processPurchases(purchases);
      if (responseCode === PLAY_RESPONSE_CODES.itemAlreadyOwned) return getStatus();
      if (responseCode !== PLAY_RESPONSE_CODES.userCanceled) {
        throw new Error(`launchBillingFlow failed with responseCode ${responseCode}`);
      }
      await removeOfferedTrial(storage);
      return null;
    },

    async openSubscriptionSettings() {
      const query = new URLSearchParams({ sku: productId, package: play.packageName }).toString();
      await Linking.openURL(`https://play.google.com/store/account/subscriptions?${query}`);
    },

    subscribe(onChange) {
      const subscription = play.addListener('onPurchasesUpdate', onChange);
      return () => subscription.remove();
    },
  };
}
