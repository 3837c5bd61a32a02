import { TIDE_SIZE_LABELS } from '../model/labels';
import type { MarkDay } from '../model/markDay';
import type { TideSize } from '../model/tide';
import { roundTo } from '~/lib/math';

const SPRINGS_RATIO = 1.15;
const NEAPS_RATIO = 0.85;

/** Below this, weather moves the water more than the tide does. */
const MIN_RANGE_M = 0.1;

export function classifyTideSize(rangeM: number, meanRangeM: number): TideSize | null {
  // Rounding removes floating-point error from a value that lands exactly on a limit.
  if (roundTo(rangeM, 6) < MIN_RANGE_M) return null;
  const ratio = roundTo(rangeM / meanRangeM, 6);
  if (ratio > SPRINGS_RATIO) return 'springs';
  return ratio < NEAPS_RATIO ? 'neaps' : 'mid';
}

/** `null` when the day has no tide data. */
export function describeTideSize({ tideSize, tideRangeM }: MarkDay): string | null {
  if (tideRangeM === null) return null;
  // Beside other words, "Mid" alone does not say what it measures.
  if (tideSize === 'mid') return `${TIDE_SIZE_LABELS.mid} tides`;
  return tideSize ? TIDE_SIZE_LABELS[tideSize] : 'Very little tide here';
}
