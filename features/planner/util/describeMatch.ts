import { joinDetails } from '~/lib/text';
import { getMinuteOfDay } from '~/lib/timeZone';
import type { PlannerDay } from '../model/plannerDay';
import { describeNearestTurns, describeSizeOfHours, type DescriptionContext } from './describeTide';
import { describeClockRange } from './describeWindow';
import { listMatchIntervals } from './listMatchIntervals';

/** "15:00–19:00 · HW 19:34 · Springs". */
export function describeMatch(match: PlannerDay, context: DescriptionContext): string {
  const { matchingHours, markDays } = match;
  const { zone, formatter } = context;
  const times = listMatchIntervals(match).map(({ start, end }) =>
    describeClockRange(
      { start: getMinuteOfDay(zone, start), end: getMinuteOfDay(zone, end) },
      formatter,
    ),
  );
  return joinDetails([
    times.join(', '),
    describeNearestTurns(matchingHours, context),
    describeSizeOfHours(matchingHours, markDays),
  ]);
}
