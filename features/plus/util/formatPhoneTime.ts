import { formatDay, type Formatter } from '~/lib/format';
import { toEpochDay } from '~/lib/time';
import { getPhoneOffsetMs } from '~/lib/timeZone';

/** A subscription belongs to no mark, so its dates are in the phone's time zone. */
export function formatPhoneDate(time: number, style: 'long' | 'full'): string {
  const localTime = time + getPhoneOffsetMs(time);
  return formatDay(toEpochDay(localTime), style);
}

/** "Friday 15 January at 10:30". */
export function formatPhoneTime(time: number, formatter: Formatter): string {
  const date = new Date(time);
  const clockTime = formatter.formatClock(date.getHours() * 60 + date.getMinutes());
  return `${formatPhoneDate(time, 'long')} at ${clockTime}`;
}
