import type { Services } from '~/services';
import { TRIAL_REMINDERS } from '../model/trialReminders';

/** Leaves exactly the reminders that are still to come before `firstChargeTime`; none for `null`. */
export async function syncTrialReminders(
  { clock, reminders }: Pick<Services, 'clock' | 'reminders'>,
  firstChargeTime: number | null,
): Promise<void> {
  for (const { leadTimeMs, ...content } of TRIAL_REMINDERS) {
    const time = firstChargeTime === null ? null : firstChargeTime - leadTimeMs;
    if (time !== null && time > clock.getNow()) {
      await reminders.scheduleReminder({ ...content, time });
    } else {
      await reminders.cancelReminder(content.id);
    }
  }
}
