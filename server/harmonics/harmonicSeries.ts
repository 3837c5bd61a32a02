import type { Station as StationRecord } from '@neaps/tide-database';
import { DAY_MS, toEpochDay, type EpochDay } from '~/lib/time';
import { DAY_MARGIN_MS, getDaySamples, SAMPLE_STEP_MS } from './daySamples';
import { interpolateSamples } from './interpolateSamples';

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
  const { id } = record;
  const constituents = record.harmonic_constituents.filter(({ amplitude }) => amplitude !== 0);
  const curvesByDay = new Map<EpochDay, Curve>();

  function createDayCurve(day: EpochDay): Curve {
    const samples = getDaySamples({ id, constituents }, day);
    const start = day * DAY_MS - DAY_MARGIN_MS;
    return time => meanValue + interpolateSamples(samples, (time - start) / SAMPLE_STEP_MS);
  }

  function getLocalCurve(time: number): Curve {
    const day = toEpochDay(time);
    let curve = curvesByDay.get(day);
    if (!curve) {
      curve = createDayCurve(day);
      curvesByDay.set(day, curve);
    }
    return curve;
  }

  return { getLocalCurve, getValue: time => getLocalCurve(time)(time) };
}
