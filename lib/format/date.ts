import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';
import { DAY_MS, MINUTE_MS, toEpochDay, type EpochDay, type Interval } from '../time';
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

export function getMonthStart(day: EpochDay): EpochDay {
  return fromCalendarDate(startOfMonth(toCalendarDate(day)));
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

/** "UTC+11", "UTC−3:30". */
function formatUtcOffset(offsetMs: number): string {
  const minutes = Math.abs(offsetMs) / MINUTE_MS;
  if (minutes === 0) return 'UTC';
  return `UTC${offsetMs < 0 ? '−' : '+'}${formatMinuteOfDay(minutes, minutes % 60 ? 'H:mm' : 'H')}`;
}

/** The clocks change at most once a day, so these instants have every offset of `days`. */
function listFirstAndLastInstants(days: readonly Interval[]): number[] {
  return days.flatMap(({ start, end }) => [start, end - 1]);
}

/** "Times in Sydney, UTC+11", or "Times in London, UTC then UTC+1" across a clock change. */
export function describeTimeZone(zone: TimeZone, days: readonly Interval[]): string {
  const city = zone.name.slice(zone.name.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const offsets = listFirstAndLastInstants(days)
    .map(time => getOffsetMs(zone, time))
    .filter((offsetMs, index, allOffsets) => offsetMs !== allOffsets[index - 1]);
  return `Times in ${city}, ${offsets.map(formatUtcOffset).join(' then ')}`;
}

/** As `describeTimeZone`; `null` if the zone's clock agrees with the phone's throughout `days`. */
export function describeForeignTimeZone(zone: TimeZone, days: readonly Interval[]): string | null {
  const isForeign = listFirstAndLastInstants(days).some(
    time => getOffsetMs(zone, time) !== getPhoneOffsetMs(time),
  );
  return isForeign ? describeTimeZone(zone, days) : null;
}
