import { isDeepStrictEqual } from 'node:util';
import type { FlowEvent } from '~/contract/flow';
import { HOUR_MS, MINUTE_MS, type Interval } from '~/lib/time';
import { predictFlow, type FlowPrediction } from '~/server/flow/predictFlow';
import type { CatalogStation } from '~/server/station/stationCatalog';
import { listTimes } from '~/server/util/time';
import {
  getSweepInterval,
  listAdjacentPairs,
  listMonthBoundaryDays,
  listViolations,
  sliceByTime,
} from './invariants';

/** Both speeds are rounded to 0.01 kn. */
const SPEED_TOLERANCE_KN = 0.0201;

function sliceFlow({ samples, events }: FlowPrediction, interval: Interval): FlowPrediction {
  return { samples: sliceByTime(samples, interval), events: sliceByTime(events, interval) };
}

export function checkFlowStation({ record }: CatalogStation, year: number): string[] {
  const predictHourly = (span: Interval) => predictFlow(record, span, listTimes(span, HOUR_MS));
  const interval = getSweepInterval(year);
  const whole = predictHourly(interval);
  const pairs = listAdjacentPairs(whole.events);

  /** Between two events, the stream neither reverses nor exceeds the stronger of them. */
  function areSamplesWithinBounds([first, second]: [FlowEvent, FlowEvent]): boolean {
    const getIndex = (time: number) => Math.ceil((time - interval.start) / HOUR_MS);
    const minKn = Math.min(0, first.speedKn, second.speedKn) - SPEED_TOLERANCE_KN;
    const maxKn = Math.max(0, first.speedKn, second.speedKn) + SPEED_TOLERANCE_KN;
    return whole.samples
      .slice(getIndex(Date.parse(first.time) + MINUTE_MS), getIndex(Date.parse(second.time)))
      .every(({ speedKn }) => speedKn >= minKn && speedKn <= maxKn);
  }

  return listViolations({
    'has events': whole.events.length > 0,
    'speeds are finite': [...whole.samples, ...whole.events].every(({ speedKn }) =>
      Number.isFinite(speedKn),
    ),
    'events are in order': pairs.every(([first, second]) => first.time < second.time),
    'a slack separates flood from ebb': pairs.every(
      ([first, second]) =>
        first.type === second.type || [first.type, second.type].includes('slack'),
    ),
    'a peak separates slacks': pairs.every(pair => pair.some(({ type }) => type !== 'slack')),
    'samples agree with events': pairs.every(areSamplesWithinBounds),
    'single days match the whole span': listMonthBoundaryDays(year).every(day =>
      isDeepStrictEqual(predictHourly(day), sliceFlow(whole, day)),
    ),
  });
}
