import type { SkyDay } from '~/features/conditions';
import type { Interval } from '~/lib/time';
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
  const passes: Interval[] = [];
  for (const sky of skyDays) {
    for (const interval of listTimesUp(sky, getDayInterval(zone, sky.day))) {
      const lastPass = passes.at(-1);
      if (lastPass && lastPass.end >= interval.start) lastPass.end = interval.end;
      else passes.push(interval);
    }
  }
  return passes;
}
