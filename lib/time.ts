export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;

/** A calendar date as the number of days since 1970-01-01. It has no time zone. */
export type EpochDay = number;

/** A half-open interval `[start, end)` in epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

/** A run of consecutive calendar dates. */
export interface DayRange {
  firstDay: EpochDay;
  dayCount: number;
}

/** The UTC date that holds `time`. */
export function toEpochDay(time: number): EpochDay {
  return Math.floor(time / DAY_MS);
}

export function parseIsoDate(isoDate: string): EpochDay {
  return Date.parse(isoDate) / DAY_MS;
}

export function toIsoDate(day: EpochDay): string {
  return toIsoInstant(day * DAY_MS).slice(0, 'YYYY-MM-DD'.length);
}

export function toIsoInstant(time: number): string {
  return new Date(time).toISOString();
}

export function listDays({ firstDay, dayCount }: DayRange): EpochDay[] {
  return Array.from({ length: dayCount }, (_, index) => firstDay + index);
}

export function containsTime(interval: Interval, time: number): boolean {
  return time >= interval.start && time < interval.end;
}

export function overlapsInterval(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Joins the intervals that touch or overlap. They must be in ascending order of `start`. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  for (const { start, end } of intervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && previous.end >= start) previous.end = Math.max(previous.end, end);
    else mergedIntervals.push({ start, end });
  }
  return mergedIntervals;
}
