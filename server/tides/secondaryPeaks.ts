import type { Turn } from '~/server/harmonics/turns';

/** The curve's resolution. A shallower dip does not show in it. */
const MIN_DIP_M = 0.01;

/** A peak that covers less of the whole rise or fall is a stand partway through it. */
const MIN_RANGE_SHARE = 0.8;

/** The lesser peak of each double high or low water, of which `keptTurns` has only the greater. */
export function listSecondaryPeaks(allTurns: readonly Turn[], keptTurns: readonly Turn[]): Turn[] {
  const kept = new Set(keptTurns);

  function isSecondaryPeak(peak: Turn, index: number, direction: number): boolean {
    const [outerTurn, dip, mainPeak] = [-1, 1, 2].map(step => allTurns[index + step * direction]);
    if (!outerTurn || !dip || !mainPeak || kept.has(dip) || !kept.has(mainPeak)) return false;

    const rangeShare = (peak.value - outerTurn.value) / (mainPeak.value - outerTurn.value);
    return Math.abs(peak.value - dip.value) >= MIN_DIP_M && rangeShare >= MIN_RANGE_SHARE;
  }

  return allTurns.filter(
    (turn, index) =>
      !kept.has(turn) && [-1, 1].some(direction => isSecondaryPeak(turn, index, direction)),
  );
}
