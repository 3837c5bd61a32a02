export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface PlusOffer {
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
  period: BillingPeriod;
  /** `null` unless this account is eligible for a free trial. */
  trial: BillingPeriod | null;
}

export interface BillingStatus {
  plus: boolean;
  /** Epoch milliseconds, like `periodEndsAt`. `null` outside a trial. */
  trialEndsAt: number | null;
  /** `null` where the store does not report it, as on Google Play. */
  periodEndsAt: number | null;
  /** `null` with no subscription, or when the store is offline and cannot tell. */
  willRenew: boolean | null;
  /** `failed` is a grace period while `plus` is true, and an account hold after that. */
  paymentIssue: 'pending' | 'failed' | null;
}

export const FREE_STATUS: BillingStatus = {
  plus: false,
  trialEndsAt: null,
  periodEndsAt: null,
  willRenew: null,
  paymentIssue: null,
};

export const PENDING_STATUS: BillingStatus = { ...FREE_STATUS, paymentIssue: 'pending' };
export const ON_HOLD_STATUS: BillingStatus = { ...FREE_STATUS, paymentIssue: 'failed' };

/** Each function rejects if the store is unreachable or refuses. */
export interface Billing {
  /** As it reads within a sentence: "the App Store". */
  storeName: string;
  getOffer: () => Promise<PlusOffer>;
  getStatus: () => Promise<BillingStatus>;
  /** Opens the store's payment sheet; `null` if it is cancelled. */
  purchase: () => Promise<BillingStatus | null>;
  /** May ask for the store's sign-in, so it must follow a tap; `null` if that is cancelled. */
  restore: () => Promise<BillingStatus | null>;
  openSubscriptionSettings: () => Promise<void>;
  /** Calls `onChange` when the store reports a transaction. Returns the unsubscribe function. */
  subscribe: (onChange: () => void) => () => void;
}
