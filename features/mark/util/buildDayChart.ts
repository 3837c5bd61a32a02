import type { MarkDay } from '~/features/conditions';
import type { Size } from '~/hooks/useLayoutSize';
import { clamp } from '~/lib/math';
import { getHeightAt, getHeightBounds, type TideCurve } from '~/lib/tideCurve';
import { containsTime } from '~/lib/time';

export interface DayChart {
  /** SVG path data. */
  linePath: string;
  areaPath: string;
  daylightBands: { x: number; width: number }[];
  nowPoint: { x: number; y: number } | null;
}

/** Keeps the dot for now inside the chart at high and low water. */
const VERTICAL_PADDING = 8;
/** A smaller range is not stretched to the full height, so that a tideless sea looks flat. */
const MIN_SCALE_RANGE_M = 1;

/** Lays out one day's tide and daylight in `size`; `null` if `curve` does not cover the day. */
export function buildDayChart(
  day: MarkDay,
  curve: TideCurve,
  now: number,
  { width, height }: Size,
): DayChart | null {
  const bounds = getHeightBounds(curve, day);
  if (!bounds) return null;
  const middleM = (bounds.minM + bounds.maxM) / 2;
  const rangeM = Math.max(bounds.maxM - bounds.minM, MIN_SCALE_RANGE_M);
  const pointsPerMetre = (height - 2 * VERTICAL_PADDING) / rangeM;

  function getX(time: number): number {
    return clamp((time - day.start) / (day.end - day.start), 0, 1) * width;
  }

  function getPoint(time: number) {
    const heightM = getHeightAt(curve, time);
    if (heightM === null) return null;
    return { x: getX(time), y: height / 2 - (heightM - middleM) * pointsPerMetre };
  }

  const vertices: string[] = [];
  for (let time = day.start; time <= day.end; time += curve.stepMs) {
    const point = getPoint(time);
    if (point) vertices.push(`${point.x.toFixed(1)} ${point.y.toFixed(1)}`);
  }
  const linePath = `M${vertices.join('L')}`;

  return {
    linePath,
    areaPath: `${linePath}V${height}H0Z`,
    daylightBands: day.lightPeriods
      .filter(period => period.kind === 'daylight')
      .map(({ start, end }) => ({ x: getX(start), width: getX(end) - getX(start) })),
    nowPoint: containsTime(day, now) ? getPoint(now) : null,
  };
}
