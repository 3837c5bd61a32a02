import type { Station as StationRecord } from '@neaps/tide-database';
import type { FlowEvent, FlowReply } from '~/contract/flow';
import { roundTo } from '~/lib/math';
import { containsTime, toIsoInstant, type Interval } from '~/lib/time';
import { getFlowDirections } from '~/server/station/flowStations';
import { roundToMinute } from '~/server/util/time';
import { createReferenceFlow } from './referenceFlow';
import { createSubordinateFlow } from './subordinateFlow';

export type FlowPrediction = Pick<FlowReply, 'samples' | 'events'>;

/** Slacks and peaks in `interval`, and the speed at each of `sampleTimes`, which must lie in it. */
export function predictFlow(
  record: StationRecord,
  interval: Interval,
  sampleTimes: readonly number[],
): FlowPrediction {
  const offsets = record.current?.offsets;
  const { points, getSpeedKn } = offsets
    ? createSubordinateFlow(offsets, interval)
    : createReferenceFlow(record, interval);
  const { floodDirDeg, ebbDirDeg } = getFlowDirections(record);

  return {
    samples: sampleTimes.map(time => ({
      stationId: record.id,
      time: toIsoInstant(time),
      speedKn: roundTo(getSpeedKn(time), 2),
      floodDirDeg,
      ebbDirDeg,
    })),
    events: points
      .filter(point => containsTime(interval, roundToMinute(point.time)))
      .map<FlowEvent>(point => ({
        time: toIsoInstant(roundToMinute(point.time)),
        type: point.isSlack ? 'slack' : point.direction,
        speedKn: roundTo(point.speedKn, 2),
      })),
  };
}
