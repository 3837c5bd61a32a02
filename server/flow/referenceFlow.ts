import type { Station as StationRecord } from '@neaps/tide-database';
import type { Interval } from '~/lib/time';
import { createHarmonicSeries } from '~/server/harmonics/harmonicSeries';
import { findTurns } from '~/server/harmonics/turns';
import { findBoundary } from '~/server/util/findBoundary';
import { SECOND_MS } from '~/server/util/time';
import type { FlowModel, FlowPoint } from './flowModel';
import { restoreOrder } from './restoreOrder';

export function createReferenceFlow(record: StationRecord, interval: Interval): FlowModel {
  const series = createHarmonicSeries(record, record.current?.mean_flow ?? 0);
  const turns = findTurns(series, interval);
  const points: FlowPoint[] = [];

  turns.forEach((turn, index) => {
    const previous = turns[index - 1];
    const isFlood = turn.value > 0;
    const direction = isFlood ? 'flood' : 'ebb';
    const isOpposed = (speedKn: number) => speedKn > 0 !== isFlood;

    if (previous && isOpposed(previous.value)) {
      const bracket = { start: previous.time, end: turn.time };
      const time = findBoundary(bracket, SECOND_MS, candidate =>
        isOpposed(series.getValue(candidate)),
      );
      points.push({ time, speedKn: 0, isSlack: true, direction });
    }
    // A maximum below zero is the weakest moment of an ebb, not a flood.
    if (turn.isMaximum === isFlood) {
      points.push({ time: turn.time, speedKn: turn.value, isSlack: false, direction });
    }
  });

  return { points: restoreOrder(points), getSpeedKn: series.getValue };
}
