import type { Station as StationRecord } from '@neaps/tide-database';
import { createTidePredictor, type HarmonicConstituent } from '@neaps/tide-predictor';
import { LRUCache } from 'lru-cache';
import { DAY_MS, MINUTE_MS, type EpochDay } from '~/lib/time';
import { SECOND_MS } from '~/server/util/time';
import { getDayAstronomy } from './dayAstronomy';
import { interpolateSamples, STENCIL_RADIUS } from './interpolateSamples';
import { correctPhases, getConvention } from './phaseCorrections';

export const SAMPLE_STEP_MS = 30 * MINUTE_MS;

/** Lets a day's curve be evaluated up to one step outside the day. */
const DAY_MARGIN_MS = STENCIL_RADIUS * SAMPLE_STEP_MS;

export type Curve = (time: number) => number;

/** A station's harmonic sum: metres for a tide, knots for a current. */
export interface HarmonicSeries {
  getValue: Curve;
  /**
   * A curve that is smooth for one sample step either side of the sample at `time`. `getValue` is
   * not, since it jumps slightly where node factors change.
   */
  getLocalCurve(time: number): Curve;
}

/** About 4 MB. Thousands of subordinate stations share the samples of a few reference stations. */
const sampleCache = new LRUCache<string, number[], Parameters<typeof sampleDay>>({
  max: 6000,
  memoMethod: (_key, _stale, { context }) => sampleDay(...context),
});

function sampleDay(
  stationId: string,
  constituents: HarmonicConstituent[],
  day: EpochDay,
): number[] {
  const astronomy = getDayAstronomy(getConvention(stationId), day);
  const corrected = correctPhases(stationId, constituents, astronomy.phaseCorrections);
  // The predictor honours `constituentModels`, although its option type omits it.
  const options = {
    nodeCorrections: astronomy.nodeCorrections,
    constituentModels: astronomy.getModels(corrected),
  };
  return createTidePredictor(corrected, options)
    .getTimelinePrediction({
      start: new Date(day * DAY_MS - DAY_MARGIN_MS),
      end: new Date((day + 1) * DAY_MS - SAMPLE_STEP_MS + DAY_MARGIN_MS),
      timeFidelity: SAMPLE_STEP_MS / SECOND_MS,
    })
    .map(({ level }) => level);
}

/**
 * The sum is sampled one whole UTC day at a time and interpolated between samples, so the value at
 * an instant never depends on the span that was requested.
 */
export function createHarmonicSeries(
  record: Pick<StationRecord, 'id' | 'harmonic_constituents'>,
  meanValue: number,
): HarmonicSeries {
  const { id } = record;
  const constituents = record.harmonic_constituents.filter(({ amplitude }) => amplitude !== 0);
  const curvesByDay = new Map<EpochDay, Curve>();

  function createDayCurve(day: EpochDay): Curve {
    const samples = sampleCache.memo(`${id} ${day}`, { context: [id, constituents, day] });
    const start = day * DAY_MS - DAY_MARGIN_MS;
    return time => meanValue + interpolateSamples(samples, (time - start) / SAMPLE_STEP_MS);
  }

  function getLocalCurve(time: number): Curve {
    const day = Math.floor(time / DAY_MS);
    let curve = curvesByDay.get(day);
    if (!curve) {
      curve = createDayCurve(day);
      curvesByDay.set(day, curve);
    }
    return curve;
  }

  return { getLocalCurve, getValue: time => getLocalCurve(time)(time) };
}
