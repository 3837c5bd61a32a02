import type { Billing } from '~/services/billing';
import { useDevSettings } from '../panel/devSettings';
import { useIsPanelOpen } from '../panel/panelStore';
import { readDevSubscription, TRIAL_DAYS } from './devSubscription';

/** Like the real stores, the stand-in knows the status offline, but nothing else. */
function connectToStore({ needsNetwork }: { needsNetwork: boolean }): Promise<void> {
  const { network, storeAnswer } = useDevSettings.getState();
  return storeAnswer === 'unreachable' || (needsNetwork && network === 'offline')
    ? Promise.reject(new Error('The dev store is unreachable'))
    : Promise.resolve();
}

/** Each answer but `unreachable` applies to one purchase or restore. */
async function consumeStoreAnswer() {
  await connectToStore({ needsNetwork: true });
  const { storeAnswer } = useDevSettings.getState();
  useDevSettings.setState({ storeAnswer: 'success' });
  if (storeAnswer === 'refused') throw new Error('The dev store refused the request');
  return storeAnswer;
}

function isEligibleForTrial(): boolean {
  return ['free', 'pending'].includes(useDevSettings.getState().tier);
}

/** A store whose account is the dev panel's `tier` and `renewal`. */
export const devBilling: Billing = {
  storeName: 'the store',

  async getOffer() {
    await connectToStore({ needsNetwork: true });
    return {
      displayPrice: '£2.99',
      period: { unit: 'month', count: 1 },
      trial: isEligibleForTrial() ? { unit: 'day', count: TRIAL_DAYS } : null,
    };
  },

  async getStatus() {
    await connectToStore({ needsNetwork: false });
    return readDevSubscription();
  },

  async purchase() {
    const answer = await consumeStoreAnswer();
    if (answer === 'cancelled') return null;
    const purchasedTier = isEligibleForTrial() ? 'trial' : 'plus';
    useDevSettings.setState({
      tier: answer === 'pending' ? 'pending' : purchasedTier,
      renewal: 'on',
    });
    return readDevSubscription();
  },

  async restore() {
    if ((await consumeStoreAnswer()) === 'cancelled') return null;
    if (useDevSettings.getState().tier === 'restorable') {
      useDevSettings.setState({ tier: 'plus', renewal: 'on' });
    }
    return readDevSubscription();
  },

  openSubscriptionSettings() {
    useIsPanelOpen.setState(true);
    return Promise.resolve();
  },

  subscribe: onChange => useDevSettings.subscribe(onChange),
};
