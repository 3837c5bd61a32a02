import type { Station as StationRecord } from '@neaps/tide-database';
import type { TideEvent, TidesReply } from '~/contract/tides';
import { clamp, interpolateLinear, roundTo } from '~/lib/math';
import { containsTime, MINUTE_MS, toIsoInstant, type Interval } from '~/lib/time';
import {
  createHarmonicSeries,
  SAMPLE_STEP_MS,
  type Curve,
} from '~/server/harmonics/harmonicSeries';
import { findSegment, type Shifted } from '~/server/harmonics/subordinate';
import { findTurns, removeMinorTurns, type Turn } from '~/server/harmonics/turns';
import { getStationRecord } from '~/server/station/stationCatalog';
import { listTimes, roundToMinute } from '~/server/util/time';
import { getChartDatum } from './chartDatum';

export type TidePrediction = Pick<TidesReply, 'events' | 'curve'>;

type TideOffsets = NonNullable<StationRecord['offsets']>;

interface TideModel {
  turns: Turn[];
  getHeightM: Curve;
}

function createReferenceModel(record: StationRecord, interval: Interval): TideModel {
  const series = createHarmonicSeries(record, getChartDatum(record).meanSeaLevelM);
  return { turns: removeMinorTurns(findTurns(series, interval)), getHeightM: series.getValue };
}

function shiftTurn(turn: Turn, { time, height }: TideOffsets): Shifted<Turn> {
  const side = turn.isMaximum ? 'high' : 'low';
  return {
    time: turn.time + time[side] * MINUTE_MS,
    value: height.type === 'ratio' ? turn.value * height[side] : turn.value + height[side],
    isMaximum: turn.isMaximum,
    reference: turn,
  };
}

/** Offsets the reference station's turns, and stretches its curve to pass through them. */
function createSubordinateModel(offsets: TideOffsets, interval: Interval): TideModel {
  const reference = createReferenceModel(getStationRecord(offsets.reference), interval);
  const turns = removeMinorTurns(reference.turns.map(turn => shiftTurn(turn, offsets)));

  function getHeightM(time: number): number {
    const { previous, next, referenceTime } = findSegment(turns, time);
    const changeM = reference.getHeightM(referenceTime) - previous.reference.value;
    const fraction = changeM / (next.reference.value - previous.reference.value);
    return interpolateLinear(previous.value, next.value, clamp(fraction, 0, 1));
  }

  return { turns, getHeightM };
}

/** High and low waters in `interval`, and heights from its start to its end inclusive. */
export function predictTide(record: StationRecord, interval: Interval): TidePrediction {
  const { turns, getHeightM } = record.offsets
    ? createSubordinateModel(record.offsets, interval)
    : createReferenceModel(record, interval);

  const events = turns
    .filter(turn => containsTime(interval, roundToMinute(turn.time)))
    .map<TideEvent>(turn => ({
      stationId: record.id,
      time: toIsoInstant(roundToMinute(turn.time)),
      type: turn.isMaximum ? 'HW' : 'LW',
      heightM: roundTo(turn.value, 2),
    }));
  const sampleTimes = listTimes(
    { ...interval, end: interval.end + SAMPLE_STEP_MS },
    SAMPLE_STEP_MS,
  );

  return {
    events,
    curve: {
      start: toIsoInstant(interval.start),
      stepMinutes: SAMPLE_STEP_MS / MINUTE_MS,
      heightsM: sampleTimes.map(time => roundTo(getHeightM(time), 2)),
    },
  };
}
