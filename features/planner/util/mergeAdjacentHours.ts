import type { Interval } from '~/lib/time';

/** Joins hours, which must be in order of time, into unbroken intervals. */
export function mergeAdjacentHours(hours: readonly Interval[]): Interval[] {
  const intervals: Interval[] = [];
  for (const { start, end } of hours) {
    const previous = intervals.at(-1);
    if (previous?.end === start) previous.end = end;
    else intervals.push({ start, end });
  }
  return intervals;
}
