import {
  classifyTideSize,
  type HourTide,
  type TideSize,
  type TideTurn,
} from '~/features/conditions';
import { findFirstIndex, sliceSorted } from '~/lib/sortedArray';
import { getDailyRangeM, getHeightAt, type TideCurve } from '~/lib/tideCurve';
import { overlapsInterval, type Interval } from '~/lib/time';
import type { SlackSeries } from './buildSlackSeries';

export interface TideSeries {
  curve: TideCurve;
  meanRangeM: number;
  /** In order of time. */
  turns: TideTurn[];
}

export interface DayTide {
  turns: TideTurn[];
  rangeM: number;
  size: TideSize | null;
  getHourTide: (hour: Interval) => HourTide | null;
}

/** Reaches past both peaks of a double high or low water. */
const NEARBY_TURNS_PER_SIDE = 3;

/** Between the peaks of a double tide, the water moves towards the later one's height. */
function isRisingBetween(previous: TideTurn | undefined, next: TideTurn | undefined): boolean {
  if (previous && next) return next.heightM > previous.heightM;
  return next?.type === 'HW' || previous?.type === 'LW';
}

/** `null` if the series does not cover the day. */
export function buildDayTide(
  series: TideSeries,
  slackSeries: SlackSeries,
  day: Interval,
  localNoon: number,
): DayTide | null {
  const { curve, turns } = series;
  const { coverage } = slackSeries;
  const rangeM = getDailyRangeM(curve, localNoon);
  if (rangeM === null) return null;
  const size = classifyTideSize(rangeM, series.meanRangeM);
  const firstTurnIndex = findFirstIndex(turns, turn => turn.time >= day.start);
  const slacks = sliceSorted(
    slackSeries.slacks,
    slack => slack.end > day.start,
    slack => slack.start >= day.end,
  );

  function getHourTide(hour: Interval): HourTide | null {
    const heightM = getHeightAt(curve, hour.start);
    if (heightM === null) return null;
    const middle = (hour.start + hour.end) / 2;
    let nextIndex = firstTurnIndex;
    while ((turns[nextIndex]?.time ?? Infinity) <= middle) nextIndex += 1;
    const isRising = isRisingBetween(turns[nextIndex - 1], turns[nextIndex]);
    const isSlackKnown = hour.start >= coverage.start && hour.end <= coverage.end;
    return {
      heightM,
      direction: isRising ? 'flood' : 'ebb',
      isSlack: isSlackKnown ? slacks.some(slack => overlapsInterval(slack, hour)) : null,
      size,
      nearbyTurns: turns.slice(
        Math.max(0, nextIndex - NEARBY_TURNS_PER_SIDE),
        nextIndex + NEARBY_TURNS_PER_SIDE,
      ),
    };
  }

  const endTurnIndex = findFirstIndex(turns, turn => turn.time >= day.end);
  return { turns: turns.slice(firstTurnIndex, endTurnIndex), rangeM, size, getHourTide };
}
