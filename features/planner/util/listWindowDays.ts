import type { MarkDay } from '~/features/conditions';
import type { SiteConditions } from '~/features/forecast';
import {
  containsTime,
  DAY_MS,
  mergeIntervals,
  MINUTE_MS,
  type EpochDay,
  type Interval,
} from '~/lib/time';
import { fromWallTime, type TimeZone } from '~/lib/timeZone';
import type { WindowDraft } from '../model/fishingWindow';
import type { WindowDay } from '../model/plannerDay';
import type { DaySpan } from '../model/trip';
import { containsDay, getWeekday } from './calendar';

export function selectWindowsOnDay<Draft extends WindowDraft>(
  windows: readonly Draft[],
  day: EpochDay,
): Draft[] {
  const weekday = getWeekday(day);
  return windows.filter(({ weekdays }) => weekdays.includes(weekday));
}

function getWindowInterval({ start, end }: WindowDraft, day: EpochDay, zone: TimeZone): Interval {
  const endDay = end <= start ? day + 1 : day;
  return {
    start: fromWallTime(zone, day * DAY_MS + start * MINUTE_MS),
    end: fromWallTime(zone, endDay * DAY_MS + end * MINUTE_MS),
  };
}

/** At least half of the hour is in the window, or the hour holds the window's middle. */
function isInWindow(hour: Interval, { start, end }: Interval): boolean {
  const overlapMs = Math.min(hour.end, end) - Math.max(hour.start, start);
  return overlapMs >= (hour.end - hour.start) / 2 || containsTime(hour, (start + end) / 2);
}

export interface WindowDayOptions {
  windows: readonly WindowDraft[];
  /** The conditions must also hold the day after it. */
  span: DaySpan;
}

/** One element for each day of the span on which a window starts. */
export function listWindowDays(
  { days, zone }: SiteConditions,
  { windows, span }: WindowDayOptions,
): WindowDay[] {
  function buildWindowDay({ day, end }: MarkDay, index: number): WindowDay | null {
    if (!containsDay(span, day)) return null;
    const intervals = selectWindowsOnDay(windows, day).map(fishingWindow =>
      getWindowInterval(fishingWindow, day, zone),
    );
    if (intervals.length === 0) return null;

    const isOvernight = intervals.some(interval => interval.end > end);
    const markDays = days.slice(index, index + (isOvernight ? 2 : 1));
    const hours = markDays.flatMap(markDay =>
      markDay.hours.filter(hour => intervals.some(interval => isInWindow(hour, interval))),
    );
    const hasData = {
      tide: hours.every(hour => hour.tide !== null),
      light: hours.every(hour => hour.light !== null),
      slack: hours.every(({ tide }) => tide !== null && tide.isSlack !== null),
    };
    intervals.sort((first, second) => first.start - second.start);
    return { day, hours, intervals: mergeIntervals(intervals), markDays, hasData };
  }

  return days.map(buildWindowDay).filter(windowDay => windowDay !== null);
}
