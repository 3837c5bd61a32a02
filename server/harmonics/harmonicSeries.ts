import type { Station as StationRecord } from '@neaps/tide-database';
import { createTidePredictor } from '@neaps/tide-predictor';
import { DAY_MS, MINUTE_MS, type EpochDay } from '~/lib/time';
import { padInterval, SECOND_MS } from '~/server/util/time';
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

/**
 * The sum is sampled one whole UTC day at a time and interpolated between samples, so the value at
 * an instant never depends on the span that was requested.
 */
export function createHarmonicSeries(
  record: Pick<StationRecord, 'id' | 'harmonic_constituents'>,
  meanValue: number,
): HarmonicSeries {
  const convention = getConvention(record.id);
  const constituents = record.harmonic_constituents.filter(({ amplitude }) => amplitude !== 0);
  const curvesByDay = new Map<EpochDay, Curve>();

  function predictDay(day: EpochDay): Curve {
    const astronomy = getDayAstronomy(convention, day);
    const corrected = correctPhases(record.id, constituents, astronomy.phaseCorrections);
    const options = {
      nodeCorrections: astronomy.nodeCorrections,
      constituentModels: astronomy.getModels(corrected),
    };
    const dayInterval = { start: day * DAY_MS, end: (day + 1) * DAY_MS };
    const { start, end } = padInterval(dayInterval, DAY_MARGIN_MS);
    const samples = createTidePredictor(corrected, options)
      .getTimelinePrediction({
        start: new Date(start),
        end: new Date(end - SAMPLE_STEP_MS),
        timeFidelity: SAMPLE_STEP_MS / SECOND_MS,
      })
      .map(({ level }) => meanValue + level);
    return time => interpolateSamples(samples, (time - start) / SAMPLE_STEP_MS);
  }

  function getLocalCurve(time: number): Curve {
    const day = Math.floor(time / DAY_MS);
    let curve = curvesByDay.get(day);
    if (!curve) {
      curve = predictDay(day);
      curvesByDay.set(day, curve);
    }
    return curve;
  }

  return { getLocalCurve, getValue: time => getLocalCurve(time)(time) };
}
