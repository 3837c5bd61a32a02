import type { SkyDay } from '~/features/conditions';
import { mergeIntervals, type Interval } from '~/lib/time';
import { getDayInterval, type TimeZone } from '~/lib/timeZone';

/** The parts of one day in which the moon is up: none, one or two. */
function listTimesUp({ moonrise, moonset, isMoonUpAtStart }: SkyDay, day: Interval): Interval[] {
  const intervals: Interval[] = [];
  if (isMoonUpAtStart) intervals.push({ start: day.start, end: moonset ?? day.end });
  if (moonrise !== null) {
    const end = moonset !== null && moonset > moonrise ? moonset : day.end;
    intervals.push({ start: moonrise, end });
  }
  return intervals;
}

/** Each stay of the moon above the horizon, unbroken across midnights. */
export function listMoonPasses(skyDays: readonly SkyDay[], zone: TimeZone): Interval[] {
  return mergeIntervals(skyDays.flatMap(sky => listTimesUp(sky, getDayInterval(zone, sky.day))));
}
