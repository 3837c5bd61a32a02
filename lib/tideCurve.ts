import { clamp, interpolateLinear } from './math';
import { HOUR_MS, type Interval } from './time';

/** Water heights in metres at equal steps from `start` (epoch milliseconds). */
export interface TideCurve {
  start: number;
  stepMs: number;
  heightsM: readonly number[];
}

/** Half of 25 hours, which hold one whole lunar day (24 h 50 min) of tides. */
const DAILY_RANGE_RADIUS_MS = 12.5 * HOUR_MS;

function getCurveEnd(curve: TideCurve): number {
  return curve.start + (curve.heightsM.length - 1) * curve.stepMs;
}

/** Linear interpolation between samples; `null` outside the curve. */
export function getHeightAt(curve: TideCurve, time: number): number | null {
  const position = (time - curve.start) / curve.stepMs;
  const before = curve.heightsM[Math.floor(position)];
  const after = curve.heightsM[Math.ceil(position)];
  if (before === undefined || after === undefined) return null;
  return interpolateLinear(before, after, position % 1);
}

/** The lowest and highest samples in the closed `interval`; `null` if it holds none. */
export function getHeightBounds(
  curve: TideCurve,
  interval: Interval,
): { minM: number; maxM: number } | null {
  const sampleCount = curve.heightsM.length;
  const firstIndex = Math.ceil((interval.start - curve.start) / curve.stepMs);
  const endIndex = Math.floor((interval.end - curve.start) / curve.stepMs) + 1;
  const heightsM = curve.heightsM.slice(
    clamp(firstIndex, 0, sampleCount),
    clamp(endIndex, 0, sampleCount),
  );
  if (heightsM.length === 0) return null;
  return { minM: Math.min(...heightsM), maxM: Math.max(...heightsM) };
}

/** Highest minus lowest water in the 25 hours centred on `localNoon`; `null` if not all covered. */
export function getDailyRangeM(curve: TideCurve, localNoon: number): number | null {
  const start = localNoon - DAILY_RANGE_RADIUS_MS;
  const end = localNoon + DAILY_RANGE_RADIUS_MS;
  if (start < curve.start || end > getCurveEnd(curve)) return null;
  const bounds = getHeightBounds(curve, { start, end });
  return bounds && bounds.maxM - bounds.minM;
}
