import type { TideTurn } from '../model/tide';

/** A reversal smaller than this share of the day's range is a stand, not a turn. */
const MIN_REVERSAL_SHARE = 0.1;

function isMoreExtreme(turn: TideTurn, other: TideTurn): boolean {
  return turn.type === 'HW' ? turn.heightM > other.heightM : turn.heightM < other.heightM;
}

/**
 * Reduces a station's events to alternating highs and lows. A double high or low water becomes its
 * more extreme half, and a small reversal partway through a rise or fall is dropped.
 */
export function selectSignificantTurns(
  events: readonly TideTurn[],
  getDayRangeM: (time: number) => number,
): TideTurn[] {
  const turns: TideTurn[] = [];
  for (const event of events) {
    const last = turns[turns.length - 1];
    if (!last) {
      turns.push(event);
    } else if (event.type === last.type) {
      if (isMoreExtreme(event, last)) turns[turns.length - 1] = event;
    } else if (
      Math.abs(event.heightM - last.heightM) >=
      MIN_REVERSAL_SHARE * getDayRangeM(event.time)
    ) {
      turns.push(event);
    }
  }
  return turns;
}
