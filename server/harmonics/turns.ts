import { DAY_MS, HOUR_MS, type Interval } from '~/lib/time';
import { findBoundary } from '~/server/util/findBoundary';
import { padInterval, SECOND_MS } from '~/server/util/time';
import { SAMPLE_STEP_MS } from './daySamples';
import type { HarmonicSeries } from './harmonicSeries';

/** A local maximum or minimum. */
export interface Turn {
  time: number;
  value: number;
  isMaximum: boolean;
}

/** Covers a subordinate station's time offset (under 13 h) and the adjacent turns of a diurnal tide. */
const SEARCH_PADDING_MS = 2 * DAY_MS;

/** Turns closer than this are one stand, as in NOAA's tables. */
const MIN_TURN_GAP_MS = 2 * HOUR_MS;

function refineTurn(series: HarmonicSeries, sampleTime: number, isMaximum: boolean): Turn {
  const curve = series.getLocalCurve(sampleTime);
  const isRising = (time: number) => curve(time + SECOND_MS) > curve(time);
  const bracket = padInterval({ start: sampleTime, end: sampleTime }, SAMPLE_STEP_MS);
  const time = findBoundary(bracket, SECOND_MS, candidate => isRising(candidate) === isMaximum);
  return { time, value: curve(time), isMaximum };
}

/** Alternating maxima and minima over `interval` and two days either side. */
export function findTurns(series: HarmonicSeries, interval: Interval): Turn[] {
  const { start, end } = padInterval(interval, SEARCH_PADDING_MS);
  const firstTime = Math.ceil(start / SAMPLE_STEP_MS + 1) * SAMPLE_STEP_MS;
  const turns: Turn[] = [];
  let value = series.getValue(firstTime);
  let wasRising = value > series.getValue(firstTime - SAMPLE_STEP_MS);
  for (let time = firstTime; time + SAMPLE_STEP_MS < end; time += SAMPLE_STEP_MS) {
    const nextValue = series.getValue(time + SAMPLE_STEP_MS);
    const isRising = nextValue > value;
    if (isRising !== wasRising) turns.push(refineTurn(series, time, wasRising));
    value = nextValue;
    wasRising = isRising;
  }
  return turns;
}

/** Maximum minus minimum for the turns at `index` and `index + 1`; infinite if either is absent. */
function getPairRange(turns: readonly Turn[], index: number): number {
  const first = turns[index];
  const second = turns[index + 1];
  if (!first || !second) return Infinity;
  return first.isMaximum ? first.value - second.value : second.value - first.value;
}

function isMinorPair(turns: readonly Turn[], index: number, minGapMs: number): boolean {
  const gapMs = (turns[index + 1]?.time ?? Infinity) - (turns[index]?.time ?? -Infinity);
  return gapMs < minGapMs || getPairRange(turns, index) <= 0;
}

/**
 * Where two turns are too close, or the maximum is not above the minimum, removes whichever of that
 * pair and the two overlapping pairs has the least range. Removing pairs preserves alternation.
 */
export function removeMinorTurns<Item extends Turn>(
  turns: readonly Item[],
  minGapMs = MIN_TURN_GAP_MS,
): Item[] {
  const kept = [...turns];
  let index = 0;
  while (index < kept.length - 1) {
    if (isMinorPair(kept, index, minGapMs)) {
      const weakestIndex = [index, index - 1, index + 1].reduce((weakest, candidate) =>
        getPairRange(kept, candidate) < getPairRange(kept, weakest) ? candidate : weakest,
      );
      kept.splice(weakestIndex, 2);
      index = Math.max(0, weakestIndex - 1);
    } else {
      index += 1;
    }
  }
  return kept;
}
