import type { Station as StationRecord } from '@neaps/tide-database';
import { clamp, interpolateLinear } from '~/lib/math';
import { MINUTE_MS, type Interval } from '~/lib/time';
import { SAMPLE_STEP_MS } from '~/server/harmonics/daySamples';
import { findSegment, type Shifted } from '~/server/harmonics/subordinate';
import { removeMinorTurns, type Turn } from '~/server/harmonics/turns';
import { getStationRecord } from '~/server/station/stationCatalog';
import { createReferenceTide, type TideModel } from './referenceTide';

type TideOffsets = NonNullable<StationRecord['offsets']>;

const MIN_RANGE_M = 0.01;

function shiftTurn(turn: Turn, { time, height }: TideOffsets): Shifted<Turn> {
  const side = turn.isMaximum ? 'high' : 'low';
  return {
    time: turn.time + time[side] * MINUTE_MS,
    value: height.type === 'ratio' ? turn.value * height[side] : turn.value + height[side],
    isMaximum: turn.isMaximum,
    reference: turn,
  };
}

/**
 * Unequal height offsets can lift the lows above the highs for days on end. Lowering such a low
 * keeps the times of those tides, which would otherwise all be removed as minor turns.
 */
function capLowWaters(turns: readonly Shifted<Turn>[]): Shifted<Turn>[] {
  return turns.map((turn, index) => {
    if (turn.isMaximum) return turn;
    const highsM = [turns[index - 1], turns[index + 1]].map(high => high?.value ?? Infinity);
    return { ...turn, value: Math.min(turn.value, Math.min(...highsM) - MIN_RANGE_M) };
  });
}

/** Offsets the reference station's turns, and stretches its curve to pass through them. */
export function createSubordinateTide(offsets: TideOffsets, interval: Interval): TideModel {
  const reference = createReferenceTide(getStationRecord(offsets.reference), interval);
  const shiftedTurns = reference.turns.map(turn => shiftTurn(turn, offsets));
  // These are real tides however close the offsets bring them, so all that the curve can show stay.
  const turns = removeMinorTurns(capLowWaters(shiftedTurns), SAMPLE_STEP_MS);

  function getHeightM(time: number): number {
    const { previous, next, referenceTime } = findSegment(turns, time);
    const changeM = reference.getHeightM(referenceTime) - previous.reference.value;
    const fraction = changeM / (next.reference.value - previous.reference.value);
    return interpolateLinear(previous.value, next.value, clamp(fraction, 0, 1));
  }

  // Offsets are published only for the main turns.
  return { turns, secondaryPeaks: [], getHeightM };
}
