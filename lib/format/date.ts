import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS, MINUTE_MS, toEpochDay, type EpochDay } from '../time';
import { getOffsetMs, getPhoneOffsetMs, type TimeZone } from '../timeZone';

const DATE_PATTERNS = {
  /** Sat */
  weekday: 'EEE',
  /** 9 */
  dayOfMonth: 'd',
  /** Sat 9 Jan */
  short: 'EEE d MMM',
  /** Saturday 9 January */
  long: 'EEEE d MMMM',
  /** Saturday 9 January 2027 */
  full: 'EEEE d MMMM yyyy',
  /** January 2027 */
  month: 'MMMM yyyy',
};

/** A `Date` on which date-fns does calendar maths in UTC, whatever the phone's zone. */
export function toCalendarDate(day: EpochDay): Date {
  return new UTCDateMini(day * DAY_MS);
}

export function fromCalendarDate(date: Date): EpochDay {
  return toEpochDay(date.getTime());
}

export function formatDay(day: EpochDay, style: keyof typeof DATE_PATTERNS): string {
  return format(toCalendarDate(day), DATE_PATTERNS[style]);
}

/** `pattern` takes date-fns `lightFormat` tokens. */
export function formatMinuteOfDay(minuteOfDay: number, pattern: string): string {
  return lightFormat(new UTCDateMini(minuteOfDay * MINUTE_MS), pattern);
}

/** "just now", "12 minutes ago", "4 days ago". */
export function formatAge(time: number, now: number): string {
  if (now - time < MINUTE_MS) return 'just now';
  return `${formatDistanceStrict(now, time, { roundingMethod: 'floor' })} ago`;
}

/** "Sydney, UTC+11", "St Johns, UTC−3:30". */
export function formatTimeZone(zone: TimeZone, time: number): string {
  const city = zone.name.slice(zone.name.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const offsetMinutes = getOffsetMs(zone, time) / MINUTE_MS;
  if (offsetMinutes === 0) return `${city}, UTC`;
  const offset = formatMinuteOfDay(Math.abs(offsetMinutes), offsetMinutes % 60 ? 'H:mm' : 'H');
  return `${city}, UTC${offsetMinutes < 0 ? '−' : '+'}${offset}`;
}

/** "Times in Sydney, UTC+11"; `null` if the zone's clock agrees with the phone's at `time`. */
export function describeForeignTimeZone(zone: TimeZone, time: number): string | null {
  return getOffsetMs(zone, time) === getPhoneOffsetMs(time)
    ? null
    : `Times in ${formatTimeZone(zone, time)}`;
}
