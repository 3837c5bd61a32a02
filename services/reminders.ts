import * as Notifications from 'expo-notifications';

export interface Reminder {
  id: string;
  /** Epoch milliseconds, in the future. */
  time: number;
  title: string;
  body: string;
}

export interface ReminderService {
  requestPermission: () => Promise<void>;
  /** Replaces any scheduled reminder with the same `id`. Without permission, nothing is shown. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
}

const CHANNEL_ID = 'trial-reminders';

/** Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Trial reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotificationReminders(): ReminderService {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async requestPermission() {
      // Android 13 shows the permission prompt only once a channel exists.
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },

    async scheduleReminder({ id, time, title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelReminder: id => Notifications.cancelScheduledNotificationAsync(id),
  };
}
