import { formatTimeZone } from '~/lib/format';
import { MINUTE_MS } from '~/lib/time';
import { getOffsetMs, type TimeZone } from '~/lib/timeZone';

/** "Times in Sydney, UTC+11"; `null` if the mark's clock reads the same as the phone's. */
export function describeMarkClock(zone: TimeZone, now: number): string | null {
  const phoneOffsetMs = -new Date(now).getTimezoneOffset() * MINUTE_MS;
  return getOffsetMs(zone, now) === phoneOffsetMs ? null : `Times in ${formatTimeZone(zone, now)}`;
}
