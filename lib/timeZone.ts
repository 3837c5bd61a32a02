import type { Zone } from '~/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS, toEpochDay, type EpochDay, type Interval } from './time';

/** A zone's UTC offsets as numbers, so conversions need neither `Intl` nor the phone's zone data. */
export interface TimeZone {
  name: string;
  /** The offset before the first transition. */
  initialOffsetMs: number;
  /** In ascending order of `time`. */
  transitions: { time: number; offsetMs: number }[];
}

export function createTimeZone({ name, offsets }: Pick<Zone, 'name' | 'offsets'>): TimeZone {
  const [first, ...rest] = offsets
    .map(offset => ({ time: Date.parse(offset.from), offsetMs: offset.minutes * MINUTE_MS }))
    .sort((a, b) => a.time - b.time)
    .filter((offset, index, sorted) => offset.offsetMs !== sorted[index - 1]?.offsetMs);
  if (!first) throw new RangeError(`offsets of zone "${name}" must not be empty`);
  return { name, initialOffsetMs: first.offsetMs, transitions: rest };
}

export function getOffsetMs(zone: TimeZone, time: number): number {
  let offsetMs = zone.initialOffsetMs;
  for (const transition of zone.transitions) {
    if (transition.time > time) break;
    offsetMs = transition.offsetMs;
  }
  return offsetMs;
}

export function getPhoneOffsetMs(time: number): number {
  return -new Date(time).getTimezoneOffset() * MINUTE_MS;
}

/** Shifts `time` so that its UTC fields read as the zone's wall clock. */
function toWallTime(zone: TimeZone, time: number): number {
  return time + getOffsetMs(zone, time);
}

/**
 * The first instant at which the wall clock reads `wallTime` or later: a repeated time gives its
 * first occurrence, and a skipped time gives the transition.
 */
export function fromWallTime(zone: TimeZone, wallTime: number): number {
  let time = wallTime - zone.initialOffsetMs;
  for (const transition of zone.transitions) {
    if (time < transition.time) break;
    time = Math.max(transition.time, wallTime - transition.offsetMs);
  }
  return time;
}

export function getLocalDay(zone: TimeZone, time: number): EpochDay {
  return toEpochDay(toWallTime(zone, time));
}

export function getMinuteOfDay(zone: TimeZone, time: number): number {
  return Math.floor((toWallTime(zone, time) % DAY_MS) / MINUTE_MS);
}

export function getDayStart(zone: TimeZone, day: EpochDay): number {
  return fromWallTime(zone, day * DAY_MS);
}

export function getDayInterval(zone: TimeZone, day: EpochDay): Interval {
  return { start: getDayStart(zone, day), end: getDayStart(zone, day + 1) };
}

export function getLocalNoon(zone: TimeZone, day: EpochDay): number {
  return fromWallTime(zone, day * DAY_MS + 12 * HOUR_MS);
}

export interface ClockHour extends Interval {
  /** The wall clock at `start`, in minutes since midnight. */
  minuteOfDay: number;
}

/** The day's local clock hours: 23 or 25 of them when the clocks change. */
export function listClockHours(zone: TimeZone, day: EpochDay): ClockHour[] {
  const dayInterval = getDayInterval(zone, day);
  const hours: ClockHour[] = [];
  let start = dayInterval.start;
  while (start < dayInterval.end) {
    const minuteOfDay = (toWallTime(zone, start) - day * DAY_MS) / MINUTE_MS;
    // Ending at the next top of the hour keeps alignment after Lord Howe's 30-minute change.
    const end = start + (60 - (minuteOfDay % 60)) * MINUTE_MS;
    hours.push({ start, end, minuteOfDay });
    start = end;
  }
  return hours;
}
