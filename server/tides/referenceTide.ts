import type { Station as StationRecord } from '@neaps/tide-database';
import type { Interval } from '~/lib/time';
import { createHarmonicSeries, type Curve } from '~/server/harmonics/harmonicSeries';
import { findTurns, removeMinorTurns, type Turn } from '~/server/harmonics/turns';
import { getChartDatum } from './chartDatum';

/** Heights are above chart datum. */
export interface TideModel {
  turns: Turn[];
  getHeightM: Curve;
}

export function createReferenceTide(record: StationRecord, interval: Interval): TideModel {
  const series = createHarmonicSeries(record, getChartDatum(record).meanSeaLevelM);
  return { turns: removeMinorTurns(findTurns(series, interval)), getHeightM: series.getValue };
}
