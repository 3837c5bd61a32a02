import type { Formatter } from '~/lib/format';
import type { TimeZone } from '~/lib/timeZone';

/** "HW 19:34" or "Slack 20:58". */
export function describeTurn(
  { type, time }: { type: string; time: number },
  zone: TimeZone,
  formatter: Formatter,
): string {
  return `${type} ${formatter.formatTime(time, zone)}`;
}
