import type { Station as StationRecord } from '@neaps/tide-database';
import type { TideEvent, TidesReply } from '~/contract/tides';
import { roundTo } from '~/lib/math';
import { containsTime, MINUTE_MS, toIsoInstant, type Interval } from '~/lib/time';
import { SAMPLE_STEP_MS } from '~/server/harmonics/daySamples';
import type { Turn } from '~/server/harmonics/turns';
import { listTimes, roundToMinute } from '~/server/util/time';
import { createReferenceTide } from './referenceTide';
import { createSubordinateTide } from './subordinateTide';

export type TidePrediction = Pick<TidesReply, 'events' | 'secondaryPeaks' | 'curve'>;

/** High and low waters in `interval`, and heights from its start to its end inclusive. */
export function predictTide(record: StationRecord, interval: Interval): TidePrediction {
  const { turns, secondaryPeaks, getHeightM } = record.offsets
    ? createSubordinateTide(record.offsets, interval)
    : createReferenceTide(record, interval);

  function toEvents(candidates: readonly Turn[]): TideEvent[] {
    return candidates
      .filter(turn => containsTime(interval, roundToMinute(turn.time)))
      .map(turn => ({
        stationId: record.id,
        time: toIsoInstant(roundToMinute(turn.time)),
        type: turn.isMaximum ? 'HW' : 'LW',
        heightM: roundTo(turn.value, 2),
      }));
  }

  const sampleTimes = listTimes(
    { ...interval, end: interval.end + SAMPLE_STEP_MS },
    SAMPLE_STEP_MS,
  );

  return {
    events: toEvents(turns),
    secondaryPeaks: toEvents(secondaryPeaks),
    curve: {
      start: toIsoInstant(interval.start),
      stepMinutes: SAMPLE_STEP_MS / MINUTE_MS,
      heightsM: sampleTimes.map(time => roundTo(getHeightM(time), 2)),
    },
  };
}
