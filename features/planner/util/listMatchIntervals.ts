import { mergeIntervals, overlapsInterval, type Interval } from '~/lib/time';
import type { PlannerDay } from '../model/plannerDay';

/** The unbroken runs of matching hours, clipped to the times at which the angler is free. */
export function listMatchIntervals({ matchingHours, intervals }: PlannerDay): Interval[] {
  return mergeIntervals(matchingHours).flatMap(run =>
    intervals
      .filter(interval => overlapsInterval(interval, run))
      .map(({ start, end }) => ({
        start: Math.max(start, run.start),
        end: Math.min(end, run.end),
      })),
  );
}
