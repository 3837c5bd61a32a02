import { MINUTE_MS } from '~/lib/time';
import type { FlowPoint } from './flowModel';

/** Keeps points distinct once their times are rounded to the minute. */
const MIN_GAP_MS = MINUTE_MS;

/** One flood or ebb. Only the first stream of a list can lack the slack that starts it. */
interface Stream<Point> {
  slack: Point | undefined;
  peaks: Point[];
}

/** A stream that would end before it starts is dropped, which joins the streams either side. */
function groupStreams<Point extends FlowPoint>(points: readonly Point[]): Stream<Point>[] {
  const streams: Stream<Point>[] = [{ slack: undefined, peaks: [] }];
  for (const point of points) {
    const stream = streams.at(-1);
    const durationMs = point.time - (stream?.slack?.time ?? -Infinity);
    if (!point.isSlack) stream?.peaks.push(point);
    else if (durationMs < 2 * MIN_GAP_MS) streams.pop();
    else streams.push({ slack: point, peaks: [] });
  }
  return streams;
}

/** The peaks between `start` and `end`; failing that, the first peak moved to the midpoint. */
function fitPeaks<Point extends FlowPoint>(peaks: Point[], start: number, end: number): Point[] {
  const inside = peaks.filter(({ time }) => time >= start + MIN_GAP_MS && time <= end - MIN_GAP_MS);
  const midpoint = (start + end) / 2;
  if (inside.length > 0 || !Number.isFinite(midpoint)) return inside;
  return peaks.slice(0, 1).map(peak => ({ ...peak, time: midpoint }));
}

/**
 * Returns points in time order, with a peak between any two slacks and a slack at every reversal.
 * A subordinate station's slacks and peaks have separate offsets, so they can overtake one another.
 */
export function restoreOrder<Point extends FlowPoint>(points: readonly Point[]): Point[] {
  return groupStreams(points).flatMap(({ slack, peaks }, index, streams) => {
    const end = streams[index + 1]?.slack?.time ?? Infinity;
    const fittedPeaks = fitPeaks(peaks, slack?.time ?? -Infinity, end);
    return slack ? [slack, ...fittedPeaks] : fittedPeaks;
  });
}
