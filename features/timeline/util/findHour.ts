import type { MarkDay, MarkHour } from '~/features/conditions';
import { clamp } from '~/lib/math';
import { containsTime, type Interval } from '~/lib/time';

export function getDaysInterval(days: readonly MarkDay[]): Interval {
  const firstDay = days[0];
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) throw new RangeError('days must not be empty');
  return { start: firstDay.start, end: lastDay.end };
}

export function findHour(
  days: readonly MarkDay[],
  time: number,
): { day: MarkDay; hour: MarkHour } | null {
  const day = days.find(candidate => containsTime(candidate, time));
  const hour = day?.hours.find(candidate => containsTime(candidate, time));
  return day && hour ? { day, hour } : null;
}

/** As `findHour`, but a time outside the days gives their first or last hour. */
export function findNearestHour(
  days: readonly MarkDay[],
  time: number,
): { day: MarkDay; hour: MarkHour } {
  const { start, end } = getDaysInterval(days);
  const match = findHour(days, clamp(time, start, end - 1));
  if (!match) throw new RangeError(`days has a gap at time ${time}`);
  return match;
}
