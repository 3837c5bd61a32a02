import { isDeepStrictEqual } from 'node:util';
import type { TideEvent } from '~/contract/tides';
import { getHeightBounds, type TideCurve } from '~/lib/tideCurve';
import { HOUR_MS, type Interval } from '~/lib/time';
import { SAMPLE_STEP_MS } from '~/server/harmonics/daySamples';
import type { CatalogStation } from '~/server/station/stationCatalog';
import { getMeanRangeM } from '~/server/tides/meanRange';
import { predictTide, type TidePrediction } from '~/server/tides/predictTide';
import { padInterval } from '~/server/util/time';
import {
  getSweepInterval,
  listAdjacentPairs,
  listMonthBoundaryDays,
  listViolations,
  sliceByTime,
} from './invariants';

/** Both heights are rounded to the centimetre. */
const HEIGHT_TOLERANCE_M = 0.0201;

/** A longer gap means a missing pair of turns, unless the tide is so small that seasons outweigh it. */
const MAX_TURN_GAP_MS = 27 * HOUR_MS;
const MIN_TIDAL_RANGE_M = 0.1;

/** The samples around an event do not pass it, and fall short by no more than they vary. */
function isOnCurve({ time, type, heightM }: TideEvent, curve: TideCurve): boolean {
  const instant = Date.parse(time);
  const point = { start: instant, end: instant };
  const adjacent = getHeightBounds(curve, padInterval(point, curve.stepMs));
  const surrounding = getHeightBounds(curve, padInterval(point, 2 * curve.stepMs));
  if (!adjacent || !surrounding) return false;
  const overshootM = type === 'HW' ? heightM - adjacent.maxM : adjacent.minM - heightM;
  const variationM = surrounding.maxM - surrounding.minM;
  return overshootM >= -HEIGHT_TOLERANCE_M && overshootM <= HEIGHT_TOLERANCE_M + variationM / 4;
}

function isPartOf(part: TidePrediction, whole: TidePrediction, interval: Interval): boolean {
  const firstIndex = (interval.start - Date.parse(whole.curve.start)) / SAMPLE_STEP_MS;
  const heightsM = whole.curve.heightsM.slice(firstIndex, firstIndex + part.curve.heightsM.length);
  const events = sliceByTime(whole.events, interval);
  return isDeepStrictEqual(part.events, events) && isDeepStrictEqual(part.curve.heightsM, heightsM);
}

export function checkTideStation({ id, record }: CatalogStation, year: number): string[] {
  const interval = getSweepInterval(year);
  const whole = predictTide(record, interval);
  const curve = { start: interval.start, stepMs: SAMPLE_STEP_MS, heightsM: whole.curve.heightsM };
  const pairs = listAdjacentPairs(whole.events);
  const gapsMs = pairs.map(([first, second]) => Date.parse(second.time) - Date.parse(first.time));

  return listViolations({
    'has events': whole.events.length > 0,
    'heights are finite': curve.heightsM.every(Number.isFinite),
    'events are in order': gapsMs.every(gapMs => gapMs > 0),
    'highs and lows alternate': pairs.every(([first, second]) => first.type !== second.type),
    'no high is below an adjacent low': pairs.every(([first, second]) =>
      first.type === 'HW' ? first.heightM >= second.heightM : first.heightM <= second.heightM,
    ),
    'no gap between events exceeds MAX_TURN_GAP_MS':
      getMeanRangeM(id) < MIN_TIDAL_RANGE_M || gapsMs.every(gapMs => gapMs <= MAX_TURN_GAP_MS),
    'events lie on the curve': whole.events.every(event => isOnCurve(event, curve)),
    'single days match the whole span': listMonthBoundaryDays(year).every(day =>
      isPartOf(predictTide(record, day), whole, day),
    ),
  });
}
