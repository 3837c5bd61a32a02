import type { Services } from '~/services';
import { TRIAL_REMINDERS } from '../model/trialReminders';
import { useBillingStatusStore } from '../store/billingStatusStore';

/** Once a launch, since on Android a request pauses the app, and each return refreshes the tier. */
async function requestPermissionOnce(reminders: Services['reminders']): Promise<void> {
  if (useBillingStatusStore.getState().hasRequestedNotifications) return;
  useBillingStatusStore.setState({ hasRequestedNotifications: true });
  await reminders.requestPermission().catch(console.warn);
}

/** Leaves exactly the reminders that are still to come before `firstChargeTime`; none for `null`. */
export async function syncTrialReminders(
  { clock, reminders }: Pick<Services, 'clock' | 'reminders'>,
  firstChargeTime: number | null,
): Promise<void> {
  for (const { leadTimeMs, ...content } of TRIAL_REMINDERS) {
    const time = firstChargeTime === null ? null : firstChargeTime - leadTimeMs;
    if (time !== null && time > clock.getNow()) {
      await requestPermissionOnce(reminders);
      await reminders.scheduleReminder({ ...content, time });
    } else {
      await reminders.cancelReminder(content.id);
    }
  }
}
