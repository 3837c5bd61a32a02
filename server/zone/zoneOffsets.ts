import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import type { Zone } from '~/contract/common';
import { DAY_MS, MINUTE_MS, toIsoInstant, type Interval } from '~/lib/time';
import { findBoundary } from '~/server/util/findBoundary';
import { listTimes } from '~/server/util/time';

/** Shorter than the briefest offset since 2000, which lasted a week in north-east Brazil. */
const SCAN_STEP_MS = 6 * DAY_MS;

const offsetCache = new LRUCache<string, Zone['offsets'], { name: string; interval: Interval }>({
  max: 5000,
  memoMethod: (_key, _stale, { context }) => scanOffsets(context.name, context.interval),
});

export function getOffsetMinutes(zoneName: string, time: number): number {
  return tzOffset(zoneName, new Date(time));
}

function scanOffsets(zoneName: string, interval: Interval): Zone['offsets'] {
  let minutes = getOffsetMinutes(zoneName, interval.start);
  const offsets = [{ from: toIsoInstant(interval.start), minutes }];
  const isUnchanged = (time: number) => getOffsetMinutes(zoneName, time) === minutes;
  for (const start of listTimes(interval, SCAN_STEP_MS)) {
    const end = Math.min(start + SCAN_STEP_MS, interval.end);
    if (isUnchanged(end)) continue;
    const transition = findBoundary({ start, end }, MINUTE_MS, isUnchanged);
    minutes = getOffsetMinutes(zoneName, transition);
    offsets.push({ from: toIsoInstant(transition), minutes });
  }
  return offsets;
}

/** The offset at `interval.start`, then each transition up to `interval.end`. */
export function listZoneOffsets(name: string, interval: Interval): Zone['offsets'] {
  const key = `${name} ${interval.start} ${interval.end}`;
  return offsetCache.memo(key, { context: { name, interval } });
}
