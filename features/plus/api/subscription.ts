import { editSettings, getSettings } from '~/features/settings';
import { createTaskQueue } from '~/lib/taskQueue';
import { toIsoInstant } from '~/lib/time';
import type { Services } from '~/services';
import type { BillingStatus } from '~/services/billing';
import { useBillingStatusStore } from '../store/billingStatusStore';
import { syncTrialReminders } from './syncTrialReminders';

type BillingServices = Pick<Services, 'billing' | 'clock' | 'reminders'>;

/** Keeps a slow refresh from overwriting the result of a later purchase. */
const enqueueTask = createTaskQueue();

async function applyStatus(services: BillingServices, status: BillingStatus): Promise<void> {
  const { plus, trialEndsAt } = status;
  const willRenew = status.willRenew ?? getSettings().willRenew;
  try {
    await editSettings({
      plus,
      trialEndsAt: trialEndsAt === null ? null : toIsoInstant(trialEndsAt),
      willRenew,
    });
    useBillingStatusStore.setState({ status, hasRefreshFailed: false });
  } finally {
    // The store charges for a trial even if the tier could not be saved.
    // A notification error must not fail a purchase. TrialNotice gives the same warning in the app.
    await syncTrialReminders(services, willRenew ? trialEndsAt : null).catch(console.warn);
  }
}

/** Never rejects: on a failure the tier is unchanged and `hasRefreshFailed` is set. */
export async function refreshSubscription(services: BillingServices): Promise<void> {
  try {
    await enqueueTask(async () => applyStatus(services, await services.billing.getStatus()));
  } catch {
    useBillingStatusStore.setState({ hasRefreshFailed: true });
  }
}

/** `null` if the angler cancels. */
export async function purchasePlus(services: BillingServices): Promise<BillingStatus | null> {
  const status = await services.billing.purchase();
  if (status) await enqueueTask(() => applyStatus(services, status));
  return status;
}

/** `null` if the angler cancels the store's sign-in. */
export async function restorePlus(services: BillingServices): Promise<BillingStatus | null> {
  const status = await services.billing.restore();
  if (status) await enqueueTask(() => applyStatus(services, status));
  return status;
}
