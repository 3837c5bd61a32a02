import { Platform } from 'react-native';
import type { KeyValueStorage } from '~/lib/persistence';
import { loadPlayBilling, loadStoreKit } from '~/modules/billing';
import type { Billing } from '.';
import type { Clock } from '../clock';
import { createAppStoreBilling } from './appStoreBilling';
import { createPlayStoreBilling } from './playStoreBilling';

/** The subscription's product ID in App Store Connect and in the Play Console. */
const PLUS_PRODUCT_ID = 'youngflood_plus';

/** Throws in a build that lacks modules/billing, such as Expo Go. */
export function createStoreBilling(services: { storage: KeyValueStorage; clock: Clock }): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(loadStoreKit(), PLUS_PRODUCT_ID)
    : createPlayStoreBilling(loadPlayBilling(), PLUS_PRODUCT_ID, services);
}
