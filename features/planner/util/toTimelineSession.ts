import type { EpochDay } from '~/lib/time';
import { getLocalNoon, type TimeZone } from '~/lib/timeZone';
import type { PlannerDay } from '../model/plannerDay';

/** Where the timeline opens, and the hours that it marks, in epoch milliseconds. */
export interface TimelineSession {
  day: EpochDay;
  start: number;
  matchingHourStarts: number[];
}

/** Starts at the first matching hour, or else the first hour of a window, or else noon. */
export function toTimelineSession(
  day: EpochDay,
  zone: TimeZone,
  plannerDay: PlannerDay | undefined,
): TimelineSession {
  const matchingHourStarts = plannerDay?.matchingHours.map(hour => hour.start) ?? [];
  const start = matchingHourStarts[0] ?? plannerDay?.hours[0]?.start ?? getLocalNoon(zone, day);
  return { day, start, matchingHourStarts };
}
