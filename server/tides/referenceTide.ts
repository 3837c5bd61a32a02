import type { Station as StationRecord } from '@neaps/tide-database';
import type { Interval } from '~/lib/time';
import { createHarmonicSeries, type Curve } from '~/server/harmonics/harmonicSeries';
import { findTurns, removeMinorTurns, type Turn } from '~/server/harmonics/turns';
import { getChartDatum } from './chartDatum';
import { listSecondaryPeaks } from './secondaryPeaks';

/** Heights are above chart datum. */
export interface TideModel {
  turns: Turn[];
  secondaryPeaks: Turn[];
  getHeightM: Curve;
}

export function createReferenceTide(record: StationRecord, interval: Interval): TideModel {
  const series = createHarmonicSeries(record, getChartDatum(record).meanSeaLevelM);
  const allTurns = findTurns(series, interval);
  const turns = removeMinorTurns(allTurns);
  return {
    turns,
    secondaryPeaks: listSecondaryPeaks(allTurns, turns),
    getHeightM: series.getValue,
  };
}
