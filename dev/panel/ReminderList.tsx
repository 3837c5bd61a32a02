import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '~/components/form';
import { Text } from '~/components/ui';
import { toIsoInstant } from '~/lib/time';
import type { Reminder } from '~/services/reminders';
import { useBrowserReminders } from '../services/browserReminders';
import { devClock } from '../services/devClock';

function ReminderRow({ time, title }: Reminder) {
  const isDelivered = useSyncExternalStore(devClock.subscribe, () => time <= devClock.getNow());
  return (
    <Text role='listitem' className='text-sm'>
      {isDelivered ? 'Delivered' : 'Scheduled'}: {title} ({toIsoInstant(time)})
    </Text>
  );
}

/** The browser's reminders. A phone shows real notifications instead. */
export function ReminderList() {
  const { reminders, permissionRequestCount } = useBrowserReminders();
  if (reminders.length === 0 && permissionRequestCount === 0) return null;
  return (
    <FieldFrame label='reminders' hint={`Permission requests: ${permissionRequestCount}`}>
      <View role='list' aria-label='reminders'>
        {reminders.map(reminder => (
          <ReminderRow key={`${reminder.id} ${reminder.time}`} {...reminder} />
        ))}
      </View>
    </FieldFrame>
  );
}
