import {
  describeTideSize,
  describeTurn,
  TIDE_STATE_LABELS,
  type MarkDay,
  type MarkHour,
  type TideTurn,
  type Wish,
} from '~/features/conditions';
import type { Formatter } from '~/lib/format';
import { NO_BREAK_SPACE } from '~/lib/text';
import { mergeIntervals, overlapsInterval, type Interval } from '~/lib/time';
import type { TimeZone } from '~/lib/timeZone';

export interface DescriptionContext {
  wish: Wish;
  zone: TimeZone;
  formatter: Formatter;
}

/** Zero for a turn inside the interval. */
function getGapMs({ start, end }: Interval, { time }: TideTurn): number {
  return Math.max(0, start - time, time - end);
}

/** The turns inside each unbroken run of hours, or else the nearest to it. */
function listNearestTurns(hours: readonly MarkHour[], { tide }: Wish): TideTurn[] {
  const nearbyTurns = [...new Set(hours.flatMap(hour => hour.tide?.nearbyTurns ?? []))];
  const candidates = nearbyTurns.filter(
    turn => tide?.kind !== 'aroundTurn' || turn.type === tide.turnType,
  );
  const turns = mergeIntervals(hours).flatMap(run => {
    const minGapMs = Math.min(...candidates.map(turn => getGapMs(run, turn)));
    return candidates.filter(turn => getGapMs(run, turn) === minGapMs);
  });
  return [...new Set(turns)];
}

/** "HW 19:34"; `null` with no tide data. */
export function describeNearestTurns(
  hours: readonly MarkHour[],
  { wish, zone, formatter }: DescriptionContext,
): string | null {
  const turns = listNearestTurns(hours, wish);
  if (turns.length === 0) return null;
  return turns
    .map(turn => describeTurn(turn, zone, formatter).replace(' ', NO_BREAK_SPACE))
    .join(', ');
}

/** The size on the day of the first hour, which can be the day after an overnight window starts. */
export function describeSizeOfHours(
  [firstHour]: readonly MarkHour[],
  markDays: readonly MarkDay[],
): string | null {
  const markDay = firstHour && markDays.find(candidate => overlapsInterval(candidate, firstHour));
  return markDay ? describeTideSize(markDay) : null;
}

/** "Flood", "Flood, ebb" in the order that they first occur; `null` with no tide data. */
export function describeTideDirections(hours: readonly MarkHour[]): string | null {
  const [first, second] = new Set(hours.flatMap(hour => hour.tide?.direction ?? []));
  if (!first) return null;
  return second ? `${TIDE_STATE_LABELS[first]}, ${second}` : TIDE_STATE_LABELS[first];
}
