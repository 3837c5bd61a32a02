import { create } from 'zustand';
import type { Reminder, ReminderService } from '~/services/reminders';
import { devClock } from './devClock';

interface BrowserReminderState {
  permissionRequestCount: number;
  reminders: Reminder[];
}

/** A browser cannot schedule a notification, so the dev panel lists these instead. */
export const useBrowserReminders = create<BrowserReminderState>(() => ({
  permissionRequestCount: 0,
  reminders: [],
}));

/** As on a phone, a reminder that was already delivered stays. */
function omitScheduledReminder(id: string): Reminder[] {
  const { reminders } = useBrowserReminders.getState();
  return reminders.filter(reminder => reminder.id !== id || reminder.time <= devClock.getNow());
}

export const browserReminders: ReminderService = {
  requestPermission() {
    useBrowserReminders.setState(state => ({
      permissionRequestCount: state.permissionRequestCount + 1,
    }));
    return Promise.resolve();
  },

  scheduleReminder(reminder) {
    useBrowserReminders.setState({ reminders: [...omitScheduledReminder(reminder.id), reminder] });
    return Promise.resolve();
  },

  cancelReminder(id) {
    useBrowserReminders.setState({ reminders: omitScheduledReminder(id) });
    return Promise.resolve();
  },
};
