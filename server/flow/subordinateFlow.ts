import type { CurrentData } from '@neaps/tide-database';
import { clamp } from '~/lib/math';
import { MINUTE_MS, type Interval } from '~/lib/time';
import { findSegment, type Shifted } from '~/server/harmonics/subordinate';
import { getStationRecord } from '~/server/station/stationCatalog';
import type { FlowModel, FlowPoint } from './flowModel';
import { createReferenceFlow } from './referenceFlow';
import { restoreOrder } from './restoreOrder';

type FlowOffsets = NonNullable<CurrentData['offsets']>;

function getSpeedRatio(offsets: FlowOffsets, direction: FlowPoint['direction']): number {
  return offsets[`${direction}_speed_ratio`] ?? 1;
}

function shiftPoint(point: FlowPoint, offsets: FlowOffsets): Shifted<FlowPoint> {
  const { direction, isSlack } = point;
  const offsetMinutes = isSlack
    ? offsets[`slack_before_${direction}`]
    : offsets[`${direction}_time`];
  return {
    time: point.time + (offsetMinutes ?? 0) * MINUTE_MS,
    speedKn: point.speedKn * getSpeedRatio(offsets, direction),
    isSlack,
    direction,
    reference: point,
  };
}

/** Offsets the reference station's slacks and peaks, and stretches its curve to fit them. */
export function createSubordinateFlow(offsets: FlowOffsets, interval: Interval): FlowModel {
  const reference = createReferenceFlow(getStationRecord(offsets.reference), interval);
  const points = restoreOrder(reference.points.map(point => shiftPoint(point, offsets)));

  function getSpeedKn(time: number): number {
    const { previous, next, referenceTime } = findSegment(points, time);
    const speedKn =
      reference.getSpeedKn(referenceTime) * getSpeedRatio(offsets, previous.direction);
    // The reference curve can hold a stream or peak that restoreOrder dropped.
    const boundsKn = [0, previous.speedKn, next.speedKn];
    return clamp(speedKn, Math.min(...boundsKn), Math.max(...boundsKn));
  }

  return { points, getSpeedKn };
}
