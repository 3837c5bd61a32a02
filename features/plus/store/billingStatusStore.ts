import { create } from 'zustand';
import type { BillingStatus } from '~/services/billing';

interface BillingStatusState {
  /** The store's last answer since launch. The tier itself is saved in Settings. */
  status: BillingStatus | null;
  hasRefreshFailed: boolean;
  hasRequestedNotifications: boolean;
}

export const useBillingStatusStore = create<BillingStatusState>(() => ({
  status: null,
  hasRefreshFailed: false,
  hasRequestedNotifications: false,
}));
