import type { TideTurn } from '../model/tide';

/** A reversal smaller than this share of the day's range is a stand, not a turn. */
const MIN_REVERSAL_SHARE = 0.1;

/** A peak within this share of the day's range of the extreme is the other half of a double tide. */
const MAX_PEAK_DIFFERENCE_SHARE = 0.2;

/** How far `event` lies beyond `peak`: above a high water, or below a low one. */
function getExcessM(event: TideTurn, peak: TideTurn): number {
  return peak.type === 'HW' ? event.heightM - peak.heightM : peak.heightM - event.heightM;
}

/**
 * Removes the small reversals from a station's events. A stand partway through a rise or fall is
 * dropped, and a double high or low water keeps both of its peaks, with no turn between them.
 */
export function selectSignificantTurns(
  events: readonly TideTurn[],
  getDayRangeM: (time: number) => number,
): TideTurn[] {
  /** Each holds the peaks of one type between two full reversals. */
  const groups: { extreme: TideTurn; peaks: TideTurn[] }[] = [];

  function fallsShortBy(share: number, event: TideTurn, extreme: TideTurn): boolean {
    return -getExcessM(event, extreme) >= share * getDayRangeM(event.time);
  }

  for (const event of events) {
    const group = groups.at(-1);
    if (group?.extreme.type === event.type) {
      group.peaks.push(event);
      if (getExcessM(event, group.extreme) > 0) group.extreme = event;
    } else if (!group || fallsShortBy(MIN_REVERSAL_SHARE, event, group.extreme)) {
      groups.push({ extreme: event, peaks: [event] });
    }
  }
  return groups.flatMap(({ extreme, peaks }) =>
    peaks.filter(
      peak => peak === extreme || !fallsShortBy(MAX_PEAK_DIFFERENCE_SHARE, peak, extreme),
    ),
  );
}
